import type { Storage } from "@/services/services";

import type { Book } from "./book";
import {
  deserializeSets,
  deserializeSettings,
  deserializeSongs,
  type Deserializer,
} from "./deserialize";
import { SETTINGS_KEY, SONGS_KEY, extractSongIds, getSetsKey } from "./storage-keys";

/** `unreadable`: `getItem` threw. `corrupt`: `text` is malformed or contains invalid records. */
type ReadError =
  { readonly kind: "unreadable" } | { readonly kind: "corrupt"; readonly text: string };

export type ReadErrors = Readonly<Record<string, ReadError>>;

/**
 * Reads each key independently and keeps its valid records. It never throws or writes.
 * The sets of `knownSongIds` are read even if reading `songs` and `getAllKeys` both fail.
 */
export async function readBook(
  storage: Storage,
  knownSongIds: readonly string[],
): Promise<{ book: Book; readErrors: ReadErrors }> {
  const readErrors: Record<string, ReadError> = {};

  async function readItem<T>(key: string, deserializeText: Deserializer<T>): Promise<T> {
    let text: string | null = null;
    try {
      text = await storage.getItem(key);
    } catch {
      readErrors[key] = { kind: "unreadable" };
    }
    const { value, isComplete } = deserializeText(text);
    if (text !== null && !isComplete) readErrors[key] = { kind: "corrupt", text };
    return value;
  }

  const [songs, settings, allKeys] = await Promise.all([
    readItem(SONGS_KEY, deserializeSongs),
    readItem(SETTINGS_KEY, deserializeSettings),
    storage.getAllKeys().catch(() => []),
  ]);
  const listedSongIds = songs.map((song) => song.id);
  const songIds = new Set([...listedSongIds, ...extractSongIds(allKeys), ...knownSongIds]);
  const setEntries = await Promise.all(
    [...songIds].map(async (id) => [id, await readItem(getSetsKey(id), deserializeSets)] as const),
  );
  return { book: { songs, settings, setsBySongId: Object.fromEntries(setEntries) }, readErrors };
}
