import { LegendList } from "@legendapp/list/react-native";
import { Pressable, View, useWindowDimensions } from "react-native";

import { SET_ROW_HEIGHT, SetLine } from "@/components/set-line";
import { useAppState } from "@/state/use-store";
import { Dialog } from "@/ui/dialog";

import { useSelection } from "../selection-context";

const ROWS_ABOVE_CURRENT = 3;

export function GoToSet({ onClose }: { onClose(): void }) {
  const { song, sets, index: currentIndex } = useSelection();
  const selectSet = useAppState((state) => state.selectSet);
  const height = Math.min(useWindowDimensions().height * 0.6, (sets.length + 1) * SET_ROW_HEIGHT);

  return (
    <Dialog isSheet title="Go to set" onClose={onClose}>
      <View style={{ height }}>
        <LegendList
          style={{ flex: 1 }}
          data={sets}
          recycleItems
          keyExtractor={(set) => set.id}
          estimatedItemSize={SET_ROW_HEIGHT}
          initialScrollIndex={Math.max(0, currentIndex - ROWS_ABOVE_CURRENT)}
          renderItem={({ item, index }) => (
            <Pressable
              role="button"
              aria-current={index === currentIndex}
              onPress={() => {
                selectSet(song.id, index);
                onClose();
              }}
              className={`min-h-11.75 justify-center border-b border-border px-4 py-1.5 active:opacity-70 ${index === currentIndex ? "bg-accent-soft" : ""}`}
            >
              <SetLine set={item} />
            </Pressable>
          )}
        />
      </View>
    </Dialog>
  );
}
