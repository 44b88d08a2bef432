import type { Point } from "@/drill/field";
import { getDistance, interpolatePoint } from "@/drill/position";

import { getMoveSegments, type Dot } from "./dots";
import { createCenteredRect, type Rect, type Size } from "./geometry";
import { createLabelLayout, type LabelLayout } from "./label-layout";
import type { TextShape } from "./shapes";
import { estimateTextSize } from "./text-metrics";

const LABEL_ORDER = { previous: 0, current: 1, next: 2 };
/** Offsets from the preferred angle in 30° increments, smallest first. */
const ANGLE_OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map((step) => (step * Math.PI) / 6);
const LABEL_GAPS = [3, 14, 28];
const DISTANCE_TOLERANCE = 3;
const SAMPLES_PER_SEGMENT = 16;
const LINE_SAMPLE_SIZE = { width: 6, height: 6 };
const TICK_SIZE = { width: 22, height: 22 };

/** Creates a layout in which `dots` are reserved and the segments between them are penalized. */
export function createDotLayout(dots: readonly Dot[], viewport: Rect): LabelLayout {
  const layout = createLabelLayout(viewport);
  for (const dot of dots) {
    layout.reserveRect(createCenteredRect(dot, { width: dot.radius * 2, height: dot.radius * 2 }));
  }
  for (const { current, neighbor } of getMoveSegments(dots)) {
    for (let sample = 1; sample < SAMPLES_PER_SEGMENT; sample++) {
      const fraction = sample / SAMPLES_PER_SEGMENT;
      const size = fraction === 0.5 ? TICK_SIZE : LINE_SAMPLE_SIZE;
      layout.penalizeRect(createCenteredRect(interpolatePoint(current, neighbor, fraction), size));
    }
  }
  return layout;
}

/** Builds one label per distinct position, on the side away from the other dots. */
export function buildSetLabels(
  dots: readonly Dot[],
  layout: LabelLayout,
  baseFontSize: number,
): TextShape[] {
  return mergeCoincidentDots(dots).map((dot) => {
    const isCurrent = dot.kind === "current";
    const role = isCurrent ? "currentLabel" : "neighborLabel";
    const fontSize = isCurrent ? baseFontSize * 1.15 : baseFontSize;
    const size = estimateTextSize(dot.label, fontSize);
    const candidates = listCandidateCenters(dot, size, getOutwardAngle(dot, dots))
      .filter((center) => isNearestDot(dot, center, dots))
      .map((center) => createCenteredRect(center, size));
    const bounds = layout.allocateRect(candidates);
    return { kind: "text", role, text: dot.label, fontSize, bounds };
  });
}

/** Merges dots at one position into the topmost, with a joined label and the largest radius. */
function mergeCoincidentDots(dots: readonly Dot[]): Dot[] {
  return dots.flatMap((dot) => {
    const group = dots.filter((other) => getDistance(dot, other) === 0);
    if (group[0] !== dot) return [];
    group.sort((a, b) => LABEL_ORDER[a.kind] - LABEL_ORDER[b.kind]);
    return {
      ...dot,
      label: group.map(({ label }) => label).join(", "),
      radius: Math.max(...group.map(({ radius }) => radius)),
    };
  });
}

/** A label that is nearer to another dot would be read as that dot's label. */
function isNearestDot(dot: Dot, point: Point, dots: readonly Dot[]): boolean {
  const distance = getDistance(dot, point);
  return dots.every((other) => distance <= getDistance(other, point) + DISTANCE_TOLERANCE);
}

function listCandidateCenters(dot: Dot, size: Size, preferredAngle: number): Point[] {
  return LABEL_GAPS.flatMap((gap) =>
    ANGLE_OFFSETS.map((angleOffset) => {
      const dx = Math.cos(preferredAngle + angleOffset);
      const dy = Math.sin(preferredAngle + angleOffset);
      // The smallest distance along (dx, dy) that leaves `gap` between the two bounding boxes.
      const distance = Math.min(
        (dot.radius + gap + size.width / 2) / Math.abs(dx),
        (dot.radius + gap + size.height / 2) / Math.abs(dy),
      );
      return { x: dot.x + dx * distance, y: dot.y + dy * distance };
    }),
  );
}

/** Returns the angle of the sum of the unit vectors from the other `dots` to `dot`. */
function getOutwardAngle(dot: Dot, dots: readonly Dot[]): number {
  let x = 0;
  // A small downward bias puts the label below a dot that has no neighbors.
  let y = 0.01;
  for (const other of dots) {
    const distance = getDistance(dot, other);
    if (distance === 0) continue;
    x += (dot.x - other.x) / distance;
    y += (dot.y - other.y) / distance;
  }
  return Math.atan2(y, x);
}
