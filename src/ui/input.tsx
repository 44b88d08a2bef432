import { TextInput, View, type TextInputProps } from "react-native";

import { usePalette } from "./palette";
import { MAX_TEXT_SCALE, Text } from "./text";
import { useTextScale } from "./use-size";

interface InputProps extends TextInputProps {
  readonly label: string;
  readonly hasError?: boolean;
}

export function BorderlessInput({ label, hasError, className = "", ...rest }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={hasError}
      placeholderTextColor={usePalette().muted}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      autoComplete="off"
      disableFullscreenUI
      className={`min-h-11 min-w-0 rounded-control text-text tabular-nums web:resize-none web:outline-accent ${className}`}
      {...rest}
    />
  );
}

function getBorderClasses(hasError: boolean | undefined, isActive = false): string {
  const border = hasError ? "border-danger" : isActive ? "border-accent" : "border-outline";
  return `${border} ${isActive ? "border-2 bg-accent-soft" : "border"}`;
}

export function Input({ className = "", ...rest }: InputProps) {
  const size = rest.multiline ? "py-2 text-[14px] leading-[19px]" : "py-0 text-[17px]";
  return (
    <BorderlessInput
      className={`px-3 font-body ${size} ${getBorderClasses(rest.hasError)} ${className}`}
      {...rest}
    />
  );
}

interface ShortInputProps extends InputProps {
  readonly caption: string;
  /** In points, at a text scale of 1. */
  readonly width: number;
  readonly isActive?: boolean;
}

/** A fixed-width input that shows `caption` inside its border. */
export function ShortInput({ caption, width, isActive, ...rest }: ShortInputProps) {
  return (
    <View className="justify-center" style={{ width: width * useTextScale() }}>
      <BorderlessInput
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        className={`px-2.5 py-0 text-right font-strong text-[19px] ${getBorderClasses(rest.hasError, isActive)}`}
        {...rest}
      />
      <View aria-hidden className="pointer-events-none absolute left-2.5">
        <Text variant="small" color="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}
