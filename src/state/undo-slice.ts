import type { StateCreator } from "zustand";

import type { DrillSet } from "@/drill/set";

import { findSong, getSets, type Book } from "./book";
import type { BookSlice, SaveResult } from "./book-slice";
import { upsertSets } from "./edits";

export interface UndoSlice {
  /** The set that `undoDelete` restores. */
  readonly deletedSet: DrillSet | null;
  deleteSet(set: DrillSet): SaveResult;
  undoDelete(): SaveResult;
  clearUndo(): void;
}

type UndoSliceCreator = StateCreator<BookSlice & UndoSlice, [], [], UndoSlice>;

export const createUndoSlice: UndoSliceCreator = (set, get) => ({
  deletedSet: null,

  deleteSet(deletedSet) {
    const { id, songId } = deletedSet;
    const saveResult = get().applyEdit(upsertSets(songId, [], [id]));
    // `applyEdit` updates memory synchronously, so Undo is available before the write completes.
    const isRemoved = getSets(get().book, songId).every((other) => other.id !== id);
    if (isRemoved) set({ deletedSet });
    return saveResult;
  },

  async undoDelete() {
    const { deletedSet, applyEdit } = get();
    if (!deletedSet) return null;
    return applyEdit(upsertSets(deletedSet.songId, [deletedSet]));
  },

  clearUndo: () => set({ deletedSet: null }),
});

/** Returns null if the song of `deletedSet` changed, because restoring it could now conflict. */
export function reconcileDeletedSet(deletedSet: DrillSet | null, oldBook: Book, newBook: Book) {
  if (!deletedSet) return null;
  const { songId } = deletedSet;
  const isSongUnchanged =
    findSong(oldBook, songId) === findSong(newBook, songId) &&
    getSets(oldBook, songId) === getSets(newBook, songId);
  return isSongUnchanged ? deletedSet : null;
}
