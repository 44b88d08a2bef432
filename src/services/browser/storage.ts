import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Storage } from "../services";

export const browserStorage: Storage = {
  ...AsyncStorage,
  addChangeListener(listener) {
    window.addEventListener("storage", listener);
    return () => window.removeEventListener("storage", listener);
  },
};
