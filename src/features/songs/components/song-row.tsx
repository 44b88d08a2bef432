import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { Diagram } from "@/components/diagram";
import { buildThumbnailScene } from "@/diagram/overview-scenes";
import { formatLabelRange, formatTotalCounts } from "@/drill/format";
import { getPoint } from "@/drill/position";
import type { Song } from "@/drill/song";
import { formatQuantity, joinWithDots } from "@/drill/text";
import { getSongPath } from "@/hooks/navigation";
import { useAppState, useHasSetsReadError, useSets } from "@/state/use-store";
import { IconButton } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

interface Props {
  readonly song: Song;
  onOpenMenu(song: Song): void;
}

export const SongRow = memo(function SongRow({ song, onOpenMenu }: Props) {
  const sets = useSets(song.id);
  const hasReadError = useHasSetsReadError(song.id);
  const hashType = useAppState((state) => state.book.settings.hashType);
  const startDrag = useReorderableDrag();

  const isEmpty = sets.length === 0;
  const route = sets.map((set) => getPoint(set, hashType));
  const summary = isEmpty
    ? "Tap to add set 1"
    : joinWithDots(formatLabelRange(sets), formatTotalCounts(sets));
  const readErrorText = hasReadError && `${isEmpty ? "Its" : "Some"} sets couldn't be read`;

  return (
    <View
      testID="song-row"
      className="mx-4 mb-2 flex-row items-center rounded-card border border-border bg-raised"
    >
      <Pressable
        role="button"
        onPress={() => router.navigate(getSongPath(song.id))}
        className="flex-1 flex-row items-center gap-3 rounded-card py-2.5 pl-2.5 active:opacity-70"
      >
        <Diagram
          buildScene={(size) => buildThumbnailScene(route, size)}
          className="h-12 w-[30%] max-w-22.5 rounded-lg border border-border bg-field"
        />
        <View className="flex-1">
          <Text variant="name">
            {song.title}
            {!(readErrorText && isEmpty) && (
              <Text variant="span" color="muted">{` · ${formatQuantity(sets.length, "set")}`}</Text>
            )}
          </Text>
          <Text variant="small" color={readErrorText ? "danger" : "muted"}>
            {readErrorText || summary}
          </Text>
        </View>
      </Pressable>
      <IconButton
        label={`Options for ${song.title}`}
        icon={Ellipsis}
        color="muted"
        onPress={() => onOpenMenu(song)}
      />
      {/* Hidden from screen readers: Move up and Move down are the accessible alternative. */}
      <View
        aria-hidden
        testID="song-grip"
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        className="w-11 items-center justify-center self-stretch web:cursor-grab web:touch-none web:select-none"
      >
        <Icon icon={GripVertical} color="muted" />
      </View>
    </View>
  );
});
