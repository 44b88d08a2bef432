import { FIELD_DEPTH_STEPS, FIELD_WIDTH_STEPS } from "@/drill/field";
import { clamp } from "@/drill/numbers";
import { getFieldPartName, type FieldSettings } from "@/drill/settings";

import type { Camera } from "./camera";
import { buildDotShapes, buildMoveShapes, getDotRadius, layoutDots } from "./dots";
import {
  NUMBER_ROW_STEPS,
  buildLineName,
  buildSideNames,
  buildYardNumberRows,
  buildYardNumbers,
  getYardNumberStyle,
  projectLineY,
} from "./field-labels";
import { createCenteredRect, insetRect, type Rect } from "./geometry";
import type { LabelLayout } from "./label-layout";
import type { Markers } from "./markers";
import { buildSetLabels, createDotLayout } from "./set-labels";
import { formatRectPath, type Shape, type TextShape } from "./shapes";
import { FIELD_MARGINS } from "./stepper-camera";
import { estimateTextSize } from "./text-metrics";

const NAME_FONT_SIZE = 13;
const HASH_FONT_SIZE = 12;
const SET_FONT_SIZE = 14;
const MARGIN_HEIGHT = FIELD_MARGINS.top;
/** Horizontal offsets to try for a sideline name, as multiples of its width. */
const SIDELINE_NAME_OFFSETS = [0, -0.4, 0.4, -0.75, 0.75, -1.1, 1.1];

/** Builds the stepper's layers above the field lines. The current dot is animated separately. */
export function buildStepperScene(
  markers: Markers,
  camera: Camera,
  settings: FieldSettings,
  showHalfway: boolean,
) {
  const dots = layoutDots(markers, camera, getDotRadius(camera.scale));
  const layout = createDotLayout(dots, camera);

  const maskRects = getMarginMaskRects(camera);
  const edgeNames = [
    ...buildSidelineNames(camera, settings, layout),
    ...buildCornerSideNames(camera, settings, layout),
  ];
  for (const rect of maskRects) layout.reserveRect(rect);
  const fallbackNumbers = buildFallbackNumbers(camera);
  for (const { bounds } of [...buildYardNumberRows(camera.scale), ...fallbackNumbers]) {
    layout.penalizeRect(bounds);
  }
  const hashNames = buildHashNames(camera, settings, layout);
  const neighborDots = dots.filter((dot) => dot.kind !== "current").reverse();
  const markerShapes: Shape[] = [
    ...fallbackNumbers,
    ...buildMoveShapes(dots, showHalfway),
    ...neighborDots.flatMap(buildDotShapes),
    ...buildSetLabels(dots, layout, SET_FONT_SIZE),
  ];
  // The names are in viewport space, so that their values do not change when the camera pans.
  const translateRect = (rect: Rect) => ({ ...rect, x: rect.x - camera.x, y: rect.y - camera.y });
  const translateText = (text: TextShape) => ({ ...text, bounds: translateRect(text.bounds) });
  const maskShapes = maskRects.map((rect): Shape => ({
    kind: "path",
    role: "margin",
    d: formatRectPath(translateRect(rect)),
  }));
  return {
    markerShapes,
    hashNameShapes: hashNames.map(translateText),
    edgeShapes: [...maskShapes, ...edgeNames.map(translateText)],
  };
}

/** Returns the y range of the field that is visible between the top and bottom margins. */
function getVisibleRange(camera: Camera) {
  const { y, height } = insetRect(camera, FIELD_MARGINS);
  return { top: Math.max(y, 0), bottom: Math.min(y + height, FIELD_DEPTH_STEPS * camera.scale) };
}

/** Returns an arrow prefix that points toward `lineY` if it is out of view, else an empty string. */
function getOffscreenArrow(lineY: number, camera: Camera): string {
  const { top, bottom } = getVisibleRange(camera);
  if (lineY < top - 1) return "↑ ";
  return lineY > bottom + 1 ? "↓ " : "";
}

/** Returns the margins that the field extends under. They are masked to keep their text legible. */
function getMarginMaskRects(camera: Camera): Rect[] {
  const { top, bottom } = getVisibleRange(camera);
  const rect = { x: camera.x, width: camera.width, height: MARGIN_HEIGHT };
  const rects: Rect[] = [];
  if (top > 1) rects.push({ ...rect, y: top - MARGIN_HEIGHT });
  if (bottom < FIELD_DEPTH_STEPS * camera.scale - 1) rects.push({ ...rect, y: bottom });
  return rects;
}

function buildHashNames(camera: Camera, settings: FieldSettings, layout: LabelLayout) {
  const { top, bottom } = getVisibleRange(camera);
  // Narrowed to the field's width, so that a name does not cross a goal line.
  const left = Math.max(camera.x, 0);
  const right = Math.min(camera.x + camera.width, FIELD_WIDTH_STEPS * camera.scale);
  const fieldCamera = { ...camera, x: left, width: right - left };
  return (["backHash", "frontHash"] as const).map((hash) => {
    const lineY = projectLineY(hash, settings.hashType, camera);
    const text = getOffscreenArrow(lineY, camera) + getFieldPartName(hash, settings);
    const anchorY = clamp(lineY, top + MARGIN_HEIGHT * 0.8, bottom);
    return buildLineName(text, anchorY, { camera: fieldCamera, layout, fontSize: HASH_FONT_SIZE });
  });
}

function buildSidelineNames(camera: Camera, settings: FieldSettings, layout: LabelLayout) {
  const { top, bottom } = getVisibleRange(camera);
  return (["backSideline", "frontSideline"] as const).map((sideline): TextShape => {
    const lineY = projectLineY(sideline, settings.hashType, camera);
    const text = getOffscreenArrow(lineY, camera) + getFieldPartName(sideline, settings);
    const size = estimateTextSize(text, NAME_FONT_SIZE);
    const x = camera.x + camera.width / 2;
    const y = lineY === 0 ? top - MARGIN_HEIGHT / 2 : bottom + MARGIN_HEIGHT / 2;
    const candidates = SIDELINE_NAME_OFFSETS.map((offset) =>
      createCenteredRect({ x: x + offset * size.width, y }, size),
    );
    return {
      kind: "text",
      role: "lineName",
      text,
      fontSize: NAME_FONT_SIZE,
      bounds: layout.allocateRect(candidates),
      isOutsideField: true,
    };
  });
}

function buildCornerSideNames(camera: Camera, settings: FieldSettings, layout: LabelLayout) {
  const { top, bottom } = getVisibleRange(camera);
  const offset = MARGIN_HEIGHT / 2;
  const candidateYs = [bottom + offset, top - offset, bottom - offset, top + offset];
  return buildSideNames(settings, candidateYs, { camera, layout, fontSize: NAME_FONT_SIZE }).map(
    (name) => ({ ...name, isOutsideField: name.bounds.y > bottom || name.bounds.y < top }),
  );
}

/** Builds an extra row of yard numbers if neither regular row is visible. */
function buildFallbackNumbers(camera: Camera): TextShape[] {
  const { top, bottom } = getVisibleRange(camera);
  const halfHeight = getYardNumberStyle(camera.scale).fontSize / 2;
  const rowYs = NUMBER_ROW_STEPS.map((steps) => steps * camera.scale);
  if (rowYs.some((y) => y > top + halfHeight && y < bottom - halfHeight)) return [];
  return buildYardNumbers(camera.scale, bottom - MARGIN_HEIGHT - halfHeight);
}
