import { View } from "react-native";

import type { DisplayCoordinate } from "@/drill/coordinate";
import { formatCoordinateParts, formatCounts } from "@/drill/format";
import { formatLabel } from "@/drill/label";
import type { SetEntry } from "@/drill/set";
import { useSettings } from "@/state/use-store";
import { Text } from "@/ui/text";

export const SET_ROW_HEIGHT = 47;

interface ShortCoordinateProps {
  readonly coordinate: DisplayCoordinate;
  readonly variant: "span" | "strong";
}

/** The short form of `coordinate`, as one `Text` per axis so that a row can wrap between them. */
export function ShortCoordinate({ coordinate, variant }: ShortCoordinateProps) {
  const names = useSettings();
  const { side, sideToSide, frontToBack } = formatCoordinateParts(coordinate, names, "short");
  return (
    <>
      <Text variant={variant} className="shrink">
        {side ? <Text variant="strongSpan" color="accent">{`${side} `}</Text> : null}
        {`${sideToSide} · `}
      </Text>
      <Text variant={variant} className="shrink">
        {frontToBack}
      </Text>
    </>
  );
}

/** Renders `4a · 8 cts · S1 4 out 35 · 2 bhd FH` in columns that align across list rows. */
export function SetLine({ set }: { readonly set: SetEntry }) {
  return (
    <View className="flex-row items-baseline">
      <Text variant="name" className="min-w-7.5">
        {formatLabel(set)}
      </Text>
      <Text color="muted">{" · "}</Text>
      <Text color="muted" className="min-w-10 text-right">
        {formatCounts(set.counts)}
      </Text>
      <Text color="muted">{" · "}</Text>
      <View className="flex-1 flex-row flex-wrap">
        <ShortCoordinate coordinate={set} variant="strong" />
      </View>
    </View>
  );
}
