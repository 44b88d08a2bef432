import { LONGEST_NOTE, buildSet, buildSets, buildStorageItems } from "../builders";
import { measureFieldBoundary, measureFieldPoint } from "./support/field";
import { expect, test } from "./support/fixtures";
import { dragElement, flickElement, pinchElement } from "./support/touch";

const ITEMS = buildStorageItems({
  Opener: [
    buildSet("1", 0, "S1 on 40 · on FH"),
    buildSet("2", 64, "S2 on 0 · on BSL", LONGEST_NOTE),
    buildSet("3", 8, "S2 on 0 · on BSL"),
  ],
  Closer: [buildSet("20")],
});

test.beforeEach(({ app }) => app.openPath("/field", ITEMS));

const expectCurrentLabel = (app, label) => expect(app.getByTestId("set-dial")).toHaveText(label);

test("Marcher View draws (64, 28) where (96, 56) was", async ({ app }) => {
  await app.tapSwitch("Marcher View");
  await expect.poll(() => measureFieldPoint(app, "dot-current")).toEqual({ x: 96, y: 56 });
});

test("turning Halfway off hides the tick and its text", async ({ app }) => {
  await app.tapSwitch("Halfway");
  await expect(app.getByTestId("halfway-next")).toHaveCount(0);
  await expect(app.getByTestId("set-card")).not.toContainText("Halfway");
});

test("the view follows the dot across the field at 4×", async ({ app }) => {
  await app.tapButton("Zoom");
  await app.tapButton("Next");
  await expect.poll(() => measureFieldPoint(app, "dot-current")).toEqual({ x: 160, y: 84 });
  await expect(app.getByTestId("dot-current")).toBeInViewport({ ratio: 1 });
});

test("a swipe on the card steps", async ({ app }) => {
  await dragElement(app.getByTestId("set-card"), { dx: -120 });
  await expectCurrentLabel(app, "2");
});

test("a flick on the zoomed field steps", async ({ app, page }) => {
  // A fixed clock makes the measured gesture duration independent of machine load.
  await page.clock.setFixedTime(new Date());
  await flickElement(app.getByTestId("field"), { dx: -90 });
  await expectCurrentLabel(app, "2");
});

test("a drag on the zoomed field pans without stepping", async ({ app }) => {
  const initialX = (await measureFieldBoundary(app)).x;
  await dragElement(app.getByTestId("field"), { dx: 150 });
  await expect
    .poll(async () => (await measureFieldBoundary(app)).x)
    .toBeGreaterThan(initialX + 100);
  await expectCurrentLabel(app, "1");
});

for (const [scaleFactor, expectedZoom] of [
  [6, "4×"],
  [0.1, "1×"],
]) {
  test(`a pinch by ${scaleFactor} stops at ${expectedZoom}`, async ({ app }) => {
    await pinchElement(app.getByTestId("field"), { scaleFactor });
    await expect(app.getByTestId("zoom-level")).toHaveText(expectedZoom);
  });
}

test("two taps in one frame are both counted", async ({ app }) => {
  await app.getButton("Next").evaluate((button) => {
    button.click();
    button.click();
  });
  await expectCurrentLabel(app, "3");
});

test("the right arrow key steps", async ({ app, page }) => {
  await page.keyboard.press("ArrowRight");
  await expectCurrentLabel(app, "2");
});

test("the card keeps its size from set to set", async ({ app }) => {
  const initialBox = await app.getByTestId("set-card").boundingBox();
  for (const label of ["2", "3"]) {
    await app.tapButton("Next");
    await expectCurrentLabel(app, label);
    expect(await app.getByTestId("set-card").boundingBox()).toEqual(initialBox);
  }
});

test("a long note opens in full on a tap", async ({ app, page }) => {
  await app.tapButton("Next");
  await app.tapButton(/Horns up on 9/);
  await expect(page.getByRole("dialog")).toContainText(LONGEST_NOTE);
});

test("Go to set selects a set", async ({ app }) => {
  await app.tapButton("Go to set");
  await app.tapButton(/^3 · 8 cts/);
  await expectCurrentLabel(app, "3");
});

test("Go to set opens at the current set of a long song", async ({ app }) => {
  await app.openPath("/field", buildStorageItems({ Opener: buildSets(2000) }));
  await app.getButton("Next").evaluate((button) => {
    for (let clickCount = 0; clickCount < 900; clickCount++) button.click();
  });
  await app.tapButton("Go to set");
  await expect(app.getButton(/^301 ·/)).toBeInViewport();
});

test("the last set links to the next song", async ({ app }) => {
  await app.tapButton("Next");
  await app.tapButton("Next");
  await app.tapButton(/Go on to Closer/);
  await expectCurrentLabel(app, "20");
});

test("Edit set returns to the edited set", async ({ app }) => {
  await app.tapButton("Edit set");
  await app.tapRadio("Yard line", "45");
  await app.tapButton("Save");
  await expect.poll(() => measureFieldPoint(app, "dot-current")).toEqual({ x: 72, y: 28 });
});

test("the tab keeps its set and zoom after a visit to another tab", async ({ app }) => {
  await app.tapButton("Next");
  await app.tapButton("Zoom");
  await app.tapTab("Songs");
  await app.tapTab("Field");
  await expectCurrentLabel(app, "2");
  await expect(app.getByTestId("zoom-level")).toHaveText("4×");
});

test("landscape shows the full field with the card on its right", async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.getByTestId("field-boundary")).toBeInViewport({ ratio: 1 });
  const boundary = await measureFieldBoundary(app);
  const card = await app.getByTestId("set-card").boundingBox();
  expect(card.x).toBeGreaterThan(boundary.x + boundary.width);
});
