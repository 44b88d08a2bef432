import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import type { SongProps } from "@/components/song-route";
import { useAppState, useSets } from "@/state/use-store";
import { Button } from "@/ui/button";
import { useKeyDown } from "@/ui/use-key-down";

import { useMoveSelection } from "../use-move-selection";

export function StepButtons({ song }: SongProps) {
  const lastIndex = useSets(song.id).length - 1;
  const hasPrevious = useAppState(({ stepper }) => stepper.currentIndex > 0);
  const hasNext = useAppState(({ stepper }) => stepper.currentIndex < lastIndex);
  const moveSelection = useMoveSelection();
  useKeyDown((key) => {
    if (key === "ArrowLeft") moveSelection(-1);
    if (key === "ArrowRight") moveSelection(1);
  });

  return (
    <View className="flex-row gap-2">
      <Button
        label="Previous"
        preset="soft"
        icon={ChevronLeft}
        disabled={!hasPrevious}
        className="flex-3"
        onPress={() => moveSelection(-1)}
      />
      <Button
        label="Next"
        trailingIcon={ChevronRight}
        disabled={!hasNext}
        className="flex-4"
        onPress={() => moveSelection(1)}
      />
    </View>
  );
}
