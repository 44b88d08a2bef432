import {
  STEPS_PER_LINE,
  YARDS_PER_LINE,
  YARD_LINE_POSITIONS,
  getReferenceY,
  type HashType,
  type Reference,
} from "@/drill/field";
import { clamp } from "@/drill/numbers";
import { getFieldPartName, type FieldNames } from "@/drill/settings";

import { projectPoint, type Camera } from "./camera";
import { createCenteredRect } from "./geometry";
import type { LabelLayout } from "./label-layout";
import type { TextShape } from "./shapes";
import { estimateTextSize, fitFontSize } from "./text-metrics";

interface LabelContext {
  readonly camera: Camera;
  readonly layout: LabelLayout;
  readonly fontSize: number;
}

/** Depths of the two rows of yard numbers. */
export const NUMBER_ROW_STEPS = [13, 71];

const EDGE_PADDING = 8;
/** Under half the distance between the hashes, so that a name is always nearest to its own line. */
const MAX_NAME_OFFSET_STEPS = 8;
const YARD_INTERVALS = [5, 10, 20];

/** `minSpacing` is chosen to number every tenth yard, and every fifth from 7 points per step. */
export function getYardNumberStyle(scale: number) {
  return { fontSize: clamp(6 + scale * 2, 11, 20), minSpacing: clamp(scale * 12, 18, 56) };
}

/** Builds a row of numbers at `y`, at the smallest yard interval that keeps `minSpacing` points. */
export function buildYardNumbers(
  scale: number,
  y: number,
  { fontSize, minSpacing } = getYardNumberStyle(scale),
): TextShape[] {
  const pointsPerYard = (scale * STEPS_PER_LINE) / YARDS_PER_LINE;
  const interval = YARD_INTERVALS.find((yards) => yards * pointsPerYard >= minSpacing) ?? 40;
  return YARD_LINE_POSITIONS.filter(
    ({ yardLine }) => yardLine > 0 && (50 - yardLine) % interval === 0,
  ).map(({ x, yardLine }) => {
    const text = String(yardLine);
    const bounds = createCenteredRect({ x: x * scale, y }, estimateTextSize(text, fontSize));
    return { kind: "text", role: "yardNumber", text, fontSize, bounds };
  });
}

export function buildYardNumberRows(scale: number): TextShape[] {
  return NUMBER_ROW_STEPS.flatMap((steps) => buildYardNumbers(scale, steps * scale));
}

export function projectLineY(reference: Reference, hashType: HashType, camera: Camera): number {
  return projectPoint({ x: 0, y: getReferenceY(reference, hashType) }, camera).y;
}

/** Positions `text` against one of `edges`, at the `candidateYs` value with the least overlap. */
function buildEdgeText(
  role: TextShape["role"],
  text: string,
  edges: readonly ("start" | "end")[],
  candidateYs: readonly number[],
  { camera, layout, fontSize: maxFontSize }: LabelContext,
): TextShape {
  const fontSize = fitFontSize(text, maxFontSize, camera.width / 2 - EDGE_PADDING * 1.5);
  const { width, height } = estimateTextSize(text, fontSize);
  const edgeX = {
    start: camera.x + EDGE_PADDING,
    end: camera.x + camera.width - EDGE_PADDING - width,
  };
  const candidates = edges.flatMap((edge) =>
    candidateYs.map((y) => ({ x: edgeX[edge], y: y - height / 2, width, height })),
  );
  const bounds = layout.allocateRect(candidates);
  const anchor = bounds.x === edgeX.start ? "start" : "end";
  return { kind: "text", role, text, fontSize, bounds, anchor };
}

/** Builds `‹ Side 1` and `Side 2 ›`, which swap edges when the camera is flipped. */
export function buildSideNames(
  names: FieldNames,
  candidateYs: readonly number[],
  context: LabelContext,
): TextShape[] {
  const { isFlipped } = context.camera;
  const leftText = `‹ ${getFieldPartName(isFlipped ? "S2" : "S1", names)}`;
  const rightText = `${getFieldPartName(isFlipped ? "S1" : "S2", names)} ›`;
  return [
    buildEdgeText("sideName", leftText, ["start"], candidateYs, context),
    buildEdgeText("sideName", rightText, ["end"], candidateYs, context),
  ];
}

/** Positions `name` as near `lineY` as possible without overlap, at either edge of the viewport. */
export function buildLineName(name: string, lineY: number, context: LabelContext): TextShape {
  const minOffset = context.fontSize / 2 + 3;
  const maxOffset = clamp(MAX_NAME_OFFSET_STEPS * context.camera.scale, minOffset, minOffset * 3.5);
  const candidateYs = [lineY - minOffset, lineY + minOffset, lineY - maxOffset, lineY + maxOffset];
  return buildEdgeText("lineName", name, ["start", "end"], candidateYs, context);
}
