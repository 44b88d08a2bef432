import { parseLabel } from "@/drill/label";
import { buildSet } from "@test/builders";

import { getToggledLabel } from "../subset";

test.each([
  [["4"], "5", "4a"],
  [["4"], "4a", "5"],
  [["4", "4a"], "5", "4b"],
  [["4", "9"], "7", "4a"],
])("with sets %j, %s toggles to %s", (labels, labelText, expected) => {
  const sets = labels.map((label) => buildSet(label));
  expect(getToggledLabel(labelText, sets, null)).toEqual(parseLabel(expected));
});

test("a generated label toggles relative to the last saved set", () => {
  const sets = [buildSet("4"), buildSet("5")];
  expect(getToggledLabel("6", sets, sets[0])).toEqual(parseLabel("4a"));
});

test("the first set has no subset label", () => {
  expect(getToggledLabel("1", [], null)).toBeNull();
});
