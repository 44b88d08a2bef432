import { readFile } from "node:fs/promises";

import { PDFParse } from "pdf-parse";

/** Taps the button named `buttonName`, and returns the tab that it opens. */
export async function openPrintTab(app, buttonName = "Print") {
  // An open print dialog would block `tab.pdf()`.
  await app.page.context().addInitScript("window.print = () => {}");
  const popupPromise = app.page.waitForEvent("popup");
  await app.tapButton(buttonName);
  const tab = await popupPromise;
  await tab.locator("section").last().waitFor();
  return tab;
}

/** Prints `tab` to a PDF, and returns the text of each page with whitespace collapsed. */
export async function readPdfPages(tab) {
  const parser = new PDFParse({ data: await tab.pdf({ preferCSSPageSize: true }) });
  const { pages } = await parser.getText();
  await parser.destroy();
  return pages.map(({ text }) => text.replace(/\s+/g, " "));
}

export async function downloadSongFile(app) {
  const downloadPromise = app.page.waitForEvent("download");
  await app.tapButton("Share song");
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
