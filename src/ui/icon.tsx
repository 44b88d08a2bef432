import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";

import { usePalette } from "./palette";
import type { TextColor } from "./text";

export type IconComponent = LucideIcon;

interface Props {
  readonly icon: IconComponent;
  readonly color?: TextColor;
  readonly size?: number;
}

export const Icon = memo(function Icon({ icon: Component, color = "text", size = 22 }: Props) {
  return (
    <View aria-hidden>
      <Component color={usePalette()[color]} size={size} />
    </View>
  );
});
