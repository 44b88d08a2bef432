import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import { Icon, type IconComponent } from "./icon";
import { usePalette } from "./palette";
import { Text, type TextColor } from "./text";
import { useIsLandscape } from "./use-size";

const PRESETS = {
  primary: { boxClasses: "min-h-13 px-2 bg-accent-fill", color: "on-fill" },
  soft: { boxClasses: "min-h-13 px-2 bg-accent-soft", color: "accent" },
  danger: { boxClasses: "min-h-13 px-2 bg-danger-fill", color: "on-fill" },
  raised: { boxClasses: "min-h-11 px-3 border border-border bg-raised", color: "accent" },
  plain: { boxClasses: "min-h-11 px-2", color: "accent" },
} as const satisfies Record<string, { boxClasses: string; color: TextColor }>;
const DISABLED_PRESET = {
  boxClasses: "min-h-13 px-2 bg-surface opacity-60",
  color: "muted",
} as const;

export interface ActionProps {
  readonly label: string;
  readonly disabled?: boolean;
  onPress(): unknown;
}

interface ButtonProps extends ActionProps {
  readonly preset?: keyof typeof PRESETS;
  readonly icon?: IconComponent;
  readonly trailingIcon?: IconComponent;
  readonly isBusy?: boolean;
  readonly className?: string;
}

export function Button(props: ButtonProps) {
  const { label, preset = "primary", icon, trailingIcon, isBusy, disabled, className = "" } = props;
  const { boxClasses, color } = disabled ? DISABLED_PRESET : PRESETS[preset];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => props.onPress()}
      className={`flex-row items-center justify-center gap-1.5 rounded-card active:opacity-70 ${boxClasses} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={20} />
      )}
      <Text variant="name" color={color} limitScaling className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={20} />}
    </Pressable>
  );
}

interface IconButtonProps extends ActionProps {
  readonly icon: IconComponent;
  readonly color?: TextColor;
}

export function IconButton({ label, icon, color, disabled, onPress }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-control ${disabled ? "opacity-40" : "active:bg-border"}`}
    >
      <Icon icon={icon} color={disabled ? "muted" : color} />
    </Pressable>
  );
}

/** Lays out buttons in a column, or in a row in landscape to save height. */
export function ButtonStack({ children }: { readonly children: ReactNode }) {
  return <View className={useIsLandscape() ? "flex-row gap-2" : "gap-2"}>{children}</View>;
}
