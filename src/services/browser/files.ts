import { getDocumentAsync } from "expo-document-picker";

import type { FileService } from "../services";

export const browserFiles: FileService = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { sizeBytes: file.size, readBytes };
  },

  async writeTempFile(name, text) {
    // Without a MIME type, a browser may detect plain text and append ".txt" to `name`.
    return URL.createObjectURL(new File([text], name, { type: "application/octet-stream" }));
  },

  async shareFile({ uri, name }) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = name;
    link.click();
  },
};
