import { memo } from "react";
import { Text as NativeText, type TextProps } from "react-native";

const VARIANT_CLASSES = {
  display: "font-display text-[26px] leading-[32px]",
  title: "font-title text-[19px] leading-[24px]",
  name: "font-title text-[16px] leading-[21px]",
  section: "font-title text-[13px] leading-[18px]",
  lead: "font-body text-[18px] leading-[24px]",
  body: "font-body text-[16px] leading-[21px]",
  strong: "font-strong text-[16px] leading-[21px]",
  small: "font-body text-[14px] leading-[18px]",
  smallStrong: "font-strong text-[14px] leading-[17px]",
  caption: "font-strong text-[12px] leading-[16px]",
  // Span variants take their font size from the parent `Text` or from `className`.
  span: "font-body",
  strongSpan: "font-strong",
  titleSpan: "font-title",
} as const;

const COLOR_CLASSES = {
  text: "text-text",
  muted: "text-muted",
  accent: "text-accent",
  danger: "text-danger",
  warning: "text-warning",
  "on-fill": "text-on-fill",
} as const;

export type TextColor = keyof typeof COLOR_CLASSES;

/** Upper bound on the system font scale. */
export const MAX_TEXT_SCALE = 1.6;
const LIMITED_TEXT_SCALE = 1.15;

interface Props extends TextProps {
  readonly variant?: keyof typeof VARIANT_CLASSES;
  readonly color?: TextColor;
  /** Lowers the maximum font scale, for text in a fixed-width control. */
  readonly limitScaling?: boolean;
}

export const Text = memo(function Text({
  variant = "body",
  color = "text",
  limitScaling,
  className = "",
  ...rest
}: Props) {
  return (
    <NativeText
      className={`tabular-nums ${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      maxFontSizeMultiplier={limitScaling ? LIMITED_TEXT_SCALE : MAX_TEXT_SCALE}
      {...rest}
    />
  );
});
