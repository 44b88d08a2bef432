import * as fc from "fast-check";

import { formatLabel, parseLabel } from "../../label";
import { DEFAULT_SETTINGS } from "../../settings";
import { buildPreview, formatPreviewSummary, listCountsAssumptions } from "../preview";
import { splitSheet } from "../split-sheet";

const buildSheet = (...labels) => labels.map((label) => `${label} 8 S1 on 40 on FH`).join("\n");
const splitRows = (text) => splitSheet(text).performers.flatMap((performer) => performer.rows);

function previewText(text, existingLabels = [], range = {}) {
  return buildPreview(splitRows(text), DEFAULT_SETTINGS, existingLabels, range);
}

test("skips a label that is already in the song", () => {
  expect(previewText(buildSheet("4"), [parseLabel("4")])).toMatchObject([
    { status: "skipped", message: "Set 4 is already in this song." },
  ]);
});

test("skips a label that appears earlier in the sheet", () => {
  expect(previewText(buildSheet("4", "04"))).toMatchObject([
    { status: "ready" },
    { status: "skipped", message: "Set 4 comes earlier in this sheet." },
  ]);
});

test("the range includes both ends", () => {
  const range = { from: parseLabel("2"), to: parseLabel("3") };
  const items = previewText(buildSheet("1", "2", "2a", "3", "3a"), [], range);
  expect(items.map((item) => formatLabel(item.entry))).toEqual(["2", "2a", "3"]);
});

test("the range does not hide a row with an invalid label", () => {
  const items = previewText(buildSheet("x"), [], { from: parseLabel("2") });
  expect(items).toMatchObject([{ status: "invalid" }]);
});

test("the summary counts each status", () => {
  expect(formatPreviewSummary(previewText(buildSheet("1", "2", "2", "x")))).toBe(
    "2 sets are ready. 1 is skipped. 1 needs a fix and is left out.",
  );
});

test.each([
  ["Set Side 1-Side 2 Front-Back", "no Counts column"],
  ["", "There is no header"],
])("the header %j is reported as %j", (header, expectedMessage) => {
  const rows = splitRows(`${header}\n${buildSheet("1")}`);
  expect(listCountsAssumptions(rows)).toEqual([expect.stringContaining(expectedMessage)]);
});

test("property: no text makes the parser throw", () => {
  const keywordArbitrary = fc.constantFrom(
    ...["4a ", "16 ", "50 ", "1/0 ", "Side 1: ", "Left ", "on ", "outside ", "behind ", "FH "],
    ...["Set Counts ", "Performer: ", "Label: ", "Printed: ", "\n", "\t", ",", "-"],
  );
  const tokenArbitrary = fc.oneof(
    { arbitrary: keywordArbitrary, weight: 9 },
    { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
  );
  fc.assert(
    fc.property(fc.array(tokenArbitrary, { size: "medium" }), (tokens) => {
      expect(() => previewText(tokens.join(""))).not.toThrow();
    }),
    { numRuns: 2000 },
  );
});
