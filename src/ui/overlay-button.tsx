import { Pressable } from "react-native";

interface Props {
  readonly label: string;
  onPress(): void;
}

/**
 * A transparent button that covers its parent. Use it over a displayed value, which `label`
 * would hide from screen readers if the value were the button's child.
 */
export function OverlayButton({ label, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute inset-0 rounded-control active:bg-outline/20"
    />
  );
}
