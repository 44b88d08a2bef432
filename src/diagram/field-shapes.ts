import {
  FIELD_DEPTH_STEPS,
  FIELD_WIDTH_STEPS,
  STEPS_PER_LINE,
  getReferenceY,
  type HashType,
} from "@/drill/field";

import { formatRectPath, type PathShape, type ShapeRole } from "./shapes";

// Path data is built once, in steps. The field has 180° rotational symmetry, so it is not flipped.

const MIN_SCALE_FOR_STEP_GRID = 3.9;
const HASH_MARK_STEPS = 2.4;

/** Returns the multiples of `interval` strictly between 0 and `end`. */
function listMultiples(interval: number, end: number): number[] {
  const length = Math.ceil(end / interval) - 1;
  return Array.from({ length }, (_, index) => (index + 1) * interval);
}

function formatVerticalLines(interval: number): string {
  const xValues = listMultiples(interval, FIELD_WIDTH_STEPS);
  return xValues.map((x) => `M${x} 0v${FIELD_DEPTH_STEPS}`).join("");
}

function formatHorizontalLines(interval: number): string {
  const yValues = listMultiples(interval, FIELD_DEPTH_STEPS);
  return yValues.map((y) => `M0 ${y}h${FIELD_WIDTH_STEPS}`).join("");
}

function formatHashMarks(hashType: HashType, markSteps = HASH_MARK_STEPS): string {
  const yValues = [getReferenceY("frontHash", hashType), getReferenceY("backHash", hashType)];
  return listMultiples(STEPS_PER_LINE, FIELD_WIDTH_STEPS)
    .flatMap((x) => yValues.map((y) => `M${x - markSteps / 2} ${y}h${markSteps}`))
    .join("");
}

const OUTLINE = formatRectPath({ x: 0, y: 0, width: FIELD_WIDTH_STEPS, height: FIELD_DEPTH_STEPS });
const STEP_GRID = formatVerticalLines(1) + formatHorizontalLines(1);
const FOUR_STEP_GRID = formatVerticalLines(4) + formatHorizontalLines(4);
const FIVE_YARD_LINES = formatVerticalLines(STEPS_PER_LINE);
const TEN_YARD_LINES = formatVerticalLines(STEPS_PER_LINE * 2);
const HASH_MARKS: Readonly<Record<HashType, string>> = {
  highSchool: formatHashMarks("highSchool"),
  college: formatHashMarks("college"),
};

function createPath(role: ShapeRole, d: string, scale: number): PathShape {
  return { kind: "path", role, d, scale };
}

export function buildFieldShapes(scale: number, hashType: HashType): PathShape[] {
  return [
    createPath("fieldFill", OUTLINE, scale),
    ...(scale >= MIN_SCALE_FOR_STEP_GRID ? [createPath("stepGrid", STEP_GRID, scale)] : []),
    createPath("fourStepGrid", FOUR_STEP_GRID, scale),
    createPath("yardLine", FIVE_YARD_LINES, scale),
    createPath("hash", HASH_MARKS[hashType], scale),
    { ...createPath("boundary", OUTLINE, scale), testID: "field-boundary" },
  ];
}

export function buildThumbnailFieldShapes(scale: number): PathShape[] {
  return [createPath("thumbnailLine", TEN_YARD_LINES + OUTLINE, scale)];
}

/** Builds a simplified field that highlights the hashes of `hashType`. */
export function buildHashPreviewShapes(scale: number, hashType: HashType): PathShape[] {
  return [
    createPath("fieldFill", OUTLINE, scale),
    ...buildThumbnailFieldShapes(scale),
    createPath("highlightedHash", formatHashMarks(hashType, HASH_MARK_STEPS * 2), scale),
    createPath("thumbnailBoundary", OUTLINE, scale),
  ];
}
