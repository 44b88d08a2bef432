import { buildSet, buildSongFile, buildStorageItems } from "../builders";
import { expect, test } from "./support/fixtures";

const ITEMS = buildStorageItems({ Opener: [buildSet("1")] });
const COLLEGE_FILE = buildSongFile("Ballad", [buildSet("4")], { hashType: "college" });

const INVALID_FILES = {
  "Set 4 appears twice.": buildSongFile("Ballad", [buildSet("4"), buildSet("4")]),
  "It is cut off": COLLEGE_FILE.slice(0, -20),
  "It is larger than 2 MB.": " ".repeat(3_000_000),
};

test.beforeEach(async ({ app }) => {
  await app.openPath("/", ITEMS);
  await app.tapButton("Import");
});

for (const [expectedDetail, content] of Object.entries(INVALID_FILES)) {
  test(`an invalid file imports nothing: ${expectedDetail}`, async ({ app }) => {
    await app.chooseFile(content);
    await expect(app.getText("This file isn't a valid song file.")).toBeVisible();
    await expect(app.getText(expectedDetail)).toBeVisible();
    expect(await app.readStorage()).toEqual(ITEMS);
  });
}

test("a renamed file imports, and Open song shows its sets", async ({ app }) => {
  await app.chooseFile(COLLEGE_FILE, "download (1).txt");
  await app.tapButton("Open song");
  await expect.poll(app.readSetLabels).toEqual(["4"]);
});

test("a different hash type is reported without changing Settings", async ({ app }) => {
  await app.chooseFile(COLLEGE_FILE);
  await expect(app.getText("This song uses college hashes.")).toBeVisible();
  expect(await app.readStoredJson("settings")).toBeNull();
});

test("the offered hash switch updates Settings after confirmation", async ({ app }) => {
  await app.chooseFile(COLLEGE_FILE);
  await app.tapButton("Switch to college");
  await expect(app.getText("2 sets in 2 songs")).toBeVisible();
  await app.tapButton("Switch");
  await expect.poll(() => app.readStoredJson("settings")).toMatchObject({ hashType: "college" });
});
