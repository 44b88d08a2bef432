import type { Point } from "@/drill/field";

import type { Camera } from "./camera";
import type { Rect } from "./geometry";

/** A color that the renderer resolves: from the theme on screen, or to grayscale in the PDF. */
export type ColorToken =
  "background" | "field" | "lines" | "grid" | "text" | "muted" | "accent" | "previous" | "next";

export interface ShapeStyle {
  readonly fill?: ColorToken;
  readonly stroke?: ColorToken;
  /** In points, independent of the scale. */
  readonly strokeWidth?: number;
  readonly strokeOpacity?: number;
  readonly hasRoundCaps?: boolean;
}

export const SHAPE_STYLES = {
  fieldFill: { fill: "field" },
  margin: { fill: "background" },
  stepGrid: { stroke: "grid", strokeWidth: 0.5, strokeOpacity: 0.2 },
  fourStepGrid: { stroke: "grid", strokeWidth: 1, strokeOpacity: 0.4 },
  yardLine: { stroke: "lines", strokeWidth: 1, strokeOpacity: 0.85 },
  thumbnailLine: { stroke: "lines", strokeWidth: 1, strokeOpacity: 0.25 },
  hash: { stroke: "lines", strokeWidth: 2 },
  highlightedHash: { stroke: "accent", strokeWidth: 2 },
  boundary: { stroke: "lines", strokeWidth: 2 },
  thumbnailBoundary: { stroke: "lines", strokeWidth: 1 },
  route: { stroke: "accent", strokeWidth: 1.75, hasRoundCaps: true },
  routeVertices: { stroke: "accent", strokeWidth: 6, hasRoundCaps: true },
  moveIn: { stroke: "previous", strokeWidth: 2.5, hasRoundCaps: true },
  moveOut: { stroke: "next", strokeWidth: 2.5, hasRoundCaps: true },
  previousDot: { fill: "field", stroke: "previous", strokeWidth: 2.5 },
  nextRing: { fill: "field", stroke: "next", strokeWidth: 2 },
  nextCenter: { fill: "next" },
  currentDot: { fill: "accent" },
  yardNumber: { fill: "muted" },
  lineName: { fill: "muted" },
  sideName: { fill: "text" },
  neighborLabel: { fill: "text" },
  currentLabel: { fill: "accent" },
} as const satisfies Record<string, ShapeStyle>;

export type ShapeRole = keyof typeof SHAPE_STYLES;

interface BaseShape {
  readonly role: ShapeRole;
  readonly testID?: string;
}

export interface PathShape extends BaseShape {
  readonly kind: "path";
  readonly d: string;
  /** Points per unit of `d`, for path data that is in steps. */
  readonly scale?: number;
}

export interface CircleShape extends BaseShape, Point {
  readonly kind: "circle";
  readonly radius: number;
}

export interface TextShape extends BaseShape {
  readonly kind: "text";
  readonly text: string;
  readonly bounds: Rect;
  readonly fontSize: number;
  /** Horizontal alignment within `bounds`. The default is centered. */
  readonly anchor?: "start" | "end";
  /** Text outside the field overlaps no lines, so it is rendered without a halo. */
  readonly isOutsideField?: boolean;
}

export type Shape = PathShape | CircleShape | TextShape;

export interface Scene {
  readonly camera: Camera;
  readonly shapes: readonly Shape[];
}

export function roundToHundredth(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPolyline(points: readonly Point[]): string {
  const pairs = points.map(({ x, y }) => `${roundToHundredth(x)} ${roundToHundredth(y)}`);
  return `M${pairs.join("L")}`;
}

export function formatRectPath({ x, y, width, height }: Rect): string {
  return `${formatPolyline([{ x, y }])}h${width}v${height}h${-width}z`;
}
