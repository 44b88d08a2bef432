import { FIELD_DEPTH_STEPS, FIELD_WIDTH_STEPS, type Point } from "@/drill/field";
import { clamp } from "@/drill/numbers";

import { getBounds, insetRect, type Insets, type Rect, type Size } from "./geometry";

// Diagram space is in points, with its origin at the top left corner of the field as displayed.
// Functions that gesture handlers call on the UI thread need the "worklet" directive.

interface Projection {
  /** Points per step. */
  readonly scale: number;
  /** True in Marcher View, which rotates the field 180° about its center. */
  readonly isFlipped: boolean;
}

/** A projection and the visible rectangle of diagram space. */
export type Camera = Rect & Projection;

export const FIELD_CORNERS: readonly Point[] = [
  { x: 0, y: 0 },
  { x: FIELD_WIDTH_STEPS, y: FIELD_DEPTH_STEPS },
];

/** Converts a point from field steps to diagram space. */
export function projectPoint({ x, y }: Point, { scale, isFlipped }: Projection): Point {
  return isFlipped
    ? { x: (FIELD_WIDTH_STEPS - x) * scale, y: y * scale }
    : { x: x * scale, y: (FIELD_DEPTH_STEPS - y) * scale };
}

/** Returns the center of the viewport in field steps. */
export function getCameraCenter({ x, y, width, height, scale, isFlipped }: Camera): Point {
  const center = { x: (x + width / 2) / scale, y: (y + height / 2) / scale };
  // At scale 1, `projectPoint` is its own inverse.
  return projectPoint(center, { scale: 1, isFlipped });
}

function clampOffset(offset: number, overflow: number): number {
  "worklet";
  return overflow <= 0 ? overflow / 2 : clamp(offset, 0, overflow);
}

/** On each axis, centers the field if it fits within `insets`, and else prevents overscroll. */
export function clampCamera(camera: Camera, insets: Insets): Camera {
  "worklet";
  const content = insetRect(camera, insets);
  return {
    ...camera,
    x: clampOffset(content.x, FIELD_WIDTH_STEPS * camera.scale - content.width) - insets.left,
    y: clampOffset(content.y, FIELD_DEPTH_STEPS * camera.scale - content.height) - insets.top,
  };
}

/** Returns the largest scale at which `points` fit in `size` less `insets`. */
export function getFitScale(points: readonly Point[], size: Size, insets: Insets): number {
  const content = insetRect({ x: 0, y: 0, ...size }, insets);
  const bounds = getBounds(points);
  return Math.min(
    Math.max(content.width, 1) / bounds.width,
    Math.max(content.height, 1) / bounds.height,
  );
}

export function centerCamera(
  points: readonly Point[],
  viewport: Size & Projection,
  insets: Insets,
): Camera {
  const content = insetRect({ ...viewport, x: 0, y: 0 }, insets);
  const bounds = getBounds(points.map((point) => projectPoint(point, viewport)));
  const x = bounds.x + (bounds.width - content.width) / 2 - content.x;
  const y = bounds.y + (bounds.height - content.height) / 2 - content.y;
  return clampCamera({ ...viewport, x, y }, insets);
}

interface FitOptions {
  readonly insets: Insets;
  readonly maxScale?: number;
  readonly isFlipped?: boolean;
}

/** Returns the camera with the largest scale, up to `maxScale`, that shows all `points`. */
export function fitCamera(points: readonly Point[], size: Size, options: FitOptions): Camera {
  const { insets, maxScale = Infinity, isFlipped = false } = options;
  const scale = Math.min(maxScale, getFitScale(points, size, insets));
  return centerCamera(points, { ...size, scale, isFlipped }, insets);
}
