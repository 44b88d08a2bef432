import { FIELD_CENTER, REFERENCES, getReferenceY } from "@/drill/field";
import { getFrontToBack } from "@/drill/position";
import { getFieldPartName, type FieldSettings } from "@/drill/settings";

import { fitCamera } from "./camera";
import { buildDotShapes, buildMoveShapes, layoutDots } from "./dots";
import { buildLineName, buildSideNames, buildYardNumbers, projectLineY } from "./field-labels";
import { buildFieldShapes } from "./field-shapes";
import { containsRect, type Insets, type Size } from "./geometry";
import { getMarkerPoints, type Markers } from "./markers";
import { buildSetLabels, createDotLayout } from "./set-labels";
import type { Scene } from "./shapes";
import { estimateTextWidth } from "./text-metrics";

interface CloseUpOptions {
  readonly showHalfway: boolean;
  readonly isFlipped?: boolean;
  /** The size of an overlay that is vertically centered on the right edge. */
  readonly badgeSize?: Size;
}

const MAX_SCALE = 6;
const MIN_CONTENT_WIDTH = 80;
const NAME_FONT_SIZE = 11;
const NUMBER_FONT_SIZE = 12;
const SET_FONT_SIZE = 12.5;
const DOT_RADIUS = 7;
const MIN_NUMBER_SPACING = 22;
/** Distance from the top or bottom edge to the center of its row of text. */
const EDGE_TEXT_OFFSET = 10;

/** Frames `markers` with yard numbers, both side names and the nearest reference line. */
export function buildCloseUpScene(
  markers: Partial<Markers>,
  size: Size,
  settings: FieldSettings,
  { showHalfway, isFlipped, badgeSize = { width: 0, height: 0 } }: CloseUpOptions,
): Scene {
  const { hashType } = settings;
  const focusPoint = (markers.current ?? markers.previous)?.point ?? FIELD_CENTER;
  const { fbRef } = getFrontToBack(focusPoint.y, hashType);
  const referencePoint = { x: focusPoint.x, y: getReferenceY(fbRef, hashType) };
  const camera = fitCamera([...getMarkerPoints(markers), referencePoint], size, {
    insets: getInsets(size.width, badgeSize.width, getFieldPartName(fbRef, settings)),
    maxScale: MAX_SCALE,
    isFlipped,
  });
  const { x, y, width, height, scale } = camera;
  const topRowY = y + EDGE_TEXT_OFFSET;
  const bottomRowY = y + height - EDGE_TEXT_OFFSET;

  const dots = layoutDots(markers, camera, DOT_RADIUS);
  const layout = createDotLayout(dots, camera);
  layout.reserveRect({
    x: x + width - badgeSize.width,
    y: y + (height - badgeSize.height) / 2,
    ...badgeSize,
  });
  const labelContext = { camera, layout, fontSize: NAME_FONT_SIZE };

  const yardNumbers = buildYardNumbers(scale, bottomRowY, {
    fontSize: NUMBER_FONT_SIZE,
    minSpacing: MIN_NUMBER_SPACING,
  }).filter(({ bounds }) => containsRect(camera, bounds));
  for (const { bounds } of yardNumbers) layout.reserveRect(bounds);

  const sideNames = buildSideNames(settings, [topRowY], labelContext);
  const lineNames = REFERENCES.flatMap((reference) => {
    const lineY = projectLineY(reference, hashType, camera);
    if (lineY < topRowY || lineY > bottomRowY) return [];
    return buildLineName(getFieldPartName(reference, settings), lineY, labelContext);
  });

  const shapes = [
    ...buildFieldShapes(scale, hashType),
    ...yardNumbers,
    ...sideNames,
    ...lineNames,
    ...buildMoveShapes(dots, showHalfway),
    ...[...dots].reverse().flatMap(buildDotShapes),
    ...buildSetLabels(dots, layout, SET_FONT_SIZE),
  ];
  return { camera, shapes };
}

/** Keeps the dots between `lineName` and the badge, unless that leaves under `MIN_CONTENT_WIDTH`. */
function getInsets(width: number, badgeWidth: number, lineName: string): Insets {
  const right = 36 + badgeWidth;
  const nameInset = estimateTextWidth(lineName, NAME_FONT_SIZE) + 20;
  return {
    top: 22,
    right,
    bottom: 28,
    left: Math.min(nameInset, width - right - MIN_CONTENT_WIDTH),
  };
}
