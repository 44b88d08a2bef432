import { parseNumber, roundToQuarter } from "../numbers";

test.each([
  ["2.25", 2.25],
  ["2,25", 2.25],
  ["2 1/4", 2.25],
  ["2-1/4", 2.25],
  ["2¼", 2.25],
  [".5", 0.5],
  ["¾", 0.75],
  [" 4. ", 4],
])("parseNumber parses %j as %d", (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(["", "-2", "two", "1e3", "0x10", "2.2.5", "21/4", "1/0", "0/0"])(
  "parseNumber rejects %j",
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

test.each([
  [2.3, 2.25],
  [2.125, 2.25],
  [2.1, 2],
])("roundToQuarter rounds %d to %d", (steps, expected) => {
  expect(roundToQuarter(steps)).toBe(expected);
});
