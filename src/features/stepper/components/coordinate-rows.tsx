import { useIsFocused } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { View } from "react-native";

import { formatLongCoordinate, formatSetForScreenReader } from "@/drill/format";
import { useSettings } from "@/state/use-store";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { useAnnouncement } from "@/ui/use-announcement";

import { useSelection } from "../selection-context";
import type { LayoutProps } from "../stepper-layout";

export function CoordinateRows({ layout }: LayoutProps) {
  const { current } = useSelection();
  const names = useSettings();
  const lines = formatLongCoordinate(current, names);
  const textStyle = layout.getCoordinateStyle(lines);
  useAnnouncement(useIsFocused() ? formatSetForScreenReader(current, names) : null);

  return [ArrowLeftRight, ArrowUpDown].map((icon, lineIndex) => (
    <View
      key={lineIndex}
      className="flex-row items-center gap-2"
      style={{ minHeight: layout.coordinateHeight }}
    >
      <Icon icon={icon} color="muted" size={20} />
      <Text variant="strongSpan" className="flex-1" style={textStyle}>
        {lines[lineIndex]}
      </Text>
    </View>
  ));
}
