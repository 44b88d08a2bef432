import { buildSet } from "@test/builders";

import { setEntrySchema } from "../set";

const getErrorMessage = (set) => setEntrySchema.safeParse(set).error?.issues[0].message;

test.each(["S1 7.75 in 45 · 28 frt FH", "S2 4 in 0 · 28 bhd BH", "S2 on 50 · on BSL"])(
  "accepts the boundary coordinate %s",
  (shortForm) => {
    expect(getErrorMessage(buildSet("1", 8, shortForm))).toBeUndefined();
  },
);

test.each([
  ["S1 2 out 0 · on FH", "Position is off the field."],
  ["S1 on 20 · 1 frt FSL", "Position is off the field."],
  ["S1 on 20 · 1 bhd BSL", "Position is off the field."],
  ["S1 2 out 50 · on FH", "Spots beside the 50 are counted from the 45."],
  ["S1 4.25 in 40 · on FH", "Use 0 to 4 steps, in quarter steps."],
  ["S1 5 out 45 · on FH", "Use 0 to 4 steps, in quarter steps."],
  ["S1 8 in 45 · on FH", "Use 0 to 7.75 steps, in quarter steps."],
  ["S1 2.3 in 40 · on FH", "Use 0 to 4 steps, in quarter steps."],
  ["S1 -1 in 40 · on FH", "Use 0 to 4 steps, in quarter steps."],
  ["S1 on 40 · 28.25 bhd FH", "Use 0 to 28 steps, in quarter steps."],
  ["S1 2 on 40 · on FH", "A spot on a line has no steps."],
])("rejects %s with %j", (shortForm, expectedMessage) => {
  expect(getErrorMessage(buildSet("1", 8, shortForm))).toBe(expectedMessage);
});

test.each([-1, 257, 1.5, null])("rejects counts of %j", (counts) => {
  expect(getErrorMessage(buildSet("1", counts))).toBe("Counts are a whole number from 0 to 256.");
});

test("rejects a 121-character note", () => {
  const set = { ...buildSet("1"), note: "x".repeat(121) };
  expect(getErrorMessage(set)).toBe("A note has up to 120 characters.");
});

test("counts an emoji in a note as one character", () => {
  expect(getErrorMessage({ ...buildSet("1"), note: "🎺".repeat(120) })).toBeUndefined();
});
