import {
  LONGEST_NAMES,
  LONGEST_NOTE,
  LONGEST_TITLE,
  buildCoordinate,
  buildSet,
  buildSets,
  buildStorageItems,
} from "../builders";
import { openPrintTab, readPdfPages } from "./support/exports";
import { expect, test } from "./support/fixtures";

const ITEMS = buildStorageItems({ Opener: [buildSet("1")] });
const LONGEST_SETS = buildSets(45).map((set) => ({
  ...set,
  ...buildCoordinate("S2 3.75 out 45 · 13.75 frt BSL"),
  note: LONGEST_NOTE,
}));
const LONGEST_ITEMS = buildStorageItems({ [LONGEST_TITLE]: LONGEST_SETS }, LONGEST_NAMES);

async function printWithDiagrams(app, items) {
  await app.openPath("/export/song-1", items);
  await app.tapRadio("Layout", "List + diagrams");
  return openPrintTab(app);
}

test("with the longest text, every PDF page starts with its header", async ({ app }) => {
  const pages = await readPdfPages(await printWithDiagrams(app, LONGEST_ITEMS));
  expect(pages.length).toBeGreaterThan(8);
  for (const [index, text] of pages.entries()) {
    expect(text).toContain(LONGEST_TITLE);
    expect(text).toContain(`High school hashes Yardmark · Page ${index + 1} of ${pages.length}`);
  }
});

test("a card fits on a 3×5 inch index card", async ({ app }) => {
  const tab = await printWithDiagrams(app, LONGEST_ITEMS);
  const { width, height } = await tab.locator(".card").first().boundingBox();
  expect(width).toBeLessThanOrEqual(5 * 96);
  expect(height).toBeLessThanOrEqual(3 * 96);
});

test("markup characters print as typed", async ({ app }) => {
  const text = 'Señor → <up> & "out"';
  const sets = [{ ...buildSet("1"), note: text }];
  const items = buildStorageItems({ [text]: sets }, { side1Name: text });
  const [listPage] = await readPdfPages(await printWithDiagrams(app, items));
  expect(listPage.match(new RegExp(text, "g"))).toHaveLength(3);
});

test("a second export has the edited value", async ({ app }) => {
  await (await printWithDiagrams(app, ITEMS)).close();
  await app.tapButton("Close");
  await app.tapButton(/^1 ·/);
  await app.tapRadio("Yard line", "15");
  await app.tapButton("Save");
  await app.tapButton("Export PDF");
  const [listPage] = await readPdfPages(await openPrintTab(app));
  expect(listPage).toContain("Side 1 · on the 15");
});

test("Email PDF in a browser opens the pages and offers a draft", async ({ app }) => {
  await app.openPath("/export/song-1", ITEMS);
  await openPrintTab(app, "Email PDF");
  await expect(app.getButton("Open email draft")).toBeVisible();
});
