import {
  FIELD_CENTER,
  FIELD_DEPTH_STEPS,
  FIELD_WIDTH_STEPS,
  type HashType,
  type Point,
} from "@/drill/field";

import { FIELD_CORNERS, fitCamera, projectPoint, type Camera } from "./camera";
import { buildYardNumberRows } from "./field-labels";
import {
  buildFieldShapes,
  buildHashPreviewShapes,
  buildThumbnailFieldShapes,
} from "./field-shapes";
import { createUniformInsets, type Size } from "./geometry";
import { formatPolyline, type Scene, type Shape } from "./shapes";

export const FIELD_ASPECT_RATIO = FIELD_WIDTH_STEPS / FIELD_DEPTH_STEPS;

function fitFullField(size: Size): Camera {
  return fitCamera(FIELD_CORNERS, size, { insets: createUniformInsets(3) });
}

function buildRouteShapes(vertices: readonly Point[], startRadius: number): Shape[] {
  const [start] = vertices;
  if (!start) return [];
  return [
    { kind: "path", role: "route", d: formatPolyline(vertices) },
    { kind: "circle", role: "currentDot", ...start, radius: startRadius },
  ];
}

/** Draws `route` on the full field, with a dot at each set. */
export function buildRouteScene(route: readonly Point[], size: Size, hashType: HashType): Scene {
  const camera = fitFullField(size);
  const vertices = route.map((point) => projectPoint(point, camera));
  // Near-zero-length segments with round caps render as dots, so all vertices are one element.
  const vertexDots = vertices.map((vertex) => `${formatPolyline([vertex])}h.01`).join("");
  const shapes: Shape[] = [
    ...buildFieldShapes(camera.scale, hashType),
    ...buildYardNumberRows(camera.scale),
    ...buildRouteShapes(vertices, 5.5),
  ];
  if (vertexDots) shapes.push({ kind: "path", role: "routeVertices", d: vertexDots });
  return { camera, shapes };
}

/** Draws `route` scaled to fit `size`, on a simplified field. */
export function buildThumbnailScene(route: readonly Point[], size: Size): Scene {
  const isEmpty = route.length === 0;
  const camera = fitCamera(isEmpty ? [FIELD_CENTER] : route, size, {
    insets: createUniformInsets(8),
    maxScale: isEmpty ? 0.7 : 1.2,
  });
  const vertices = route.map((point) => projectPoint(point, camera));
  const shapes = [...buildThumbnailFieldShapes(camera.scale), ...buildRouteShapes(vertices, 3)];
  return { camera, shapes };
}

export function buildHashPreviewScene(size: Size, hashType: HashType): Scene {
  const camera = fitFullField(size);
  return { camera, shapes: buildHashPreviewShapes(camera.scale, hashType) };
}
