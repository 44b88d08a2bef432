import { DEFAULT_SETTINGS } from "@/drill/settings";
import { buildSet, buildSets } from "@test/builders";

import { renderSongHtml } from "../song-html";

function renderJob(overrides, needsPageMargins = true) {
  const job = {
    title: "Opener",
    sets: [buildSet("1", 0, "S1 on 40 · on FH"), buildSet("2", 16, "S1 on 30 · on FH")],
    settings: DEFAULT_SETTINGS,
    hasDiagrams: true,
    showHalfway: true,
    marcherView: false,
  };
  return renderSongHtml({ ...job, ...overrides }, needsPageMargins);
}

test("45 sets give 45 diagrams", () => {
  expect(renderJob({ sets: buildSets(45) }).match(/<svg/g)).toHaveLength(45);
});

test("the list-only layout has no diagrams", () => {
  expect(renderJob({ hasDiagrams: false })).not.toContain("<svg");
});

test.each([true, false])("showHalfway=%j controls the halfway coordinate", (showHalfway) => {
  expect(renderJob({ showHalfway }).includes("S1 on 35 · on FH")).toBe(showHalfway);
});

test.each([true, false])("needsPageMargins=%j controls the @page rule", (needsPageMargins) => {
  expect(renderJob({}, needsPageMargins).includes("@page")).toBe(needsPageMargins);
});

test("Marcher View puts Side 2 on the left of the diagrams", () => {
  expect(renderJob({ marcherView: true })).toContain("‹ Side 2");
});

test("a set nearer the 50 has its offset from the 50 before its note", () => {
  const sets = [buildSet("1", 0, "S1 6 in 45 · on FH", "Big hit")];
  expect(renderJob({ sets })).toContain("2 off the 50 · Big hit");
});

test.each([
  ["title", { title: "<up>" }],
  ["note", { sets: [{ ...buildSet("1"), note: "<up>" }] }],
  ["side name", { settings: { ...DEFAULT_SETTINGS, side1Name: "<up>" } }],
  ["hash name", { settings: { ...DEFAULT_SETTINGS, frontHashName: "<up>" } }],
])("markup in a %s is escaped", (_description, overrides) => {
  const source = renderJob(overrides);
  expect(source).toContain("&#60;up&#62;");
  expect(source).not.toContain("<up>");
});
