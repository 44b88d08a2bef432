import { printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { PAGE_MARGIN_POINTS } from "@/pdf/page-metrics";

import { ServiceError, type Printer } from "../services";
import { writeCacheFile } from "./files";

const RENDER_TIMEOUT_MS = 120_000;

// iOS reads only the `margins` option, and Android only the document's `@page` rule.
const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** Adds a timeout, because `printToFileAsync` never settles if its web view crashes. */
function renderPdf(html: string, { base64 }: { base64: boolean }) {
  let timer: ReturnType<typeof setTimeout>;
  const timeoutPromise = new Promise<never>((_resolve, reject) => {
    const error = new ServiceError("Making the PDF took too long. Try again.");
    timer = setTimeout(() => reject(error), RENDER_TIMEOUT_MS);
  });
  const pdfPromise = printToFileAsync({ html, base64, margins: IOS_MARGINS, textZoom: 100 });
  return Promise.race([pdfPromise, timeoutPromise]).finally(() => clearTimeout(timer));
}

export const devicePrinter: Printer = {
  needsPageMargins: Platform.OS === "android",

  async createPdf(html, name) {
    const { base64 } = await renderPdf(html, { base64: true });
    if (!base64) throw new Error(`printToFileAsync returned no base64 content for name=${name}`);
    return writeCacheFile(name, base64, "base64");
  },

  async printHtml(html) {
    const { uri } = await renderPdf(html, { base64: false });
    await printAsync({ uri }).catch((error: { code?: string }) => {
      // iOS rejects with this code when the user cancels the print dialog.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    });
  },
};
