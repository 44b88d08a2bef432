import * as fc from "fast-check";

import { setArbitrary } from "@test/arbitraries";
import { buildSet } from "@test/builders";

import { formatLongCoordinate, formatSetLine } from "../../format";
import { formatLabel } from "../../label";
import { DEFAULT_SETTINGS } from "../../settings";
import { parseRow } from "../parse-row";
import { splitSheet } from "../split-sheet";

const HEADER = "Set Title Measure Counts Side 1-Side 2 Front-Back";
const COORDINATE = "Side 1: On 40 yd ln On Front Hash (HS)";

function parseLine(line, header = HEADER) {
  const [row] = splitSheet(`${header}\n${line}`).performers[0].rows;
  return parseRow(row, DEFAULT_SETTINGS);
}

test.each([
  ["4 A 7-9 12", "4", 12],
  ["4A 7-9 12", "4a", 12],
  ["1 Opening 0", "1", 0],
  ["2 168 bpm 2 - 5 16", "2", 16],
  ["9 70-End 24", "9", 24],
  ["9a sub 8 4", "9a", 4],
  ["Set 3: 16 counts,", "3", 16],
  ["5 Slide Left 8", "5", 8],
])("%j parses as set %s with %d counts", (leadingCells, label, counts) => {
  expect(parseLine(`${leadingCells} ${COORDINATE}`).entry).toEqual(buildSet(label, counts));
});

test.each([
  ["Side A 2 1/4 inside the 35 .5 behind Home hash", "S1 2.25 in 35 · 0.5 bhd FH"],
  ["Side B: 2¼ steps outside 35 yard line on Visitor sideline", "S2 2.25 out 35 · on BSL"],
  ["Left: On Goal Line 4.0 steps behind Front side line", "S1 on 0 · 4 bhd FSL"],
  ["RIGHT: 1,5 STEPS INSIDE 5 YD LN 3 STEPS IN FRONT OF BACK HASH", "S2 1.5 in 5 · 3 frt BH"],
  ["On 50 yd ln 12 steps behind Back Hash (NCAA)", "S1 on 50 · 12 bhd BH"],
  ["s2 4 out 35 2 1/2 bhd fh", "S2 4 out 35 · 2.5 bhd FH"],
])("%j parses as %s", (text, expected) => {
  expect(parseLine(`1 8 ${text}`)).toEqual({ entry: buildSet("1", 8, expected), warnings: [] });
});

test.each([
  ["Set Measure Side 1-Side 2 Front-Back", `4 7 ${COORDINATE}`, 0],
  ["Set Counts Measure Side 1-Side 2 Front-Back", `4 12 7 ${COORDINATE}`, 12],
  ["SetMeasureCountsside 1-side 2Front-Back", `4 7 12 ${COORDINATE}`, 12],
  ["Set,Side to side,Front to back,Counts", `4,${COORDINATE},12`, 12],
  ["Set,Measure,Counts,Side,Front", `4,7,,${COORDINATE}`, 0],
  ["", `4 7 12 ${COORDINATE}`, 12],
])("the header %j selects the counts column", (header, line, expectedCounts) => {
  expect(parseLine(line, header).entry.counts).toBe(expectedCounts);
});

test.each([
  ["S1 2 out 50 on FH", "S1 6 in 45 · on FH", "Same spot as 2 outside the 50"],
  ["S1 2.3 out 35 on FH", "S1 2.25 out 35 · on FH", "2.3 steps rounded to 2.25"],
])("%j is corrected with a warning", (text, expectedCoordinate, expectedWarning) => {
  expect(parseLine(`1 8 ${text}`)).toEqual({
    entry: buildSet("1", 8, expectedCoordinate),
    warnings: [expectedWarning],
  });
});

test("an off-field coordinate is clamped, and recorded in the note", () => {
  const note = "Off the field: 3 in front of Front sideline";
  expect(parseLine("1 8 S1 on 30 3 frt FSL")).toEqual({
    entry: buildSet("1", 8, "S1 on 30 · on FSL", note),
    warnings: [note],
  });
});

test.each(["4 7 n/a", "4 Part 2 7-9"])("%j has no counts, and gets a warning", (leadingCells) => {
  expect(parseLine(`${leadingCells} ${COORDINATE}`)).toEqual({
    entry: buildSet("4", 0),
    warnings: ["No counts given, so 0 is used"],
  });
});

test("text after the coordinate becomes the note", () => {
  expect(parseLine(`1 8 ${COORDINATE}, Horns up`).entry.note).toBe("Horns up");
});

test.each([
  ["1 8 Side 2: On 37 yd ln On Front Hash", "There is no 37 yard line"],
  ["1 8 2 inside 35 On Front Hash", "It needs its side"],
  ["1 8 Side 1: 2 inside 35", "It needs a front to back position"],
  ["2 Hold", "It needs a front to back position"],
  ["1 8 Side 1: 4 behind Front Hash", "It needs a side to side position"],
  ["1 8 Side 1: inside 35 On Front Hash", "A direction has no steps"],
  ["1 8 Side 1: -2 inside 35 On Front Hash", "“-2” is not a number of steps."],
  ["1 8 Side 1: 2 inside 50 On Front Hash", "Spots beside the 50"],
  [`1 300 ${COORDINATE}`, "Counts are a whole number"],
  [`1 9 8+8 ${COORDINATE}`, "“8+8” is not a number of counts."],
  [`4.5 8 ${COORDINATE}`, "“4.5” is not a set."],
  [`1 8 ${COORDINATE} 2 8 ${COORDINATE}`, "more than one set"],
  ["1 8 Side 1: On 40 yd ln On Front Hash (NFL)", "It uses NFL hashes"],
])("%j is rejected with %j", (line, expectedMessage) => {
  expect(parseLine(line).errorMessage).toContain(expectedMessage);
});

test("a 2 MB line is rejected as too long", () => {
  expect(parseLine("1 ".repeat(1_000_000)).errorMessage).toContain("too long for one set");
});

test("property: the short form of any set parses back to that set", () => {
  fc.assert(
    fc.property(setArbitrary, (set) => {
      expect(parseLine(formatSetLine(set, DEFAULT_SETTINGS)).entry).toEqual({ ...set, note: "" });
    }),
  );
});

test("property: the long form of any set parses back with any cell delimiter", () => {
  fc.assert(
    fc.property(
      setArbitrary,
      fc.constantFrom(" ", "\t", ",", ", ", " ,", ";"),
      (set, delimiter) => {
        const cells = [
          formatLabel(set),
          set.counts,
          ...formatLongCoordinate(set, DEFAULT_SETTINGS),
        ];
        expect(parseLine(cells.join(delimiter)).entry).toEqual({ ...set, note: "" });
      },
    ),
  );
});
