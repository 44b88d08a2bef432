import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import { memo, useState } from "react";
import { Pressable, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { SetLine } from "@/components/set-line";
import { formatLabel } from "@/drill/label";
import type { DrillSet } from "@/drill/set";
import { getEditSetPath } from "@/hooks/navigation";
import { useAppState } from "@/state/use-store";
import { IconButton } from "@/ui/button";
import { Text } from "@/ui/text";

import { useOpenStepper } from "../use-open-stepper";

interface Props {
  readonly set: DrillSet;
  readonly index: number;
}

export const SetRow = memo(function SetRow({ set, index }: Props) {
  const isCurrent = useAppState(
    ({ stepper }) =>
      stepper.isUserSelected && stepper.songId === set.songId && stepper.currentIndex === index,
  );
  const deleteSet = useAppState((state) => state.deleteSet);
  const openStepper = useOpenStepper(set.songId);
  // A mouse swipe also fires `onPress`, so presses are ignored while the row is swiped.
  const [isSwiped, setIsSwiped] = useState(false);

  const deleteAction = (
    <View className="w-22 bg-danger-fill">
      {isSwiped && (
        <Pressable
          role="button"
          onPress={() => void deleteSet(set)}
          className="flex-1 items-center justify-center active:opacity-70"
        >
          <Text variant="strong" color="on-fill">
            Delete
          </Text>
        </Pressable>
      )}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => deleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View
        testID="set-row"
        className={`flex-row items-center border-b border-border ${isCurrent ? "bg-accent-soft" : "bg-background"}`}
      >
        <Pressable
          role="button"
          onPress={() => {
            if (!isSwiped) router.navigate(getEditSetPath(set));
          }}
          className="min-h-11.5 flex-1 justify-center py-1.5 pl-4 active:opacity-70"
        >
          <SetLine set={set} />
        </Pressable>
        <IconButton
          label={`Show set ${formatLabel(set)} on the field`}
          icon={MapPin}
          color="accent"
          onPress={() => {
            if (!isSwiped) openStepper(index);
          }}
        />
      </View>
    </Swipeable>
  );
});
