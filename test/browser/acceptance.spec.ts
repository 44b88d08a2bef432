import { buildSet, buildSets, buildStorageItems } from "../builders";
import { PHONE_CONTEXT, createAppDriver } from "./support/app-driver";
import { downloadSongFile, openPrintTab, readPdfPages } from "./support/exports";
import { measureFieldPoint, measureFieldText } from "./support/field";
import { expect, test } from "./support/fixtures";

const SETS = [
  buildSet("1", 0, "S1 on 40 · on FH"),
  buildSet("2", 16, "S1 on 30 · on FH", "Horns up"),
  buildSet("3", 16, "S1 2.25 in 35 · 8 bhd FH"),
];
const ITEMS = buildStorageItems({ Opener: SETS });
const EMPTY_SONG_ITEMS = buildStorageItems({ Opener: [] });

test("acceptance 1: a new song is listed with 0 sets", async ({ app }) => {
  await app.openPath("/");
  await expect(app.getText("No songs yet — add your first song.")).toBeVisible();
  await app.addSong("Opener");
  await expect(app.getByTestId("song-row")).toContainText("Opener · 0 sets");
});

test("acceptance 2: sets are ordered automatically", async ({ app }) => {
  await app.openPath("/song/song-1", EMPTY_SONG_ITEMS);
  for (const label of ["5", "4b", "4", "4a"]) {
    await app.tapButton("Add set");
    await app.getInput("Set label").fill(label);
    await app.tapRadio("Yard line", "40");
    await app.tapButton("Save");
  }
  await expect.poll(app.readSetLabels).toEqual(["4", "4a", "4b", "5"]);
});

test("acceptance 3: a duplicate label is rejected", async ({ app }) => {
  const items = buildStorageItems({ Opener: [buildSet("4")] });
  await app.openPath("/edit/song-1", items);
  await app.getInput("Set label").fill("4");
  await app.tapRadio("Yard line", "30");
  await app.tapButton("Save");
  await expect(app.getText("Set 4 is already in this song.")).toBeInViewport();
  expect(await app.readStorage()).toEqual(items);
});

test("acceptance 4: an off-field position is rejected", async ({ app }) => {
  await app.openPath("/edit/song-1", EMPTY_SONG_ITEMS);
  await app.enterSideToSide("2", "Outside", "0");
  await app.tapButton("Save");
  await expect(app.getText("Position is off the field.")).toBeInViewport();
  expect(await app.readStorage()).toEqual(EMPTY_SONG_ITEMS);
});

test("acceptance 5: the halfway tick from the 40 to the 30 is on the 35", async ({ app }) => {
  await app.openPath("/field", ITEMS);
  await expect.poll(() => measureFieldPoint(app, "halfway-next")).toEqual({ x: 56, y: 28 });
});

test("acceptance 6: college hashes move the dot from y=28 to y=32", async ({ app }) => {
  const items = buildStorageItems({ Opener: [buildSet("1", 0, "S1 on 50 · on FH")] });
  await app.openPath("/field", items);
  await expect.poll(() => measureFieldPoint(app, "dot-current")).toEqual({ x: 80, y: 28 });
  await app.tapTab("Settings");
  await app.tapRadio("Hashes", "College");
  await app.tapButton("Switch");
  await app.tapTab("Field");
  await expect.poll(() => measureFieldPoint(app, "dot-current")).toEqual({ x: 80, y: 32 });
});

test("acceptance 7: Marcher View puts Side 2 left and the back sideline below", async ({ app }) => {
  await app.openPath("/field", ITEMS);
  await app.tapSwitch("Marcher View");
  const [side1, side2, front, back] = await Promise.all(
    ["Side 1 ›", "‹ Side 2", "Front sideline", "Back sideline"].map((text) =>
      measureFieldText(app, text),
    ),
  );
  expect(side2.x).toBeLessThan(side1.x);
  expect(back.y).toBeGreaterThan(front.y);
});

test("acceptance 8: tapping Next twice reaches the last of three sets", async ({ app }) => {
  await app.openPath("/field", ITEMS);
  await app.tapButton("Next");
  await app.tapButton("Next");
  await expect(app.getByTestId("set-dial")).toHaveText("3");
  await expect.poll(() => measureFieldPoint(app, "dot-current")).toEqual({ x: 58.25, y: 36 });
  await expect.poll(() => measureFieldPoint(app, "dot-previous")).toEqual({ x: 48, y: 28 });
  await expect(app.getByTestId("dot-previous")).toHaveCSS("fill", "rgb(247, 249, 252)");
  await expect(app.getButton("Next")).toBeDisabled();
});

test("acceptance 9: the mailed PDF lists each set with its halfway point", async ({ demoApp }) => {
  await demoApp.openPath("/export/demo-4");
  await demoApp.tapButton("Email PDF");
  const [text] = await readPdfPages(await openPrintTab(demoApp, /Closer\.pdf/));
  expect(text.match(/Side [12] ·/g)).toHaveLength(9);
  expect(text.match(/ (FH|FSL)\b/g)).toHaveLength(8);
  expect(text).toContain(
    "30 16 Side 1 · on the 35 4 behind Front hash 7.75 to 5 S1 on 30 · 2 bhd FH",
  );
});

test("acceptance 10: a renamed side shows in the list, stepper and PDF", async ({ app }) => {
  await app.openPath("/settings", ITEMS);
  await app.getInput("Side 1 name").fill("Home");
  await app.tapTab("Field");
  await expect(app.getByTestId("field")).toContainText("‹ Home");
  await expect(app.getByTestId("set-card")).toContainText("Home · on the 40");
  await app.tapButton("Back");
  await expect(app.getText("Home on 40 · on FH")).toBeVisible();
  await app.tapButton("Export PDF");
  const [text] = await readPdfPages(await openPrintTab(app));
  expect(text).toContain("Home · on the 40");
});

test("acceptance 11: a shared song imports in a second profile, then as (2)", async ({
  app,
  browser,
}) => {
  await app.openPath("/song/song-1", ITEMS);
  const { content, name } = await downloadSongFile(app);

  const secondApp = createAppDriver(await browser.newPage(PHONE_CONTEXT), app.baseUrl);
  await secondApp.openPath("/import");
  for (const expectedTitle of ["Opener", "Opener (2)"]) {
    await secondApp.chooseFile(content, name);
    await expect(secondApp.getHeading(expectedTitle)).toBeVisible();
  }
  const [song] = await secondApp.readStoredJson("songs");
  expect(await secondApp.readStoredJson(`sets:${song.id}`)).toMatchObject(SETS);
  await secondApp.page.close();
});

test("acceptance 12: deleting a song confirms its 6 sets and removes them", async ({ app }) => {
  await app.openPath("/", buildStorageItems({ Opener: buildSets(6) }));
  await app.tapButton("Options for Opener");
  await app.tapButton("Delete");
  await expect(app.getText("6 sets")).toBeVisible();
  await app.tapButton("Delete");
  await expect(app.getByTestId("song-row")).toHaveCount(0);
  expect(await app.readStorage()).toEqual({ songs: "[]" });
});
