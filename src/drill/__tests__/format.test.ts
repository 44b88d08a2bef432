import { buildCoordinate, buildSet } from "@test/builders";

import { formatLongCoordinate, formatOffsetFrom50, formatSetLine } from "../format";
import { DEFAULT_SETTINGS } from "../settings";

test("the short form abbreviates default names", () => {
  const set = buildSet("4a", 8, "S1 4 out 35 · 2 bhd FH");
  expect(formatSetLine(set, DEFAULT_SETTINGS)).toBe("4a · 8 cts · S1 4 out 35 · 2 bhd FH");
});

test("the short form shows a custom name in full", () => {
  const settings = { ...DEFAULT_SETTINGS, side1Name: "Home" };
  expect(formatSetLine(buildSet("1"), settings)).toBe("1 · 8 cts · Home on 40 · on FH");
});

test("one count is singular", () => {
  expect(formatSetLine(buildSet("1", 1), DEFAULT_SETTINGS)).toContain("· 1 ct ·");
});

test.each([
  ["S1 4 out 35 · 2 bhd FH", ["Side 1 · 4 outside the 35", "2 behind Front hash"]],
  ["S2 on 0 · on BSL", ["Side 2 · on the goal line", "On Back sideline"]],
  ["S2 0.5 in 5 · 1 frt BH", ["Side 2 · 0.5 inside the 5", "1 in front of Back hash"]],
])("the long form of %s is %j", (shortForm, expected) => {
  expect(formatLongCoordinate(buildCoordinate(shortForm), DEFAULT_SETTINGS)).toEqual(expected);
});

test.each([
  ["S1 6 in 45 · on FH", "2 off the 50"],
  ["S1 4 in 45 · on FH", null],
])("formatOffsetFrom50 of %s is %j", (shortForm, expected) => {
  expect(formatOffsetFrom50(buildCoordinate(shortForm))).toBe(expected);
});
