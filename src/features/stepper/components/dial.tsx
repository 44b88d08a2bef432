import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { fitFontSize } from "@/diagram/text-metrics";
import { formatLabel } from "@/drill/label";
import { usePalette } from "@/ui/palette";
import { Text } from "@/ui/text";

import { useSelection } from "../selection-context";

const DIAL_SIZE = 58;
const CENTER = { cx: DIAL_SIZE / 2, cy: DIAL_SIZE / 2 };
const RING_PROPS = { ...CENTER, r: 27, fill: "none", strokeWidth: 4 };
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;
const INNER_RADIUS = 22;

/** Shows the current label inside a progress ring. */
export function Dial() {
  const selection = useSelection();
  const palette = usePalette();
  const label = formatLabel(selection.current);
  const progressLength = ((selection.index + 1) / selection.sets.length) * RING_CIRCUMFERENCE;
  return (
    <View className="items-center justify-center">
      <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
        <Circle {...RING_PROPS} stroke={palette.border} />
        <Circle
          {...RING_PROPS}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[progressLength, RING_CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER.cx} ${CENTER.cy})`}
        />
        <Circle {...CENTER} r={INNER_RADIUS} fill={palette["accent-fill"]} />
      </Svg>
      <Text
        variant="titleSpan"
        color="on-fill"
        allowFontScaling={false}
        className="absolute"
        style={{ fontSize: fitFontSize(label, 21, INNER_RADIUS * 1.7) }}
      >
        {label}
      </Text>
    </View>
  );
}
