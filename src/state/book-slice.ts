import type { StateCreator } from "zustand";

import type { Services } from "@/services/services";

import { EMPTY_BOOK, type Book } from "./book";
import { createDirtyKeyTracker } from "./dirty-keys";
import type { BookEdit } from "./edits";
import { readBook, type ReadErrors } from "./read-book";
import { getBackupKey, getChangedKeys } from "./storage-keys";

export const SAVE_FAILED_MESSAGE = "Couldn't save. Try again.";

/** Resolves to null if everything was persisted, and otherwise to a user-facing error message. */
export type SaveResult = Promise<string | null>;

export interface BookSlice {
  readonly book: Book;
  readonly readErrors: ReadErrors;
  /** `writeFailed`: edits exist only in memory. `editBlocked`: an edit needed an unreadable key. */
  readonly saveStatus: "saved" | "writeFailed" | "editBlocked";
  /** Reads storage into memory, keeping the in-memory value of each dirty key. */
  loadBook(): Promise<void>;
  /** Applies `edit` in memory, then persists all dirty keys. */
  applyEdit(edit: BookEdit): SaveResult;
  saveBook(): SaveResult;
  discardUnsavedEdits(): Promise<void>;
}

export type BookServices = Pick<Services, "storage" | "generateId">;

export function createBookSlice({ storage, generateId }: BookServices): StateCreator<BookSlice> {
  return (set, get) => {
    const dirtyKeys = createDirtyKeyTracker();
    let queueTail: Promise<unknown> = Promise.resolve();
    let isLoaded = false;
    let pendingDiscardCount = 0;

    /** Serializes all storage access. */
    function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
      const result = queueTail.then(task, task);
      queueTail = result;
      return result;
    }

    async function readStorage() {
      const { book, readErrors } = await readBook(storage, Object.keys(get().book.setsBySongId));
      const saveStatus = dirtyKeys.isEmpty() ? "saved" : get().saveStatus;
      isLoaded = true;
      set({ book: dirtyKeys.keepDirtyValues(book, get().book), readErrors, saveStatus });
    }

    async function writeItem(key: string, value: unknown) {
      const { [key]: readError, ...otherReadErrors } = get().readErrors;
      if (readError?.kind === "corrupt") {
        await storage.setItem(getBackupKey(key, generateId()), readError.text);
      }
      if (value === undefined) await storage.removeItem(key);
      else await storage.setItem(key, JSON.stringify(value));
      if (readError) set({ readErrors: otherReadErrors });
    }

    /** True if memory is stale, or if `edit` would overwrite a key whose read threw. */
    function requiresReload(edit: BookEdit): boolean {
      if (!isLoaded || pendingDiscardCount > 0) return true;
      const { book, readErrors } = get();
      if (Object.keys(readErrors).length === 0) return false;
      const result = edit(book);
      if ("errorMessage" in result) return false;
      return getChangedKeys(book, result).some((key) => readErrors[key]?.kind === "unreadable");
    }

    return {
      book: EMPTY_BOOK,
      readErrors: {},
      saveStatus: "saved",

      loadBook: () => enqueueTask(readStorage),

      async applyEdit(edit) {
        if (requiresReload(edit)) await get().loadBook();
        if (requiresReload(edit)) {
          if (get().saveStatus === "saved") set({ saveStatus: "editBlocked" });
          return SAVE_FAILED_MESSAGE;
        }
        const result = edit(get().book);
        if ("errorMessage" in result) return result.errorMessage;
        dirtyKeys.markChanges(get().book, result);
        set({ book: result });
        return get().saveBook();
      },

      saveBook: () =>
        enqueueTask(async () => {
          const isSaved = await dirtyKeys.flushKeys(get().book, writeItem);
          set({ saveStatus: isSaved ? "saved" : "writeFailed" });
          return isSaved ? null : SAVE_FAILED_MESSAGE;
        }),

      discardUnsavedEdits() {
        pendingDiscardCount++;
        return enqueueTask(async () => {
          dirtyKeys.clearKeys();
          await readStorage();
          pendingDiscardCount--;
        });
      },
    };
  };
}
