import { FIELD_DEPTH_STEPS, FIELD_WIDTH_STEPS } from "@/drill/field";
import { clamp } from "@/drill/numbers";

import type { Camera } from "./camera";
import type { Rect } from "./geometry";

/** Points rendered past each viewport edge. The full field at zoom 4 exceeds Android's bitmap limit. */
const OVERSCAN = 200;
/** Points rendered past the field's boundary, for dots and labels on it. */
const FIELD_PADDING = 48;

function getCanvasSpan(viewportStart: number, viewportLength: number, fieldLength: number) {
  "worklet";
  const length = Math.min(viewportLength + OVERSCAN * 2, fieldLength + FIELD_PADDING * 2);
  const maxStart = fieldLength + FIELD_PADDING - length;
  return { start: clamp(viewportStart - OVERSCAN, -FIELD_PADDING, maxStart), length };
}

/** Returns the rectangle of diagram space to render for `camera`. */
export function getCanvasRect(camera: Camera): Rect {
  "worklet";
  const xSpan = getCanvasSpan(camera.x, camera.width, FIELD_WIDTH_STEPS * camera.scale);
  const ySpan = getCanvasSpan(camera.y, camera.height, FIELD_DEPTH_STEPS * camera.scale);
  return { x: xSpan.start, y: ySpan.start, width: xSpan.length, height: ySpan.length };
}

/** True if `camera` shows a part of the field outside the canvas of `renderedCamera`. */
export function exceedsCanvas(camera: Camera, renderedCamera: Camera): boolean {
  "worklet";
  const canvas = getCanvasRect(renderedCamera);
  const scaleRatio = renderedCamera.scale / camera.scale;
  const left = Math.max(camera.x, 0) * scaleRatio;
  const top = Math.max(camera.y, 0) * scaleRatio;
  const right = Math.min(camera.x + camera.width, FIELD_WIDTH_STEPS * camera.scale) * scaleRatio;
  const bottom = Math.min(camera.y + camera.height, FIELD_DEPTH_STEPS * camera.scale) * scaleRatio;
  return (
    left < canvas.x ||
    top < canvas.y ||
    right > canvas.x + canvas.width ||
    bottom > canvas.y + canvas.height
  );
}
