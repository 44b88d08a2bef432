import * as fc from "fast-check";

import {
  FB_DIRECTIONS,
  HASH_TYPES,
  LR_DIRECTIONS,
  REFERENCES,
  SIDES,
  YARD_LINES,
} from "@/drill/field";
import { formatLabel, sortByLabel } from "@/drill/label";
import { setEntrySchema } from "@/drill/set";

export function createStepsArbitrary(maxSteps) {
  return fc.integer({ min: 1, max: maxSteps * 4 }).map((quarterCount) => quarterCount / 4);
}

export const hashTypeArbitrary = fc.constantFrom(...HASH_TYPES);

export const setArbitrary = fc
  .record({
    number: fc.integer({ min: 0, max: 999 }),
    suffix: fc.constantFrom("", "", "a", "b", "z"),
    counts: fc.integer({ min: 0, max: 256 }),
    side: fc.constantFrom(...SIDES),
    yardLine: fc.constantFrom(...YARD_LINES),
    lrSteps: createStepsArbitrary(7.75),
    lrDir: fc.constantFrom(...LR_DIRECTIONS),
    fbRef: fc.constantFrom(...REFERENCES),
    fbSteps: createStepsArbitrary(28),
    fbDir: fc.constantFrom(...FB_DIRECTIONS),
    note: fc.string({ unit: "binary", maxLength: 120 }),
  })
  .map((set) => ({
    ...set,
    lrSteps: set.lrDir === "on" ? 0 : set.lrSteps,
    fbSteps: set.fbDir === "on" ? 0 : set.fbSteps,
  }))
  .filter((set) => setEntrySchema.safeParse(set).success);

export const setListArbitrary = fc
  .uniqueArray(setArbitrary, { selector: formatLabel })
  .map(sortByLabel);
