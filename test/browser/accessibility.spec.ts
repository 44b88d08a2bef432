import axe from "axe-core";

import {
  LONGEST_NAMES,
  LONGEST_NOTE,
  LONGEST_TITLE,
  buildSet,
  buildSongFile,
  buildStorageItems,
} from "../builders";
import { expect, test } from "./support/fixtures";

const SETS = ["1", "2"].map((label) =>
  buildSet(label, 256, "S2 3.75 out 45 · 13.75 frt BSL", LONGEST_NOTE),
);
const ITEMS = buildStorageItems({ [LONGEST_TITLE]: SETS, Closer: [] }, LONGEST_NAMES);
const SHEET =
  "Label: T1\n1 8 S1 on 40 on FH (NCAA)\n2 8 S1 on 37 on FH\nLabel: T2\n1 8 on 50 on FH";

function tapButtons(...names) {
  return async (app) => {
    for (const name of names) await app.tapButton(name);
  };
}

const SCREEN_STATES = [
  { name: "empty Song List", path: "/", items: {} },
  { name: "Song List", path: "/" },
  { name: "storage notices", path: "/", items: { ...ITEMS, songs: "[" } },
  { name: "title dialog", path: "/", setUp: tapButtons("Add song", "Save") },
  { name: "song menu", path: "/", setUp: tapButtons(/^Options/) },
  { name: "delete dialog", path: "/", setUp: tapButtons(/^Options/, "Delete") },
  { name: "Set List", path: "/song/song-1" },
  { name: "empty Set List", path: "/song/song-2" },
  { name: "Undo toast", path: "/edit/song-1?setId=song-1-1", setUp: tapButtons("Delete") },
  { name: "editor with an error", path: "/edit/song-1", setUp: tapButtons("Save") },
  { name: "discard dialog", path: "/song/song-1", setUp: tapButtons("Add set", "1", "Close") },
  {
    name: "hold dialog",
    path: "/edit/song-1?setId=song-1-1",
    setUp: tapButtons("1", "Save"),
  },
  { name: "empty stepper", path: "/field", items: {} },
  { name: "stepper", path: "/field" },
  { name: "Go to set", path: "/field", setUp: tapButtons("Go to set") },
  { name: "set details", path: "/field", setUp: tapButtons("Moves") },
  { name: "Settings", path: "/settings" },
  { name: "hash dialog", path: "/settings", setUp: (app) => app.tapRadio("Hashes", "College") },
  { name: "mail server", path: "/mail-server", usesDemo: true, setUp: tapButtons("Save") },
  { name: "Export", path: "/export/song-1" },
  { name: "Import", path: "/import" },
  {
    name: "imported song",
    path: "/import",
    async setUp(app) {
      await app.chooseFile(buildSongFile(LONGEST_TITLE, SETS, { hashType: "college" }));
      await app.getButton("Open song").waitFor();
    },
  },
  { name: "empty paste screen", path: "/paste/song-2" },
  {
    name: "paste preview",
    path: "/paste/song-2",
    async setUp(app) {
      await app.getInput("Sheet text").fill(SHEET);
      await app.tapRadio("Performer", /^T1/);
    },
  },
];

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function findSmallTargets(page) {
  const selector = "button, input, textarea, [role=radio], [role=switch], [role=tab]";
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.offsetWidth < 44 || control.offsetHeight < 44)
        .map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`),
    );
}

test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: "reduce" } });

for (const colorScheme of ["light", "dark"]) {
  for (const { name, path, items = ITEMS, usesDemo, setUp } of SCREEN_STATES) {
    test(`${name} has no accessibility violation (${colorScheme})`, async ({
      app,
      demoApp,
      page,
    }) => {
      const driver = usesDemo ? demoApp : app;
      await page.emulateMedia({ colorScheme });
      await driver.openPath(path, items);
      await setUp?.(driver);
      expect([...(await findAxeViolations(page)), ...(await findSmallTargets(page))]).toEqual([]);
    });
  }
}

for (const [path, coordinateText] of [
  ["/song/song-1", "13.75 frt Away grandstand line"],
  ["/field", "Fieldhouse end (two) · 3.75 outside the 45"],
  ["/field", "13.75 in front of Away grandstand line"],
]) {
  test(`${path} shows all of "${coordinateText}" at 360 points`, async ({ app }) => {
    await app.openPath(path, ITEMS);
    const text = app.getText(coordinateText).first();
    await expect(text).toBeInViewport({ ratio: 1 });
    expect(await text.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  });
}

test("a song and a set can be added with only the keyboard", async ({ app, page }) => {
  async function tabToAndPress(control, key) {
    await control.waitFor();
    while (!(await control.evaluate((element) => element === document.activeElement))) {
      await page.keyboard.press("Tab");
    }
    await page.keyboard.press(key);
  }

  await app.openPath("/");
  await tabToAndPress(app.getButton("Add song"), "Enter");
  await expect(app.getInput("Song title")).toBeFocused();
  await page.keyboard.type("Opener\n");
  await tabToAndPress(app.getButton(/^Opener/), "Enter");
  await tabToAndPress(app.getButton("Add set"), "Enter");
  await tabToAndPress(app.getInput("Side to side steps"), "2");
  await tabToAndPress(app.getRadio("Side to side direction", "Inside"), "Space");
  await tabToAndPress(app.getRadio("Yard line", "35"), "Space");
  await tabToAndPress(app.getButton("Save"), "Enter");
  await expect(app.getByTestId("set-row")).toHaveText("1 · 0 cts · S1 2 in 35 · on FH");
});

test("the controls of an inactive tab are not rendered visibly", async ({ app, page }) => {
  await app.openPath("/", ITEMS);
  await app.tapTab("Field");
  await expect(page.getByText("Add song")).toBeHidden();
});

test("the field has a description of the current set", async ({ app, page }) => {
  await app.openPath("/field", buildStorageItems({ Opener: [buildSet("1")] }));
  const name = "Now: Set 1, 8 counts, Side 1, on the 40, On Front hash";
  await expect(page.getByRole("img", { name })).toBeVisible();
});
