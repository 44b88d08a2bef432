import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { Secrets } from "../services";

const PASSWORD_KEY = "mail-password";

export const deviceSecrets: Secrets = {
  // A value restored from another device's backup cannot be decrypted, so it counts as unset.
  readPassword: () => getItemAsync(PASSWORD_KEY).catch(() => null),
  writePassword: (password) => setItemAsync(PASSWORD_KEY, password),
  deletePassword: () => deleteItemAsync(PASSWORD_KEY),
};
