import * as fc from "fast-check";

import { hashTypeArbitrary, setArbitrary } from "@test/arbitraries";

import { formatShortCoordinate } from "../format";
import {
  createMove,
  formatCrossings,
  formatStepSize,
  getHalfwayCoordinate,
  isBigMove,
} from "../move";
import { getPoint } from "../position";
import { DEFAULT_SETTINGS } from "../settings";

function buildMove([fromX, fromY], [toX, toY], counts = 16) {
  return { from: { x: fromX, y: fromY }, to: { x: toX, y: toY }, counts, hashType: "highSchool" };
}

test.each([
  ["on a yard line", [64, 28], [48, 28], "S1 on 35 · on FH"],
  ["between two lines uses the one nearer the 50", [24, 28], [32, 28], "S1 4 out 20 · on FH"],
  ["beside the 50 uses the 45", [80, 28], [82, 28], "S2 7 in 45 · on FH"],
  ["on the 50 has no side", [70, 28], [90, 28], "on 50 · on FH"],
  ["between a sideline and a hash uses the hash", [8, 84], [8, 56], "S1 on 5 · 14 bhd BH"],
  ["between the hashes uses the front hash", [8, 30], [8, 54], "S1 on 5 · 14 bhd FH"],
  ["at an eighth of a step rounds up", [8, 28], [7.75, 27.75], "S1 0.25 out 5 · 0.25 frt FH"],
])("a halfway point %s", (_description, from, to, expected) => {
  const coordinate = getHalfwayCoordinate(buildMove(from, to));
  expect(formatShortCoordinate(coordinate, DEFAULT_SETTINGS)).toBe(expected);
});

test.each([
  [[16, 0], 16, "8 to 5"],
  [[9, 12], 12, "6.5 to 5"],
  [[0, 0], 16, "Hold"],
  [[2, 0], 16, "64 to 5"],
  [[1.75, 0], 16, "Tiny"],
  [[8, 0], 0, null],
])("the step size to %j in %d counts is %j", (to, counts, expected) => {
  expect(formatStepSize(buildMove([0, 0], to, counts))).toBe(expected);
});

test.each([
  [16, 8, false],
  [18, 8, true],
  [18, 0, false],
  [0, 8, false],
])("isBigMove for %d steps in %d counts is %j", (steps, counts, expected) => {
  expect(isBigMove(buildMove([0, 0], [steps, 0], counts))).toBe(expected);
});

test.each([
  ["exclude the lines at both ends", 16, 32, 16, "15 on 8"],
  ["follow the direction of travel", 92, 76, 16, "45 on 4, 50 on 12"],
  ["start at count 1", 15.75, 23.75, 8, "10 on 1"],
  ["are empty for 0 counts", 16, 32, 0, ""],
])("crossings %s", (_description, fromX, toX, counts, expected) => {
  expect(formatCrossings(buildMove([fromX, 0], [toX, 0], counts))).toBe(expected);
});

test("property: the halfway coordinate is within an eighth of a step of the midpoint", () => {
  fc.assert(
    fc.property(setArbitrary, setArbitrary, hashTypeArbitrary, (origin, destination, hashType) => {
      const move = createMove(origin, destination, hashType);
      const point = getPoint(getHalfwayCoordinate(move), hashType);
      expect(Math.abs(point.x - (move.from.x + move.to.x) / 2)).toBeLessThanOrEqual(0.125);
      expect(Math.abs(point.y - (move.from.y + move.to.y) / 2)).toBeLessThanOrEqual(0.125);
    }),
  );
});
