import type { Storage } from "@/services/services";

type StorageMethod = "getItem" | "setItem" | "removeItem" | "getAllKeys";

/** In-memory `Storage`. Every method first awaits `onBeforeCall`, which may delay or throw. */
export function createMemoryStorage(initialItems: Record<string, string> = {}) {
  const items = new Map(Object.entries(initialItems));
  const storage = {
    items,
    onBeforeCall: (_method: StorageMethod, _key?: string): unknown => undefined,

    /** Makes `failingMethod` throw for keys that match `keyPattern`, until `clearFailure`. */
    injectFailure(failingMethod: StorageMethod, keyPattern = /.*/) {
      storage.onBeforeCall = (method, key = "") => {
        if (method === failingMethod && keyPattern.test(key)) {
          throw new Error(`Injected storage failure: method=${method}, key=${key}`);
        }
      };
    },
    clearFailure() {
      storage.onBeforeCall = () => undefined;
    },

    async getItem(key: string) {
      await storage.onBeforeCall("getItem", key);
      return items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      await storage.onBeforeCall("setItem", key);
      items.set(key, value);
    },
    async removeItem(key: string) {
      await storage.onBeforeCall("removeItem", key);
      items.delete(key);
    },
    async getAllKeys() {
      await storage.onBeforeCall("getAllKeys");
      return [...items.keys()];
    },
  };
  return storage satisfies Storage;
}
