import type { FbDirection, LrDirection, Reference, Side } from "./field";
import { MAX_FB_STEPS, MAX_LR_STEPS, MAX_STEPS_INSIDE_45 } from "./limits";

export interface SideToSide {
  readonly side: Side;
  readonly yardLine: number;
  readonly lrSteps: number;
  readonly lrDir: LrDirection;
}

export interface FrontToBack {
  readonly fbRef: Reference;
  readonly fbSteps: number;
  readonly fbDir: FbDirection;
}

/** A position relative to the field's lines, as on a coordinate sheet. */
export type Coordinate = SideToSide & FrontToBack;

/** A coordinate to format. `side` is null for a computed point on the 50. */
export type DisplayCoordinate = Omit<Coordinate, "side"> & { readonly side: Side | null };

export const OFF_FIELD_MESSAGE = "Position is off the field.";
export const BESIDE_50_MESSAGE = "Spots beside the 50 are counted from the 45.";

export function formatInvalidStepsError(maxSteps: number): string {
  return `Use 0 to ${maxSteps} steps, in quarter steps.`;
}

interface StepsConstraints {
  readonly maxSteps: number;
  readonly isOnLine: boolean;
  readonly pointsOffField: boolean;
}

function validateSteps(steps: number, { maxSteps, isOnLine, pointsOffField }: StepsConstraints) {
  if (steps < 0 || !Number.isInteger(steps * 4)) return formatInvalidStepsError(maxSteps);
  if (steps > 0 && isOnLine) return "A spot on a line has no steps.";
  if (steps > 0 && pointsOffField) return OFF_FIELD_MESSAGE;
  return steps > maxSteps ? formatInvalidStepsError(maxSteps) : null;
}

/** Returns an error message, or null if the values are valid. */
export function validateSideToSide({ yardLine, lrSteps, lrDir }: SideToSide): string | null {
  if (yardLine === 50 && lrDir !== "on") return BESIDE_50_MESSAGE;
  return validateSteps(lrSteps, {
    maxSteps: yardLine === 45 && lrDir === "inside" ? MAX_STEPS_INSIDE_45 : MAX_LR_STEPS,
    isOnLine: lrDir === "on",
    pointsOffField: yardLine === 0 && lrDir === "outside",
  });
}

/**
 * Returns an error message, or null if the values are valid. It takes no hash type because
 * `MAX_FB_STEPS` from any hash is still on the field.
 */
export function validateFrontToBack({ fbRef, fbSteps, fbDir }: FrontToBack): string | null {
  return validateSteps(fbSteps, {
    maxSteps: MAX_FB_STEPS,
    isOnLine: fbDir === "on",
    pointsOffField:
      (fbRef === "frontSideline" && fbDir === "infront") ||
      (fbRef === "backSideline" && fbDir === "behind"),
  });
}

export function pickCoordinate(source: Coordinate): Coordinate {
  const { side, yardLine, lrSteps, lrDir, fbRef, fbSteps, fbDir } = source;
  return { side, yardLine, lrSteps, lrDir, fbRef, fbSteps, fbDir };
}
