import { createContext, use, useMemo, type PropsWithChildren } from "react";

import type { SongProps } from "@/components/song-route";
import { createMove } from "@/drill/move";
import type { Song } from "@/drill/song";
import { getSets, type Book } from "@/state/book";
import { useAppState } from "@/state/use-store";

function buildSelection(book: Book, song: Song, index: number) {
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
  };
}

const SelectionContext = createContext<ReturnType<typeof buildSelection>>(null);

/** A context, so that a step renders only the components that display the selection. */
export function SelectionProvider({ song, children }: PropsWithChildren<SongProps>) {
  const book = useAppState((state) => state.book);
  const index = useAppState((state) => state.stepper.currentIndex);
  const selection = useMemo(() => buildSelection(book, song, index), [book, song, index]);
  return selection && <SelectionContext value={selection}>{children}</SelectionContext>;
}

/** Returns the selected set with its neighbors and moves. */
export function useSelection() {
  const selection = use(SelectionContext);
  if (!selection) {
    throw new Error("SelectionContext is null: call useSelection inside <SelectionProvider>.");
  }
  return selection;
}
