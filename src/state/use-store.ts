import { createContext, use } from "react";
import { useStore } from "zustand";

import { getSets } from "./book";
import { getSetsKey } from "./storage-keys";
import type { AppState, AppStore } from "./store";

export const StoreContext = createContext<AppStore | null>(null);

/** Returns the store without subscribing to it, for reading state in event handlers. */
export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error("StoreContext is null: call useAppStore inside <Providers>.");
  return store;
}

export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore(), selector);
}

export const useApplyEdit = () => useAppState((state) => state.applyEdit);
export const useSettings = () => useAppState((state) => state.book.settings);
export const useSongs = () => useAppState((state) => state.book.songs);
export const useSets = (songId: string) => useAppState((state) => getSets(state.book, songId));

/** True if some or all of the stored sets of `songId` could not be read. */
export const useHasSetsReadError = (songId: string) =>
  useAppState((state) => getSetsKey(songId) in state.readErrors);
