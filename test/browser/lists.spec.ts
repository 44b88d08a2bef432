import { buildSets, buildStorageItems } from "../builders";
import { downloadSongFile } from "./support/exports";
import { expect, test } from "./support/fixtures";
import { dragElement, getCenter } from "./support/touch";

const ITEMS = buildStorageItems({ Opener: buildSets(3), Ballad: [], Closer: [] });

async function expectStoredTitles(app, expectedTitles) {
  const expectedSongs = expectedTitles.map((title, position) => ({ title, position }));
  await expect.poll(() => app.readStoredJson("songs")).toMatchObject(expectedSongs);
}

async function expectScrollReaches(row) {
  const { mouse } = row.page();
  await mouse.move(180, 300);
  await expect(async () => {
    await mouse.wheel(0, 400);
    await expect(row).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test.describe("Song List", () => {
  test.beforeEach(({ app }) => app.openPath("/", ITEMS));

  test("a new song is listed after a reload", async ({ app, page }) => {
    await app.addSong("Encore");
    await expect(app.getByTestId("song-row")).toHaveCount(4);
    await page.reload();
    await expect(app.getByTestId("song-row").last()).toContainText("Encore");
  });

  test("a 61-character title shows an inline error", async ({ app }) => {
    await app.addSong("x".repeat(61));
    await expect(app.getText("A title has 1 to 60 characters.")).toBeVisible();
  });

  test("Rename changes the title", async ({ app }) => {
    await app.tapButton("Options for Ballad");
    await app.tapButton("Rename");
    await app.getInput("Song title").fill("Hymn");
    await app.tapButton("Save");
    await expectStoredTitles(app, ["Opener", "Hymn", "Closer"]);
  });

  test("Move up reorders", async ({ app }) => {
    await app.tapButton("Options for Closer");
    await app.tapButton("Move up");
    await expectStoredTitles(app, ["Opener", "Closer", "Ballad"]);
  });

  test("dragging the grip by touch reorders", async ({ app }) => {
    await dragElement(app.getByTestId("song-grip").first(), { dy: 180 });
    await expectStoredTitles(app, ["Ballad", "Closer", "Opener"]);
  });

  test("dragging the grip by mouse reorders", async ({ app, page }) => {
    const { x, y } = await getCenter(app.getByTestId("song-grip").first());
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 180, { steps: 24 });
    await page.mouse.up();
    await expectStoredTitles(app, ["Ballad", "Closer", "Opener"]);
  });
});

test.describe("Set List", () => {
  test.beforeEach(({ app }) => app.openPath("/song/song-1", ITEMS));

  async function swipeAndDeleteSet1a(app) {
    await dragElement(app.getByTestId("set-row").filter({ hasText: "1a" }), { dx: -140 });
    await app.tapButton("Delete");
  }

  test("a swipe reveals Delete", async ({ app }) => {
    await swipeAndDeleteSet1a(app);
    await expect.poll(app.readSetLabels).toEqual(["1", "1b"]);
  });

  test("Undo restores a deleted set", async ({ app }) => {
    await swipeAndDeleteSet1a(app);
    await app.tapButton("Undo");
    await expect.poll(app.readSetLabels).toEqual(["1", "1a", "1b"]);
  });

  test("tapping a row opens that set in the editor", async ({ app }) => {
    await app.tapButton(/^1b ·/);
    await expect(app.getInput("Set label")).toHaveValue("1b");
  });

  test("the pin opens the stepper at its set", async ({ app }) => {
    await app.tapButton("Show set 1b on the field");
    await expect(app.getByTestId("set-dial")).toHaveText("1b");
  });
});

for (const [path, rowTestId] of [
  ["/", "song-row"],
  ["/song/song-1", "set-row"],
]) {
  test(`a vertical drag on a ${rowTestId} scrolls its list`, async ({ app }) => {
    const songs = Array.from({ length: 20 }, (_, index) => [`Song ${index}`, buildSets(30)]);
    await app.openPath(path, buildStorageItems(Object.fromEntries(songs)));
    const row = app.getByTestId(rowTestId).filter({ hasText: /^(Song 5|2b) ·/ });
    const initialY = (await getCenter(row)).y;
    await dragElement(row, { dy: -150 });
    await expect.poll(async () => (await getCenter(row)).y).toBeLessThan(initialY - 100);
  });
}

test("the Song List scrolls to the last of 200 songs", async ({ app, page }) => {
  const songs = Array.from({ length: 200 }, (_, index) => [`Song ${index + 1}`, []]);
  await page.setViewportSize({ width: 360, height: 640 });
  await app.openPath("/", buildStorageItems(Object.fromEntries(songs)));
  await expectScrollReaches(app.getButton(/^Song 200 /));
});

test("a long Set List shows an edit at the same scroll position", async ({ app }) => {
  await app.openPath("/song/song-1", buildStorageItems({ Opener: buildSets(2000) }));
  await expectScrollReaches(app.getButton(/^31 ·/));
  await app.getButton(/^31 ·/).scrollIntoViewIfNeeded();
  // React Native Web reports the final scroll offset 100 ms after the last scroll event.
  await app.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await app.tapButton(/^31 ·/);
  await app.tapRadio("Usual counts", "12");
  await app.tapButton("Save");
  await expect(app.getButton(/^31 · 12 cts/)).toBeInViewport();
});

test("a song with no sets disables the stepper and export", async ({ app }) => {
  await app.openPath("/song/song-2", ITEMS);
  await expect(app.getHeading("No sets — add set 1.")).toBeVisible();
  await expect(app.getButton("Step through")).toBeDisabled();
  await expect(app.getButton("Export PDF")).toBeDisabled();
});

test("sharing sanitizes the file name but not the title", async ({ app }) => {
  await app.openPath("/song/song-1", buildStorageItems({ "AC/DC: Part 1 [v2]": [] }));
  const { name, content } = await downloadSongFile(app);
  expect(name).toBe("AC-DC Part 1 v2.drillbook.json");
  expect(JSON.parse(content).song.title).toBe("AC/DC: Part 1 [v2]");
});
