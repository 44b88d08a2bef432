import { buildSet, buildStorageItems } from "../builders";
import { expect, test } from "./support/fixtures";

const SETS = [buildSet("1"), buildSet("2", 8, "S1 on 40 · on FSL")];
const ITEMS = buildStorageItems({ Opener: SETS }, { side1Name: "Home" });

test.beforeEach(({ app }) => app.openPath("/settings", ITEMS));

test("the hash warning counts only hash-relative sets", async ({ app }) => {
  await app.tapRadio("Hashes", "College");
  await expect(app.getText("1 set in 1 song is measured from a hash")).toBeVisible();
});

test("switching hashes does not change stored sets", async ({ app }) => {
  await app.tapRadio("Hashes", "College");
  await app.tapButton("Switch");
  await expect(app.getRadio("Hashes", "College")).toBeChecked();
  expect(await app.readStoredJson("sets:song-1")).toMatchObject(SETS);
});

test("a blank name restores the default", async ({ app }) => {
  await app.getInput("Side 1 name").fill(" ");
  await expect.poll(() => app.readStoredJson("settings")).toMatchObject({ side1Name: "Side 1" });
});

test("a 21-character name is rejected", async ({ app }) => {
  await app.getInput("Side 1 name").fill("x".repeat(21));
  await expect(app.getText("A name has up to 20 characters.")).toBeVisible();
  expect(await app.readStorage()).toEqual(ITEMS);
});

test("the footer shows the name and version", async ({ app }) => {
  await expect(app.getText(/^Yardmark \d+\.\d+\.\d+$/)).toBeVisible();
});
