import { getCameraCenter, projectPoint } from "../camera";
import { exceedsCanvas } from "../canvas";
import {
  FIELD_MARGINS,
  getInitialZoom,
  getNextZoom,
  panCamera,
  zoomCamera,
} from "../stepper-camera";

const CAMERA = { x: 300, y: 100, width: 390, height: 394, scale: 8, isFlipped: false };

test("Marcher View draws (64, 28) where (96, 56) was", () => {
  expect(projectPoint({ x: 64, y: 28 }, { scale: 4, isFlipped: true })).toEqual(
    projectPoint({ x: 96, y: 56 }, { scale: 4, isFlipped: false }),
  );
});

test("panning stops at the field's margins", () => {
  expect(panCamera(CAMERA, 5000, 5000)).toMatchObject({
    x: -FIELD_MARGINS.left,
    y: -FIELD_MARGINS.top,
  });
});

test("zooming keeps the focal point fixed", () => {
  const viewportCenter = { x: CAMERA.width / 2, y: CAMERA.height / 2 };
  const zoomedCamera = zoomCamera(CAMERA, 6, viewportCenter);
  expect(getCameraCenter(zoomedCamera)).toEqual(getCameraCenter(CAMERA));
});

test.each([
  [150, false],
  [250, true],
])("exceedsCanvas after a pan of %d points is %j", (dx, expected) => {
  expect(exceedsCanvas(panCamera(CAMERA, dx, 0), CAMERA)).toBe(expected);
});

test("landscape zoom cycles through 1, 2 and 4", () => {
  expect([1, 2, 4].map((zoom) => getNextZoom(zoom, CAMERA, true))).toEqual([2, 4, 1]);
});

test("portrait zoom goes from 1 to the initial zoom", () => {
  expect(getNextZoom(1, CAMERA, false)).toBe(getInitialZoom(CAMERA, false));
});
