import type { Secrets } from "@/services/services";

export function createMemorySecrets(initialPassword: string | null = null): Secrets {
  let storedPassword = initialPassword;
  return {
    readPassword: async () => storedPassword,
    async writePassword(password) {
      storedPassword = password;
    },
    async deletePassword() {
      storedPassword = null;
    },
  };
}
