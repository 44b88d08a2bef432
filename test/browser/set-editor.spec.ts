import { buildSet, buildStorageItems } from "../builders";
import { expect, test } from "./support/fixtures";

const SET_4 = buildSet("4", 12, "S2 2 out 35 · 5 bhd BH");
const ITEMS = buildStorageItems({ Opener: [SET_4] });

async function expectStoredSets(app, expectedSets) {
  await expect.poll(() => app.readStoredJson("sets:song-1")).toMatchObject(expectedSets);
}

test.describe("a new set", () => {
  test.beforeEach(async ({ app }) => {
    await app.openPath("/song/song-1", ITEMS);
    await app.tapButton("Add set");
  });

  test("is entered with the pad and options", async ({ app }) => {
    await app.enterSideToSide("2¼", "Inside", "40");
    await app.tapPadKeys("4½");
    await app.tapRadio("Front to back direction", "In front");
    await app.tapButton("Save");
    await expectStoredSets(app, [SET_4, buildSet("5", 12, "S2 2.25 in 40 · 4.5 frt BH")]);
  });

  test("Subset and Same spot add a lettered hold", async ({ app }) => {
    await app.tapButton("Subset");
    await app.tapButton("Same spot");
    await app.tapButton("Save");
    await expectStoredSets(app, [SET_4, { ...SET_4, suffix: "a" }]);
  });

  test("Save & next confirms the saved line", async ({ app }) => {
    await app.tapRadio("Yard line", "40");
    await app.tapButton("Save & next");
    await expect(app.getText("Saved 5 · 12 cts · S2 on 40 · on BH")).toBeVisible();
  });

  test("Save & next never changes the previous set", async ({ app }) => {
    await app.tapRadio("Yard line", "40");
    await app.tapButton("Save & next");
    await app.tapRadio("Usual counts", "8");
    await app.tapRadio("Yard line", "45");
    await app.tapButton("Save");
    const newSets = [buildSet("5", 12, "S2 on 40 · on BH"), buildSet("6", 8, "S2 on 45 · on BH")];
    await expectStoredSets(app, [SET_4, ...newSets]);
  });

  for (const buttonName of ["Save", "Save & next"]) {
    test(`a double tap on ${buttonName} saves once`, async ({ app }) => {
      await app.tapButton("Same spot");
      await app.getButton(buttonName).dblclick();
      await expectStoredSets(app, [SET_4, { number: 5 }]);
      await expect(app.page.getByRole("alert")).toHaveCount(0);
    });
  }

  test("a spot beside the 50 converts in one tap", async ({ app }) => {
    await app.enterSideToSide("2", "Outside", "50");
    await app.tapButton("Use 6 inside the 45");
    await app.tapButton("Save");
    await expectStoredSets(app, [SET_4, buildSet("5", 12, "S2 6 in 45 · on BH")]);
  });

  test("an off-field spot moves to the edge in one tap", async ({ app }) => {
    await app.enterSideToSide("2", "Outside", "0");
    await app.tapButton("Save");
    await app.tapButton("Use the nearest spot on the edge");
    await app.tapButton("Save");
    const note = "Off the field: 2 outside the goal line";
    await expectStoredSets(app, [SET_4, buildSet("5", 12, "S2 on 0 · on BH", note)]);
  });

  test("a step size under 4 to 5 shows a warning", async ({ app }) => {
    await app.tapRadio("Yard line", "5");
    await expect(app.getText("Big move: check your entry")).toBeVisible();
  });

  test("an error clears when it is fixed", async ({ app }) => {
    await app.tapButton("Save");
    await expect(app.getText("Choose a yard line.")).toBeInViewport();
    await app.tapRadio("Yard line", "40");
    await expect(app.getText("Choose a yard line.")).toHaveCount(0);
  });

  test("Close with changes leaves after Discard", async ({ app }) => {
    await app.tapRadio("Yard line", "40");
    await app.tapButton("Close");
    await app.tapButton("Discard");
    await expect(app.getHeading("Opener")).toBeVisible();
  });

  test("the browser's Back button asks before discarding changes", async ({ app, page }) => {
    // Reopened, because the router treats a history entry differently once it has returned to it.
    await app.tapButton("Close");
    await app.tapButton("Add set");
    await app.tapRadio("Yard line", "40");
    await page.evaluate(() => history.back());
    await app.tapButton("Cancel");
    await expect(app.getRadio("Yard line", "40")).toBeChecked();
  });

  test("every option is visible without scrolling at 390×763", async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 763 });
    await expect(app.getInput("Set label")).toBeInViewport({ ratio: 1 });
    await expect(app.getRadio("Reference", "Back sideline")).toBeInViewport({ ratio: 1 });
  });

  test("the active field scrolls into view on a small screen", async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await app.enterSideToSide("2", "Inside", "40");
    await expect(app.getInput("Front to back steps")).toBeInViewport({ ratio: 1 });
  });
});

test.describe("an existing set", () => {
  const holdSets = ["4a", "5", "6"].map((label) => buildSet(label));
  test.beforeEach(({ app }) =>
    app.openPath("/edit/song-1?setId=song-1-4a", buildStorageItems({ Opener: holdSets })),
  );

  test("keeps its label when its counts change", async ({ app }) => {
    await app.getInput("Counts").tap();
    await app.tapPadKeys("24");
    await app.tapButton("Save");
    await expectStoredSets(app, [buildSet("4a", 24), ...holdSets.slice(1)]);
  });

  test("Add subset opens the next letter", async ({ app }) => {
    await app.tapButton("Add subset");
    await expect(app.getInput("Set label")).toHaveValue("4b");
  });

  for (const [buttonName, yardLine] of [
    ["Move them too", 30],
    ["Only this set", 40],
  ]) {
    test(`"${buttonName}" leaves the holding sets on the ${yardLine}`, async ({ app }) => {
      await app.tapRadio("Yard line", "30");
      await app.tapButton("Save");
      await expect(app.getHeading("Sets 5–6 hold here. Move them too?")).toBeVisible();
      await app.tapButton(buttonName);
      await expectStoredSets(app, [{ yardLine: 30 }, { yardLine }, { yardLine }]);
    });
  }
});
