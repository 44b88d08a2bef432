import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";

import type { Song } from "@/drill/song";
import { findSong } from "@/state/book";
import { useAppState } from "@/state/use-store";

import { FallbackScreen } from "./fallback-screen";

export interface SongProps {
  readonly song: Song;
}

/** Renders `screen` with the song from the `songId` route parameter, if that song exists. */
export function SongRoute({ screen: SongScreen }: { readonly screen: ComponentType<SongProps> }) {
  const { songId } = useLocalSearchParams<{ songId: string }>();
  const song = useAppState((state) => findSong(state.book, songId));
  if (!song) return <FallbackScreen title="Song not found" detail="It may have been deleted." />;
  return <SongScreen key={song.id} song={song} />;
}
