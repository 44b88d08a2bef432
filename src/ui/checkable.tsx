import type { ReactNode } from "react";
import { Platform, Pressable } from "react-native";

interface Props {
  readonly role: "radio" | "switch";
  /** The accessible name. The default is the text of `children`. */
  readonly label?: string;
  readonly isChecked: boolean;
  readonly className: string;
  readonly children: ReactNode;
  onPress(): void;
}

/** Base component of every radio and switch. */
export function Checkable({ role, label, isChecked, className, children, onPress }: Props) {
  // React Native Web activates these roles only on Enter, but ARIA specifies Space.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
      {...(Platform.OS === "web" && { onKeyDown: handleKeyDown })}
    >
      {children}
    </Pressable>
  );
}

export function getToggleClasses(isOn: boolean): string {
  return isOn ? "border border-accent bg-accent-soft" : "border border-surface bg-surface";
}
