import { randomUUID } from "node:crypto";

import { createAppStore } from "@/state/store";

import { createMemoryStorage } from "./memory-storage";

export function createTestStore(items = {}) {
  const storage = createMemoryStorage(items);
  const { getState, setState } = createAppStore({ storage, generateId: randomUUID });
  return { storage, getState, setState };
}

export async function loadTestStore(items = {}) {
  const testStore = createTestStore(items);
  await testStore.getState().loadBook();
  return testStore;
}

/** Returns the book that a new launch would load from the current content of `storage`. */
export async function loadPersistedBook(storage) {
  const { getState } = await loadTestStore(Object.fromEntries(storage.items));
  return getState().book;
}
