import { useIsFocused } from "expo-router";
import { useState } from "react";

/** Returns `value` while the screen is focused, and otherwise its last value while focused. */
export function useFocusedValue<T>(value: T): T {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
