import { buildSet, buildStorageItems } from "../builders";
import { expect, test } from "./support/fixtures";

function buildSheet(setCount, yardLine = 40) {
  const rows = Array.from(
    { length: setCount },
    (_, index) => `${index + 1} 8 Side 1: On ${yardLine} yd ln On Front Hash`,
  );
  return ["Set Counts Side 1-Side 2 Front-Back", ...rows].join("\n");
}

/** Builds sheets for 160 performers. Only T77 is on the 15. */
function buildBandSheet() {
  return Array.from({ length: 160 }, (_, id) => {
    const footer = `Performer: (unnamed) Symbol: T Label: T${id} ID:${id}\nPrinted: Monday`;
    return `${buildSheet(45, id === 77 ? 15 : 40)}\n${footer}`;
  }).join("\f");
}

async function pasteText(app, text) {
  await app.writeClipboard(text);
  await app.tapButton("Paste");
}

test.beforeEach(async ({ app }) => {
  await app.openPath("/song/song-1", buildStorageItems({ Opener: [] }));
  await app.tapButton("Paste a sheet");
});

test("From and To add part of a sheet", async ({ app }) => {
  await pasteText(app, buildSheet(9));
  await app.getInput("From").fill("3");
  await app.getInput("To").fill("5");
  await app.tapButton("Add 3 sets");
  await expect.poll(app.readSetLabels).toEqual(["3", "4", "5"]);
});

test("an invalid row is listed with its error", async ({ app }) => {
  await app.getInput("Sheet text").fill(buildSheet(1, 37));
  await expect(app.getByTestId("sheet-row")).toContainText("There is no 37 yard line");
});

test("correcting the text updates the preview", async ({ app }) => {
  await app.getInput("Sheet text").fill("1 8 S1 on 35 on F");
  await app.getInput("Sheet text").pressSequentially("SL");
  await expect(app.getByTestId("sheet-row")).toHaveText("1 · 8 cts · S1 on 35 · on FSL");
});

test("only the selected performer's rows are added", async ({ app }) => {
  await pasteText(app, buildBandSheet());
  await app.getInput("Filter performers").fill("t77");
  await app.tapRadio("Performer", /^T77/);
  await app.tapButton("Add 45 sets");
  const expectedSets = Array.from({ length: 45 }, (_, index) =>
    buildSet(String(index + 1), 8, "S1 on 15 · on FH"),
  );
  await expect.poll(() => app.readStoredJson("sets:song-1")).toMatchObject(expectedSets);
});

test("a band's text is kept out of the text input", async ({ app }) => {
  await pasteText(app, buildBandSheet());
  await expect(app.getText("160 performers")).toBeVisible();
  await expect(app.getInput("Sheet text")).toHaveValue("");
});

test("text over 2 MB is rejected, and the current text is kept", async ({ app }) => {
  await app.getInput("Sheet text").fill(buildSheet(2));
  await pasteText(app, "x".repeat(2_200_000));
  await expect(app.getText("larger than 2 MB")).toBeVisible();
  await expect(app.getInput("Sheet text")).toHaveValue(buildSheet(2));
});

test("a sheet with college hashes offers the switch", async ({ app }) => {
  await pasteText(app, `${buildSheet(1)} (NCAA)`);
  await expect(app.getButton("Switch to college")).toBeVisible();
});

test("a retry after a failed write adds each set once", async ({ app }) => {
  await pasteText(app, buildSheet(2));
  await app.fillStorageQuota();
  await app.tapButton("Add 2 sets");
  await expect(app.getText("Couldn't save. Try again.")).toBeVisible();
  await app.freeStorageQuota();
  await app.tapButton("Add 2 sets");
  await expect.poll(() => app.readStoredJson("sets:song-1")).toHaveLength(2);
});
