import type { Book } from "./book";

export const SONGS_KEY = "songs";
export const SETTINGS_KEY = "settings";
const SETS_KEY_PREFIX = "sets:";

export function getSetsKey(songId: string): string {
  return SETS_KEY_PREFIX + songId;
}

/** Returns the key under which the corrupt value of `key` is preserved. */
export function getBackupKey(key: string, uniqueId: string): string {
  return `corrupt:${key}:${uniqueId}`;
}

export function extractSongIds(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(SETS_KEY_PREFIX))
    .map((key) => key.slice(SETS_KEY_PREFIX.length));
}

export function getValuesByKey({ songs, setsBySongId, settings }: Book): Map<string, unknown> {
  const values = new Map<string, unknown>();
  values.set(SONGS_KEY, songs);
  values.set(SETTINGS_KEY, settings);
  for (const [songId, sets] of Object.entries(setsBySongId)) values.set(getSetsKey(songId), sets);
  return values;
}

export function getChangedKeys(oldBook: Book, newBook: Book): string[] {
  const oldValues = getValuesByKey(oldBook);
  const newValues = getValuesByKey(newBook);
  const allKeys = new Set([...oldValues.keys(), ...newValues.keys()]);
  return [...allKeys].filter((key) => oldValues.get(key) !== newValues.get(key));
}
