import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileService } from "../services";

/** Writes `content` to `name` in the cache directory, and returns its URI. */
export function writeCacheFile(name: string, content: string, encoding: "utf8" | "base64"): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

export const deviceFiles: FileService = {
  async pickFile() {
    const { assets } = await getDocumentAsync({
      // With "application/json", Android's picker disables valid song files.
      type: "*/*",
      copyToCacheDirectory: Platform.OS === "ios",
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
  },

  writeTempFile: async (name, text) => writeCacheFile(name, text, "utf8"),

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
