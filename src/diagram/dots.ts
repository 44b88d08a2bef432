import type { Point } from "@/drill/field";
import { clamp } from "@/drill/numbers";
import { getDistance, interpolatePoint } from "@/drill/position";

import { projectPoint, type Camera } from "./camera";
import type { Markers } from "./markers";
import { formatPolyline, type CircleShape, type PathShape } from "./shapes";

/** A marker in diagram space. `radius` includes the stroke. */
export interface Dot extends Point {
  readonly kind: keyof Markers;
  readonly label: string;
  readonly radius: number;
}

const MIN_VISIBLE_WIDTH = 4.5;
const TICK_HALF_LENGTH = 7;

/** Diameters run from 13 to 19 points with `scale`, so that short moves show when zoomed out. */
export function getDotRadius(scale: number): number {
  return clamp(4.5 + scale * 0.7, 6.5, 9.5);
}

/** Returns the dots, topmost first. An occluded dot is enlarged to extend past the dots above it. */
export function layoutDots(markers: Partial<Markers>, camera: Camera, minRadius: number): Dot[] {
  const dots: Dot[] = [];
  for (const kind of ["current", "next", "previous"] as const) {
    const marker = markers[kind];
    if (!marker) continue;

    const center = projectPoint(marker.point, camera);
    let radius = minRadius;
    for (const upperDot of dots) {
      radius = Math.max(
        radius,
        upperDot.radius + MIN_VISIBLE_WIDTH - getDistance(upperDot, center),
      );
    }
    dots.push({ kind, label: marker.label, radius, ...center });
  }
  return dots;
}

/** The current dot is filled, the previous dot hollow and the next dot ringed. */
export function buildDotShapes({ kind, x, y, radius }: Omit<Dot, "label">): CircleShape[] {
  const circle = { kind: "circle", x, y } as const;
  switch (kind) {
    case "current":
      return [
        { role: "fieldFill", ...circle, radius: radius + 1.25 },
        { role: "currentDot", ...circle, radius, testID: "dot-current" },
      ];
    case "previous":
      return [{ role: "previousDot", ...circle, radius: radius - 1.25, testID: "dot-previous" }];
    case "next":
      return [
        { role: "nextRing", ...circle, radius: radius - 1, testID: "dot-next" },
        { role: "nextCenter", ...circle, radius: radius * 0.45 },
      ];
  }
}

/** Returns a segment from the current dot to each neighbor that has a different position. */
export function getMoveSegments(dots: readonly Dot[]): { current: Dot; neighbor: Dot }[] {
  const current = dots.find((dot) => dot.kind === "current");
  if (!current) return [];
  return dots
    .filter((dot) => getDistance(dot, current) > 0)
    .map((neighbor) => ({ current, neighbor }));
}

export function buildMoveShapes(dots: readonly Dot[], showHalfway: boolean): PathShape[] {
  const shapes: PathShape[] = [];
  for (const { current, neighbor } of getMoveSegments(dots)) {
    const role = neighbor.kind === "previous" ? "moveIn" : "moveOut";
    shapes.push({ kind: "path", role, d: formatPolyline([neighbor, current]) });
    if (showHalfway) {
      const d = formatPolyline(getTickEndpoints(current, neighbor));
      shapes.push({ kind: "path", role, d, testID: `halfway-${neighbor.kind}` });
    }
  }
  return shapes;
}

/** The halfway tick is the perpendicular bisector of the segment. */
function getTickEndpoints(current: Dot, neighbor: Dot): Point[] {
  const distance = getDistance(current, neighbor);
  // Between overlapping dots, the tick must extend past their radius to be visible.
  const halfLength = distance < current.radius * 2 ? neighbor.radius + 3 : TICK_HALF_LENGTH;
  const dx = ((neighbor.y - current.y) / distance) * halfLength;
  const dy = ((current.x - neighbor.x) / distance) * halfLength;
  const { x, y } = interpolatePoint(current, neighbor, 0.5);
  return [
    { x: x - dx, y: y - dy },
    { x: x + dx, y: y + dy },
  ];
}
