import { buildSets, buildStorageItems } from "../builders";
import { expect, test } from "./support/fixtures";

const ITEMS = buildStorageItems({ Opener: buildSets(3) });

for (const [path, expectedHeading] of [
  ["/song/missing", "Song not found"],
  ["/export/missing", "Song not found"],
  ["/edit/song-1?setId=missing", "Set not found"],
  ["/missing", "Page not found"],
]) {
  test(`${path} shows a fallback screen that links to Songs`, async ({ app }) => {
    await app.openPath(path, ITEMS);
    await expect(app.getHeading(expectedHeading)).toBeVisible();
    await app.tapButton("Go to Songs");
    await expect(app.getHeading("Songs")).toBeVisible();
  });
}

for (const [path, buttonName, expectedHeading] of [
  ["/song/song-1", "Back", "Songs"],
  ["/field", "Back", "Opener"],
  ["/edit/song-1", "Close", "Opener"],
  ["/paste/song-1", "Close", "Opener"],
  ["/export/song-1", "Close", "Opener"],
  ["/import", "Close", "Songs"],
]) {
  test(`after loading ${path} directly, ${buttonName} opens ${expectedHeading}`, async ({
    app,
    page,
  }) => {
    await app.openPath(path, ITEMS);
    await app.tapButton(buttonName);
    await expect(page).not.toHaveURL(app.baseUrl + path);
    await expect(app.getHeading(expectedHeading)).toBeVisible();
  });
}

test("tapping the active Songs tab returns to the Song List", async ({ app }) => {
  await app.openPath("/song/song-1", ITEMS);
  await app.tapTab("Songs");
  await expect(app.getHeading("Songs")).toBeVisible();
});

test("a render error shows a fallback screen that links to Songs", async ({
  app,
  page,
  consoleErrors,
}) => {
  await app.openPath("/", ITEMS);
  // Among the tab screens, only the stepper calls `Math.atan2` while rendering.
  await page.evaluate("Math.atan2 = null");
  await app.tapTab("Field");
  await expect(app.getHeading("Something went wrong")).toBeVisible();
  await app.tapButton("Go to Songs");
  await expect(app.getByTestId("song-row")).toBeVisible();
  // React logs the injected error, which is expected in this test.
  consoleErrors.length = 0;
});
