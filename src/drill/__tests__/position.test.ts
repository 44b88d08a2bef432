import * as fc from "fast-check";

import { createStepsArbitrary, hashTypeArbitrary, setArbitrary } from "@test/arbitraries";
import { buildCoordinate, buildSet } from "@test/builders";

import { isHash, isOnField } from "../field";
import { formatLabel } from "../label";
import { findHoldingSets, getDistance, getFrontToBack, getPoint, getSideToSide } from "../position";
import { setEntrySchema } from "../set";

const pointArbitrary = fc.record({ x: createStepsArbitrary(160), y: createStepsArbitrary(84) });

function getCoordinate(point, hashType) {
  return { ...getSideToSide(point.x), ...getFrontToBack(point.y, hashType) };
}

test.each([
  ["S1 on 50 · on FH", "highSchool", 80, 28],
  ["S1 on 50 · on FH", "college", 80, 32],
  ["S1 4 out 35 · 2 bhd BH", "highSchool", 52, 58],
  ["S2 4 out 35 · 2 bhd BH", "college", 108, 54],
  ["S2 2.25 in 40 · 4.5 frt BSL", "college", 93.75, 79.5],
  ["S1 on 0 · on FSL", "highSchool", 0, 0],
])("%s with %s hashes is at (%d, %d)", (shortForm, hashType, x, y) => {
  expect(getPoint(buildCoordinate(shortForm), hashType)).toEqual({ x, y });
});

test("findHoldingSets stops at the first set that moves", () => {
  const sets = [buildSet("1"), buildSet("2"), buildSet("3", 8, "S1 on 30 · on FH"), buildSet("4")];
  expect(findHoldingSets(sets[0], sets, "college").map(formatLabel)).toEqual(["2"]);
});

test("property: every valid set is on the field", () => {
  fc.assert(
    fc.property(setArbitrary, hashTypeArbitrary, (set, hashType) => {
      expect(isOnField(getPoint(set, hashType))).toBe(true);
    }),
  );
});

test("property: changing the hash type moves only hash-relative sets, by 4 steps", () => {
  fc.assert(
    fc.property(setArbitrary, (set) => {
      const distance = getDistance(getPoint(set, "highSchool"), getPoint(set, "college"));
      expect(distance).toBe(isHash(set.fbRef) ? 4 : 0);
    }),
  );
});

test("property: every quarter-step point has a valid coordinate", () => {
  fc.assert(
    fc.property(pointArbitrary, hashTypeArbitrary, (point, hashType) => {
      const set = { ...buildSet("1"), ...getCoordinate(point, hashType) };
      expect(setEntrySchema.safeParse(set).error).toBeUndefined();
    }),
  );
});

test("property: a point round-trips through its coordinate", () => {
  fc.assert(
    fc.property(pointArbitrary, hashTypeArbitrary, (point, hashType) => {
      expect(getPoint(getCoordinate(point, hashType), hashType)).toEqual(point);
    }),
  );
});
