import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "@/ui/button";
import { ErrorNotice } from "@/ui/notice";

import type { FormProps } from "../use-set-form";
import { NumberPad } from "./number-pad";

/** `inputMode="none"` and hardware keyboards report a visible keyboard of a smaller height. */
const MIN_SYSTEM_KEYBOARD_HEIGHT = 100;

interface Props extends FormProps {
  readonly saveError: string | null;
  onSave(): void;
  onSaveAndNext(): void;
}

/** The Save buttons and the number pad, which is hidden while the system keyboard is open. */
export function EditorFooter({ form, saveError, onSave, onSaveAndNext }: Props) {
  const hasKeyboard = useKeyboardState(
    ({ isVisible, height }) => isVisible && height > MIN_SYSTEM_KEYBOARD_HEIGHT,
  );
  return (
    <View className="gap-1.5 border-t border-border bg-surface p-1.5 pb-2">
      <ErrorNotice message={saveError} />
      {!hasKeyboard && (
        <NumberPad allowsFractions={form.activeField !== "counts"} onKey={form.pressPadKey} />
      )}
      <View className="flex-row gap-2">
        <Button label="Save" preset="raised" className="flex-4" onPress={onSave} />
        <Button label="Save & next" className="flex-7" onPress={onSaveAndNext} />
      </View>
    </View>
  );
}
