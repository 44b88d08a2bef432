import { findDuplicateLabel, formatDuplicateLabelError, sortByLabel } from "@/drill/label";
import { MAX_SETS_PER_SONG, TOO_MANY_SETS_MESSAGE } from "@/drill/limits";
import type { DrillSet } from "@/drill/set";
import type { Settings } from "@/drill/settings";
import { createUniqueTitle, type Song } from "@/drill/song";
import type { ErrorResult } from "@/drill/validation-errors";

import { findSong, getOrphanedSongIds, getSets, type Book } from "./book";

/** Edits are idempotent: callers supply the ids, so a retry creates no duplicate song or set. */
export type BookEdit = (book: Book) => Book | ErrorResult;

const SONG_NOT_FOUND: ErrorResult = { errorMessage: "This song is no longer in your book." };

function replaceSongs(book: Book, songs: readonly Song[]): Book {
  const renumberedSongs = songs.map((song, position) =>
    song.position === position ? song : { ...song, position },
  );
  return { ...book, songs: renumberedSongs };
}

/** Updates `title` and `updatedAt` of the song with `id`, or appends a new song. */
function upsertSong(book: Book, id: string, title: string): Book {
  const now = new Date().toISOString();
  if (!findSong(book, id)) {
    const song = { id, title, position: book.songs.length, createdAt: now, updatedAt: now };
    return replaceSongs(book, [...book.songs, song]);
  }
  const songs = book.songs.map((song) =>
    song.id === id ? { ...song, title, updatedAt: now } : song,
  );
  return { ...book, songs };
}

function replaceSets(book: Book, songId: string, sets: readonly DrillSet[]): Book {
  return { ...book, setsBySongId: { ...book.setsBySongId, [songId]: sortByLabel(sets) } };
}

function removeSetLists(book: Book, songIds: readonly string[]): Book {
  const setsBySongId = { ...book.setsBySongId };
  for (const songId of songIds) delete setsBySongId[songId];
  return { ...book, setsBySongId };
}

export function addSong(id: string, title: string): BookEdit {
  return (book) => replaceSets(upsertSong(book, id, title), id, getSets(book, id));
}

/** Adds a song with `sets`, deduplicating `title` against the other songs. */
export function importSong(id: string, title: string, sets: readonly DrillSet[]): BookEdit {
  return (book) => {
    const otherSongs = book.songs.filter((song) => song.id !== id);
    return replaceSets(upsertSong(book, id, createUniqueTitle(title, otherSongs)), id, sets);
  };
}

export function renameSong(id: string, title: string): BookEdit {
  return (book) => (findSong(book, id) ? upsertSong(book, id, title) : SONG_NOT_FOUND);
}

export function moveSong(id: string, targetIndex: number): BookEdit {
  return (book) => {
    const song = findSong(book, id);
    if (!song) return SONG_NOT_FOUND;
    const songs = book.songs.filter((other) => other !== song);
    songs.splice(targetIndex, 0, song);
    return replaceSongs(book, songs);
  };
}

export function deleteSong(id: string): BookEdit {
  return (book) => {
    const songs = book.songs.filter((song) => song.id !== id);
    return removeSetLists(replaceSongs(book, songs), [id]);
  };
}

/** Removes the sets with `removedIds`, then inserts or replaces `sets` by id. */
export function upsertSets(
  songId: string,
  sets: readonly DrillSet[],
  removedIds: readonly string[] = [],
): BookEdit {
  return (book) => {
    const song = findSong(book, songId);
    if (!song) return SONG_NOT_FOUND;
    const replacedIds = new Set([...removedIds, ...sets.map((set) => set.id)]);
    const unchangedSets = getSets(book, songId).filter((set) => !replacedIds.has(set.id));
    const allSets = [...unchangedSets, ...sets];

    const duplicateLabel = findDuplicateLabel(allSets);
    if (duplicateLabel) return { errorMessage: formatDuplicateLabelError(duplicateLabel) };
    if (sets.length > 0 && allSets.length > MAX_SETS_PER_SONG) {
      return { errorMessage: TOO_MANY_SETS_MESSAGE };
    }
    return replaceSets(upsertSong(book, songId, song.title), songId, allSets);
  };
}

export function updateSettings(changes: Partial<Settings>): BookEdit {
  return (book) => ({ ...book, settings: { ...book.settings, ...changes } });
}

export function recoverOrphanedSets(book: Book): Book {
  let result = book;
  for (const songId of getOrphanedSongIds(book)) {
    result = upsertSong(result, songId, createUniqueTitle("Recovered song", result.songs));
  }
  return result;
}

/**
 * Also rewrites `songs`, so that `applyEdit` blocks this edit while that key is unreadable and
 * every set list appears to be orphaned.
 */
export function discardOrphanedSets(book: Book): Book {
  return removeSetLists(replaceSongs(book, book.songs), getOrphanedSongIds(book));
}
