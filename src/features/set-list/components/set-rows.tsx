import { FlatList, View, useWindowDimensions } from "react-native";

import { RouteDiagram } from "@/components/route-diagram";
import { formatSongSummary } from "@/drill/format";
import type { DrillSet } from "@/drill/set";
import { useHasSetsReadError, useSettings } from "@/state/use-store";
import { Text } from "@/ui/text";

import { SetRow } from "./set-row";

interface Props {
  readonly songId: string;
  readonly sets: readonly DrillSet[];
}

// Not `LegendList`: when another screen hides it, it measures rows as 0 high and loops rendering.
export function SetRows({ songId, sets }: Props) {
  return (
    <FlatList
      data={sets}
      keyExtractor={(set) => set.id}
      renderItem={({ item, index }) => <SetRow set={item} index={index} />}
      initialNumToRender={14}
      windowSize={9}
      ListHeaderComponent={<RouteHeader songId={songId} sets={sets} />}
      // Padding that lets the last row scroll above the Undo toast.
      ListFooterComponent={<View className="h-16" />}
    />
  );
}

function RouteHeader({ songId, sets }: Props) {
  const { hashType } = useSettings();
  const hasReadError = useHasSetsReadError(songId);
  const maxWidth = useWindowDimensions().height * 0.66;
  return (
    <View className="border-b border-border px-3.5 pb-2">
      <View className="w-full gap-1 self-center" style={{ maxWidth }}>
        <RouteDiagram sets={sets} />
        <Text variant="small" color="muted" className="px-0.5">
          {formatSongSummary(sets, hashType)}
          {hasReadError && (
            <Text variant="span" color="danger">
              {" · Some sets couldn't be read"}
            </Text>
          )}
        </Text>
      </View>
    </View>
  );
}
