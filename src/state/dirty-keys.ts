import type { Book } from "./book";
import {
  SETTINGS_KEY,
  SONGS_KEY,
  extractSongIds,
  getChangedKeys,
  getValuesByKey,
} from "./storage-keys";

/** Stores `value` under `key`, or removes `key` if `value` is undefined. */
type ItemWriter = (key: string, value: unknown) => Promise<void>;

/** Tracks the storage keys whose in-memory value has not been persisted. */
export function createDirtyKeyTracker() {
  const dirtyKeys = new Set<string>();
  /** The set list keys of new songs, which do not exist in storage yet. */
  const newKeys = new Set<string>();

  function markChanges(oldBook: Book, newBook: Book) {
    const oldValues = getValuesByKey(oldBook);
    for (const key of getChangedKeys(oldBook, newBook)) {
      dirtyKeys.add(key);
      if (!oldValues.has(key)) newKeys.add(key);
    }
  }

  function clearKeys() {
    dirtyKeys.clear();
    newKeys.clear();
  }

  /** Returns `storedBook` with the value of each dirty key taken from `memoryBook`. */
  function keepDirtyValues(storedBook: Book, memoryBook: Book): Book {
    const setsBySongId = { ...storedBook.setsBySongId };
    for (const songId of extractSongIds([...dirtyKeys])) {
      const sets = memoryBook.setsBySongId[songId];
      if (sets) setsBySongId[songId] = sets;
      else delete setsBySongId[songId];
    }
    return {
      songs: dirtyKeys.has(SONGS_KEY) ? memoryBook.songs : storedBook.songs,
      settings: dirtyKeys.has(SETTINGS_KEY) ? memoryBook.settings : storedBook.settings,
      setsBySongId,
    };
  }

  /**
   * Writes set lists and settings, then `songs`, then removals, so that a crash between writes
   * leaves no listed song without its sets. Resolves to true if every write succeeded.
   */
  async function flushKeys(book: Book, writeItem: ItemWriter): Promise<boolean> {
    const values = getValuesByKey(book);
    // Edits made during the flush mark their keys dirty again.
    const pendingKeys = new Set(dirtyKeys);
    dirtyKeys.clear();

    async function tryWriteKeys(keys: readonly string[]) {
      for (const key of keys) {
        try {
          await writeItem(key, values.get(key));
          pendingKeys.delete(key);
          newKeys.delete(key);
        } catch {
          // `key` stays in `pendingKeys`, and the remaining keys are still attempted.
        }
      }
    }

    const updatedKeys = [...pendingKeys].filter((key) => key !== SONGS_KEY && values.has(key));
    const removedKeys = [...pendingKeys].filter((key) => !values.has(key));

    await tryWriteKeys(updatedKeys);
    const areNewSetsStored = updatedKeys.every(
      (key) => !(pendingKeys.has(key) && newKeys.has(key)),
    );
    if (pendingKeys.has(SONGS_KEY) && areNewSetsStored) await tryWriteKeys([SONGS_KEY]);
    if (!pendingKeys.has(SONGS_KEY)) await tryWriteKeys(removedKeys);

    for (const key of pendingKeys) dirtyKeys.add(key);
    return pendingKeys.size === 0;
  }

  return {
    isEmpty: () => dirtyKeys.size === 0,
    markChanges,
    clearKeys,
    keepDirtyValues,
    flushKeys,
  };
}
