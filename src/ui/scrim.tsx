import { Pressable } from "react-native";

/** A dialog's backdrop. It is not focusable, because every dialog has its own dismiss button. */
export function Scrim({ onPress }: { onPress(): void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-black/50"
    />
  );
}
