import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";

import type { Song } from "@/drill/song";
import { moveSong } from "@/state/edits";
import { useApplyEdit } from "@/state/use-store";

import { SongRow } from "./song-row";

interface Props {
  readonly songs: readonly Song[];
  onOpenMenu(song: Song): void;
}

export function SongList({ songs, onOpenMenu }: Props) {
  const applyEdit = useApplyEdit();
  const data = useMemo(() => [...songs], [songs]);
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);

  return (
    <ReorderableList
      data={data}
      keyExtractor={(song) => song.id}
      renderItem={({ item }) => <SongRow song={item} onOpenMenu={onOpenMenu} />}
      onReorder={({ from, to }) => {
        const song = songs[from];
        if (song) void applyEdit(moveSong(song.id, to));
      }}
      panGesture={panGesture}
      initialNumToRender={9}
      // With a window of 3, the list stops rendering new rows partway through a long book.
      windowSize={9}
    />
  );
}
