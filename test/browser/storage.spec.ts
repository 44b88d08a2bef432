import { buildSets, buildStorageItems } from "../builders";
import { createAppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

const ITEMS = buildStorageItems({ Opener: buildSets(3) });
const CORRUPT_TEXT = '[{"id":"song-1","ti';

test.describe("after a corrupt song list, a new song and a reload", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openPath("/", { ...ITEMS, songs: CORRUPT_TEXT });
    await expect(app.getText("Couldn't read all of your song list.")).toBeVisible();
    await app.addSong("Ballad");
    await expect(app.getByTestId("song-row")).toHaveCount(1);
    await page.reload();
  });

  test("the corrupt text is still stored", async ({ app }) => {
    expect(Object.values(await app.readStorage())).toContain(CORRUPT_TEXT);
  });

  test("the old sets can be recovered", async ({ app }) => {
    await app.tapButton("Recover");
    await expect(app.getByTestId("song-row").last()).toContainText("Recovered song · 3 sets");
  });
});

test("a song with corrupt sets is not listed as having 0 sets", async ({ app }) => {
  await app.openPath("/", { ...ITEMS, "sets:song-1": CORRUPT_TEXT });
  await expect(app.getByTestId("song-row")).toHaveText("OpenerIts sets couldn't be read");
});

test.describe("when saving a set exceeds the storage quota", () => {
  test.beforeEach(async ({ app }) => {
    await app.openPath("/edit/song-1", ITEMS);
    await app.fillStorageQuota();
    await app.tapButton("Same spot");
    await app.tapButton("Save");
    await expect(app.getText("Couldn't save. Try again.")).toBeVisible();
    await app.freeStorageQuota();
  });

  test("the editor stays open, and saves on a retry", async ({ app }) => {
    await app.tapButton("Save");
    await expect.poll(() => app.readStoredJson("sets:song-1")).toHaveLength(4);
  });

  test("a notice outside the editor can retry the write", async ({ app }) => {
    await app.tapButton("Close");
    await app.tapButton("Try again");
    await expect.poll(() => app.readStoredJson("sets:song-1")).toHaveLength(4);
  });
});

test("two tabs do not overwrite each other's songs", async ({ app, context }) => {
  await app.openPath("/", ITEMS);
  const secondTab = createAppDriver(await context.newPage(), app.baseUrl);
  await secondTab.openPath("/");
  await secondTab.addSong("Ballad");
  await expect(app.getByTestId("song-row")).toHaveCount(2);
  await app.addSong("Closer");
  await expect(secondTab.getByTestId("song-row")).toHaveText([/Opener/, /Ballad/, /Closer/]);
});
