import ChevronUp from "lucide-react-native/icons/chevron-up";
import { Pressable, View } from "react-native";

import { useAppState } from "@/state/use-store";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

import type { LayoutProps } from "../stepper-layout";
import type { SwipeGuardProps } from "../use-card-swipe";
import { useNextSong } from "../use-next-song";
import { MoveInRow, MoveOutRow, NextSongRow } from "./move-rows";
import { NoteRow } from "./note-row";

interface Props extends LayoutProps, SwipeGuardProps {
  onExpand(): void;
}

/** The note and both moves, truncated to a fixed height. */
export function CardDetails({ layout, runUnlessSwiped, onExpand }: Props) {
  const nextSong = useNextSong();
  const selectSet = useAppState((state) => state.selectSet);
  const lineCount = layout.isLandscape ? 3 : 2;
  const noteRow = <NoteRow numberOfLines={1} />;
  const handleExpand = () => runUnlessSwiped(onExpand);

  if (layout.isCollapsed) {
    return (
      <View className="flex-row gap-1">
        <Pressable
          role="button"
          onPress={handleExpand}
          className="min-h-11 flex-1 justify-center active:opacity-70"
        >
          {noteRow}
        </Pressable>
        <Pressable
          role="button"
          onPress={handleExpand}
          className="flex-row items-center gap-1 active:opacity-70"
        >
          <Text variant="strong" color="accent">
            Moves
          </Text>
          <Icon icon={ChevronUp} color="accent" size={18} />
        </Pressable>
      </View>
    );
  }
  return (
    <>
      <Pressable role="button" onPress={handleExpand} className="active:opacity-70">
        <View className="border-b border-border pt-1 pb-1.5">{noteRow}</View>
        <MoveInRow lineCount={lineCount} />
      </Pressable>
      {nextSong ? (
        <NextSongRow
          song={nextSong}
          lineCount={lineCount}
          onPress={() => runUnlessSwiped(() => selectSet(nextSong.id, 0))}
        />
      ) : (
        <Pressable role="button" onPress={handleExpand} className="active:opacity-70">
          <MoveOutRow lineCount={lineCount} />
        </Pressable>
      )}
    </>
  );
}
