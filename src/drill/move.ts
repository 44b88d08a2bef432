import type { Coordinate, DisplayCoordinate } from "./coordinate";
import { STEPS_PER_LINE, YARD_LINE_POSITIONS, type HashType, type Point } from "./field";
import { roundToQuarter } from "./numbers";
import { getDistance, getFrontToBack, getPoint, getSideToSide, interpolatePoint } from "./position";

// A step size is steps per five yards, so a larger value means shorter steps.
const TINY_STEP_SIZE = 64;
const BIG_STEP_SIZE = 4;

/** A straight path between two sets. `counts` comes from the destination set. */
export interface Move {
  readonly from: Point;
  readonly to: Point;
  readonly counts: number;
  readonly hashType: HashType;
}

export function createMove(
  origin: Coordinate,
  destination: Coordinate & { readonly counts: number },
  hashType: HashType,
): Move {
  return {
    from: getPoint(origin, hashType),
    to: getPoint(destination, hashType),
    counts: destination.counts,
    hashType,
  };
}

export function isHold({ from, to }: Move): boolean {
  return getDistance(from, to) === 0;
}

function getStepSize({ from, to, counts }: Move): number {
  return roundToQuarter((STEPS_PER_LINE * counts) / getDistance(from, to));
}

/** Returns `6.75 to 5`, `Hold` or `Tiny`, or null for a nonzero distance in 0 counts. */
export function formatStepSize(move: Move): string | null {
  if (isHold(move)) return "Hold";
  if (move.counts === 0) return null;
  const stepSize = getStepSize(move);
  return stepSize > TINY_STEP_SIZE ? "Tiny" : `${stepSize} to 5`;
}

/** True when the steps are long enough to suggest an input error. */
export function isBigMove(move: Move): boolean {
  return move.counts > 0 && getStepSize(move) < BIG_STEP_SIZE;
}

export function getHalfwayCoordinate({ from, to, hashType }: Move): DisplayCoordinate {
  const midpoint = interpolatePoint(from, to, 0.5);
  const sideToSide = getSideToSide(midpoint.x);
  const side = sideToSide.yardLine === 50 ? null : sideToSide.side;
  return { ...sideToSide, ...getFrontToBack(midpoint.y, hashType), side };
}

/** Lists each yard line strictly between `from` and `to` with its count: `35 on 3, 40 on 13`. */
export function formatCrossings({ from, to, counts }: Move): string {
  if (counts === 0) return "";
  const crossedLines = YARD_LINE_POSITIONS.filter(
    ({ x }) => x > Math.min(from.x, to.x) && x < Math.max(from.x, to.x),
  );
  if (to.x < from.x) crossedLines.reverse();

  return crossedLines
    .map(({ x, yardLine }) => {
      const exactCount = (counts * (x - from.x)) / (to.x - from.x);
      return `${yardLine} on ${Math.max(1, Math.round(exactCount))}`;
    })
    .join(", ");
}
