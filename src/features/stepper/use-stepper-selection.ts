import { useMemo } from "react";

import { createMove } from "@/drill/move";
import type { Song } from "@/drill/song";
import { findSong, getSets, type Book } from "@/state/book";
import { useAppState } from "@/state/use-store";

function findNextSongWithSets(book: Book, song: Song): Song | undefined {
  const laterSongs = book.songs.slice(book.songs.indexOf(song) + 1);
  return laterSongs.find(({ id }) => getSets(book, id).length > 0);
}

function buildSelection(book: Book, songId: string | null, index: number) {
  const song = findSong(book, songId);
  if (!song) return null;
  const sets = getSets(book, song.id);
  const current = sets[index];
  if (!current) return null;

  const previous = sets[index - 1];
  const next = sets[index + 1];
  const { hashType } = book.settings;
  return {
    song,
    sets,
    index,
    previous,
    current,
    next,
    moveIn: previous && createMove(previous, current, hashType),
    moveOut: next && createMove(current, next, hashType),
    nextSong: next ? undefined : findNextSongWithSets(book, song),
  };
}

export interface SelectionProps {
  readonly selection: NonNullable<ReturnType<typeof buildSelection>>;
}

/** Returns the selected set with its neighbors and moves, or null if no song has sets. */
export function useStepperSelection() {
  const book = useAppState((state) => state.book);
  const songId = useAppState((state) => state.stepper.songId);
  const index = useAppState((state) => state.stepper.currentIndex);
  return useMemo(() => buildSelection(book, songId, index), [book, songId, index]);
}
