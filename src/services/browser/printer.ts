import { ServiceError, type Printer } from "../services";

// On the web, expo-print ignores its `html` option and prints the app's own page.
function openPrintTab(html: string): string {
  const uri = URL.createObjectURL(new Blob([html], { type: "text/html" }));
  const tab = window.open(uri);
  if (!tab) throw new ServiceError("The browser blocked the new tab. Allow pop-ups and try again.");
  tab.addEventListener("load", () => tab.print());
  return uri;
}

export const browserPrinter: Printer = {
  needsPageMargins: true,
  // A browser can create a PDF only through the print dialog's "Save as PDF".
  createPdf: async (html) => openPrintTab(html),
  async printHtml(html) {
    openPrintTab(html);
  },
};
