import {
  OFF_FIELD_MESSAGE,
  validateFrontToBack,
  validateSideToSide,
  type Coordinate,
} from "./coordinate";
import { STEPS_PER_LINE } from "./field";
import { formatCoordinateParts } from "./format";
import type { FieldNames } from "./settings";

/** Converts `2 outside the 50` to `6 inside the 45`. Returns null if not between those lines. */
export function convertTo45YardLine(coordinate: Coordinate): Coordinate | null {
  if (coordinate.yardLine !== 50) return null;
  const lrSteps = STEPS_PER_LINE - coordinate.lrSteps;
  const lrDir = lrSteps === 0 ? "on" : "inside";
  const converted: Coordinate = { ...coordinate, yardLine: 45, lrSteps, lrDir };
  return validateSideToSide(converted) ? null : converted;
}

/**
 * Clamps an off-field `coordinate` to the boundary, with a note that records the original.
 * Returns null if `coordinate` is on the field.
 */
export function clampToField(
  coordinate: Coordinate,
  names: FieldNames,
): { coordinate: Coordinate; note: string } | null {
  const isPastGoalLine = validateSideToSide(coordinate) === OFF_FIELD_MESSAGE;
  const isPastSideline = validateFrontToBack(coordinate) === OFF_FIELD_MESSAGE;
  if (!isPastGoalLine && !isPastSideline) return null;

  const { sideToSide, frontToBack } = formatCoordinateParts(coordinate, names, "long");
  const offFieldParts: string[] = [];
  let clamped = coordinate;
  if (isPastGoalLine) {
    clamped = { ...clamped, lrSteps: 0, lrDir: "on" };
    offFieldParts.push(sideToSide);
  }
  if (isPastSideline) {
    clamped = { ...clamped, fbSteps: 0, fbDir: "on" };
    offFieldParts.push(frontToBack);
  }
  return { coordinate: clamped, note: `Off the field: ${offFieldParts.join(", ")}` };
}
