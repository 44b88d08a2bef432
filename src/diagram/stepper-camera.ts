import { FIELD_DEPTH_STEPS, FIELD_WIDTH_STEPS, type Point } from "@/drill/field";
import { clamp } from "@/drill/numbers";

import {
  FIELD_CORNERS,
  centerCamera,
  clampCamera,
  getFitScale,
  projectPoint,
  type Camera,
} from "./camera";
import { createUniformInsets, insetRect, type Insets, type Size } from "./geometry";
import { getMarkerPoints, type Markers } from "./markers";

export const MAX_ZOOM = 4;
/** Space around the field for the side and sideline names, and for a dot on the boundary. */
export const FIELD_MARGINS: Insets = { top: 24, right: 14, bottom: 24, left: 14 };
/** Minimum distance from the current dot to the viewport's edges, which keeps its label visible. */
const FOLLOW_INSETS = createUniformInsets(56);

/** Returns the scale at zoom 1, where the full field fits in `size`. */
export function getBaseScale(size: Size): number {
  return getFitScale(FIELD_CORNERS, size, FIELD_MARGINS);
}

/** Landscape starts at zoom 1. Portrait starts with the field's depth filling the viewport. */
export function getInitialZoom(size: Size, isLandscape: boolean): number {
  if (isLandscape) return 1;
  const depthScale = (size.height - FIELD_MARGINS.top - FIELD_MARGINS.bottom) / FIELD_DEPTH_STEPS;
  return clamp(depthScale / getBaseScale(size), 1, MAX_ZOOM);
}

/** Cycles through 1, the initial zoom (or 2, if that is close to 1) and `MAX_ZOOM`. */
export function getNextZoom(zoom: number, size: Size, isLandscape: boolean): number {
  const initialZoom = getInitialZoom(size, isLandscape);
  const zoomLevels = [initialZoom > 1.1 ? initialZoom : 2, MAX_ZOOM];
  return zoomLevels.find((level) => level > zoom + 0.05) ?? 1;
}

interface ViewOptions {
  readonly zoom: number;
  readonly panCenter: Point | null;
  readonly isFlipped: boolean;
}

/** Centers on `panCenter` if set. Otherwise centers on `markers`, keeping the current one visible. */
export function getTargetCamera(markers: Markers, size: Size, options: ViewOptions): Camera {
  const { zoom, panCenter, isFlipped } = options;
  const viewport = { ...size, scale: getBaseScale(size) * zoom, isFlipped };
  if (panCenter) return centerCamera([panCenter], viewport, FIELD_MARGINS);

  const camera = centerCamera(getMarkerPoints(markers), viewport, FIELD_MARGINS);
  const dot = projectPoint(markers.current.point, viewport);
  const safeRect = insetRect(camera, FOLLOW_INSETS);
  const dx = dot.x - clamp(dot.x, safeRect.x, safeRect.x + safeRect.width);
  const dy = dot.y - clamp(dot.y, safeRect.y, safeRect.y + safeRect.height);
  return clampCamera({ ...camera, x: camera.x + dx, y: camera.y + dy }, FIELD_MARGINS);
}

export function panCamera(camera: Camera, dx: number, dy: number): Camera {
  "worklet";
  return clampCamera({ ...camera, x: camera.x - dx, y: camera.y - dy }, FIELD_MARGINS);
}

/** Sets `scale` while keeping `focalPoint`, in viewport coordinates, fixed on the field. */
export function zoomCamera(camera: Camera, scale: number, focalPoint: Point): Camera {
  "worklet";
  const scaleRatio = scale / camera.scale;
  const x = (camera.x + focalPoint.x) * scaleRatio - focalPoint.x;
  const y = (camera.y + focalPoint.y) * scaleRatio - focalPoint.y;
  return clampCamera({ ...camera, scale, x, y }, FIELD_MARGINS);
}

export function isFullWidthVisible({ width, scale }: Camera): boolean {
  "worklet";
  return FIELD_WIDTH_STEPS * scale <= width;
}
