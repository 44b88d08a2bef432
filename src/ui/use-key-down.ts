import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** Web only: calls `onKey` for key presses on the focused screen, outside inputs and dialogs. */
export function useKeyDown(onKey: (key: string) => void) {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent(
    ({ key, target, altKey, ctrlKey, metaKey }: KeyboardEvent) => {
      const isHandledElsewhere =
        target instanceof Element && target.closest("input, textarea, [aria-modal]");
      if (!isHandledElsewhere && !altKey && !ctrlKey && !metaKey) onKey(key);
    },
  );

  useEffect(() => {
    if (Platform.OS !== "web" || !isFocused) return;
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, [isFocused]);
}
