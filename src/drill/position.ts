import type { Coordinate, FrontToBack, SideToSide } from "./coordinate";
import {
  FIELD_CENTER,
  FIELD_WIDTH_STEPS,
  STEPS_PER_LINE,
  YARDS_PER_LINE,
  getReferenceY,
  type HashType,
  type Point,
  type Reference,
} from "./field";
import { roundToQuarter } from "./numbers";

const DIRECTION_SIGNS = { on: 0, inside: 1, outside: -1, behind: 1, infront: -1 } as const;
const REFERENCES_BY_PRIORITY: readonly Reference[] = [
  "frontHash",
  "backHash",
  "frontSideline",
  "backSideline",
];

export function getPoint(coordinate: Coordinate, hashType: HashType): Point {
  const { side, yardLine, lrSteps, lrDir, fbRef, fbSteps, fbDir } = coordinate;
  const stepsFromGoal =
    (yardLine / YARDS_PER_LINE) * STEPS_PER_LINE + DIRECTION_SIGNS[lrDir] * lrSteps;
  return {
    x: side === "S1" ? stepsFromGoal : FIELD_WIDTH_STEPS - stepsFromGoal,
    y: getReferenceY(fbRef, hashType) + DIRECTION_SIGNS[fbDir] * fbSteps,
  };
}

export function getDistance(a: Point, b: Point): number {
  return Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);
}

/** Linear interpolation: `fraction` 0 returns `from`, and 1 returns `to`. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function isSamePosition(a: Coordinate, b: Coordinate, hashType: HashType): boolean {
  return getDistance(getPoint(a, hashType), getPoint(b, hashType)) === 0;
}

/** Measures `x` from the nearest yard line, using the 50 only when on it. Ties go toward the 50. */
export function getSideToSide(x: number): SideToSide {
  const side = x <= FIELD_CENTER.x ? "S1" : "S2";
  const stepsFromGoal = Math.min(x, FIELD_WIDTH_STEPS - x);
  const lineIndex = Math.min(Math.round(stepsFromGoal / STEPS_PER_LINE), 45 / YARDS_PER_LINE);
  const yardLine = lineIndex * YARDS_PER_LINE;
  const offset = stepsFromGoal - lineIndex * STEPS_PER_LINE;
  const lrSteps = roundToQuarter(Math.abs(offset));

  if (lrSteps === STEPS_PER_LINE) return { side, yardLine: 50, lrSteps: 0, lrDir: "on" };
  if (lrSteps === 0) return { side, yardLine, lrSteps, lrDir: "on" };
  return { side, yardLine, lrSteps, lrDir: offset > 0 ? "inside" : "outside" };
}

/** Measures `y` from the nearest reference. Ties follow `REFERENCES_BY_PRIORITY`. */
export function getFrontToBack(y: number, hashType: HashType): FrontToBack {
  const getOffset = (reference: Reference) => y - getReferenceY(reference, hashType);
  const fbRef = REFERENCES_BY_PRIORITY.reduce((nearest, candidate) =>
    Math.abs(getOffset(candidate)) < Math.abs(getOffset(nearest)) ? candidate : nearest,
  );
  const offset = getOffset(fbRef);
  const fbSteps = roundToQuarter(Math.abs(offset));

  if (fbSteps === 0) return { fbRef, fbSteps, fbDir: "on" };
  return { fbRef, fbSteps, fbDir: offset > 0 ? "behind" : "infront" };
}

/** Returns the consecutive sets after `set` in `sortedSets` that have the same position. */
export function findHoldingSets<T extends Coordinate>(
  set: T,
  sortedSets: readonly T[],
  hashType: HashType,
): T[] {
  const laterSets = sortedSets.slice(sortedSets.indexOf(set) + 1);
  const endIndex = laterSets.findIndex((other) => !isSamePosition(set, other, hashType));
  return endIndex < 0 ? laterSets : laterSets.slice(0, endIndex);
}
