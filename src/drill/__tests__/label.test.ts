import * as fc from "fast-check";

import { setArbitrary, setListArbitrary } from "@test/arbitraries";

import {
  compareLabels,
  findDuplicateLabel,
  findNextNumberLabel,
  findNextSubsetLabel,
  formatLabel,
  parseLabel,
  sortByLabel,
} from "../label";

const parseLabels = (text) => text.split(" ").map(parseLabel);

test.each([
  ["4", { number: 4, suffix: "" }],
  ["4A", { number: 4, suffix: "a" }],
  [" 04 ", { number: 4, suffix: "" }],
  ["0", { number: 0, suffix: "" }],
  ["999z", { number: 999, suffix: "z" }],
])("parseLabel accepts %j", (text, expected) => {
  expect(parseLabel(text)).toEqual(expected);
});

test.each(["", "a", "1000", "4ab", "-4", "4.5", "4é"])("parseLabel rejects %j", (text) => {
  expect(parseLabel(text)).toBeNull();
});

test.each([
  ["5 4b 4 4a", "4 4a 4b 5"],
  ["10 2 9A 9", "2 9 9a 10"],
])("%s sorts as %s", (input, expected) => {
  expect(sortByLabel(parseLabels(input)).map(formatLabel).join(" ")).toBe(expected);
});

test("04 is a duplicate of 4", () => {
  expect(findDuplicateLabel(parseLabels("4 5 04"))).toEqual(parseLabel("4"));
});

test("4a is not a duplicate of 4", () => {
  expect(findDuplicateLabel(parseLabels("4 4a"))).toBeNull();
});

test("findNextNumberLabel skips used numbers", () => {
  expect(findNextNumberLabel(parseLabel("4a"), parseLabels("5 6 7a"))).toEqual(parseLabel("7"));
});

test("findNextNumberLabel returns null after 999", () => {
  expect(findNextNumberLabel(parseLabel("999"), [])).toBeNull();
});

test("findNextSubsetLabel skips used suffixes", () => {
  expect(findNextSubsetLabel(parseLabel("4"), parseLabels("4a 5b"))).toEqual(parseLabel("4b"));
});

test("findNextSubsetLabel returns null after z", () => {
  expect(findNextSubsetLabel(parseLabel("4z"), [])).toBeNull();
});

test.each([findNextNumberLabel, findNextSubsetLabel])(
  "property: %p returns an unused label that sorts later",
  (findNextLabel) => {
    fc.assert(
      fc.property(setArbitrary, setListArbitrary, (set, sets) => {
        const nextLabel = findNextLabel(set, sets);
        fc.pre(nextLabel !== null);
        expect(compareLabels(nextLabel, set)).toBeGreaterThan(0);
        expect(findDuplicateLabel([...sets, nextLabel])).toBeNull();
      }),
    );
  },
);
