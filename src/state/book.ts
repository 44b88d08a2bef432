import type { DrillSet } from "@/drill/set";
import { DEFAULT_SETTINGS, type Settings } from "@/drill/settings";
import type { Song } from "@/drill/song";

/** All persisted data. It is immutable, so reference inequality identifies a changed part. */
export interface Book {
  /** Sorted by `position`. */
  readonly songs: readonly Song[];
  /** Each list is sorted by label. Includes orphaned lists, whose id is not in `songs`. */
  readonly setsBySongId: Readonly<Record<string, readonly DrillSet[]>>;
  readonly settings: Settings;
}

export const EMPTY_BOOK: Book = { songs: [], setsBySongId: {}, settings: DEFAULT_SETTINGS };

/** A stable reference, so that store selectors do not trigger renders. */
const EMPTY_SETS: readonly DrillSet[] = [];

export function getSets({ setsBySongId }: Book, songId: string): readonly DrillSet[] {
  return setsBySongId[songId] ?? EMPTY_SETS;
}

export function findSong(book: Book, songId: string | null): Song | undefined {
  return book.songs.find((song) => song.id === songId);
}

/** Returns the song ids that have sets but no entry in `songs`. */
export function getOrphanedSongIds(book: Book): string[] {
  const songIds = new Set(book.songs.map((song) => song.id));
  return Object.keys(book.setsBySongId).filter(
    (songId) => !songIds.has(songId) && getSets(book, songId).length > 0,
  );
}
