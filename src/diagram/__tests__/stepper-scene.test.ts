import * as fc from "fast-check";

import { DEFAULT_SETTINGS } from "@/drill/settings";
import { createStepsArbitrary, setArbitrary } from "@test/arbitraries";
import { LONGEST_NAMES, buildSet } from "@test/builders";

import { projectPoint } from "../camera";
import { exceedsCanvas } from "../canvas";
import { buildYardNumberRows } from "../field-labels";
import { containsRect, createCenteredRect, getOverlapArea } from "../geometry";
import { createMarkers } from "../markers";
import { getTargetCamera } from "../stepper-camera";
import { buildStepperScene } from "../stepper-scene";

const PORTRAIT_SIZE = { width: 390, height: 394 };

function buildScene({ sets, size = PORTRAIT_SIZE, zoom = 1, isFlipped = false, names = {} }) {
  const markers = createMarkers(sets, "highSchool");
  const camera = getTargetCamera(markers, size, { zoom, isFlipped, panCenter: null });
  const layers = buildStepperScene(markers, camera, { ...DEFAULT_SETTINGS, ...names }, true);
  const shapes = [...buildYardNumberRows(camera.scale), ...Object.values(layers).flat()];
  const getShapes = (...roles) => shapes.filter((shape) => roles.includes(shape.role));
  return { markers, camera, getShapes };
}

const sceneOptionsArbitrary = fc.record({
  sets: fc.record({ previous: setArbitrary, current: setArbitrary, next: setArbitrary }),
  size: fc.constantFrom(PORTRAIT_SIZE, { width: 360, height: 250 }, { width: 532, height: 334 }),
  zoom: fc.constantFrom(1, 1.8, 2.7, 4),
  isFlipped: fc.boolean(),
  names: fc.constantFrom({}, LONGEST_NAMES),
});

function assertForAnyScene(assertScene) {
  fc.assert(fc.property(sceneOptionsArbitrary, (options) => assertScene(buildScene(options))));
}

describe("a hold", () => {
  const sets = { previous: buildSet("1"), current: buildSet("2"), next: buildSet("3") };
  const { getShapes } = buildScene({ sets });

  test("has one joint label", () => {
    expect(getShapes("currentLabel", "neighborLabel")).toMatchObject([{ text: "1, 2, 3" }]);
  });

  test("has no line or tick", () => {
    expect(getShapes("moveIn", "moveOut")).toEqual([]);
  });

  test("nests the next dot inside the previous dot", () => {
    const [previousDot, nextDot] = getShapes("previousDot", "nextRing");
    expect(previousDot.radius).toBeGreaterThan(nextDot.radius + 3);
  });
});

test("the label of a dot between two close neighbors is beside that dot", () => {
  const [previous, current, next] = [3, 6, 9].map((steps) =>
    buildSet(String(steps), 4, `S1 on 40 · ${steps} bhd FH`),
  );
  const { markers, camera, getShapes } = buildScene({
    sets: { previous, current, next },
    zoom: 1.8,
  });
  const [{ bounds }] = getShapes("currentLabel");
  expect(bounds.y + bounds.height / 2).toBeCloseTo(projectPoint(markers.current.point, camera).y);
});

test("property: among close dots, the current label is near its dot", () => {
  const nearbySetArbitrary = fc
    .tuple(createStepsArbitrary(4), createStepsArbitrary(6))
    .map(([lrSteps, fbSteps]) => buildSet("1", 4, `S1 ${lrSteps} in 40 · ${fbSteps} bhd FH`));
  fc.assert(
    fc.property(
      nearbySetArbitrary,
      nearbySetArbitrary,
      nearbySetArbitrary,
      (previous, current, next) => {
        const { markers, camera, getShapes } = buildScene({ sets: { previous, current, next } });
        const center = projectPoint(markers.current.point, camera);
        const vicinity = createCenteredRect(center, { width: 130, height: 130 });
        expect(containsRect(vicinity, getShapes("currentLabel")[0].bounds)).toBe(true);
      },
    ),
  );
});

test("property: the current dot is in view", () => {
  assertForAnyScene(({ markers, camera }) => {
    const center = projectPoint(markers.current.point, camera);
    expect(containsRect(camera, createCenteredRect(center, { width: 19, height: 19 }))).toBe(true);
  });
});

test("property: the canvas covers the visible field", () => {
  assertForAnyScene(({ camera }) => {
    expect(exceedsCanvas(camera, camera)).toBe(false);
  });
});

test("property: all six names are in view", () => {
  assertForAnyScene(({ camera, getShapes }) => {
    const names = getShapes("sideName", "lineName");
    const viewport = { ...camera, x: 0, y: 0 };
    expect(names.filter(({ bounds }) => containsRect(viewport, bounds))).toHaveLength(6);
  });
});

test("property: at least two yard numbers are in view", () => {
  assertForAnyScene(({ camera, getShapes }) => {
    const numbers = getShapes("yardNumber").filter(({ bounds }) => containsRect(camera, bounds));
    expect(numbers.length).toBeGreaterThanOrEqual(2);
  });
});

test.each([
  ["set labels", ["currentLabel", "neighborLabel"]],
  ["side and line names", ["sideName", "lineName"]],
])("property: %s do not overlap", (_description, roles) => {
  assertForAnyScene(({ getShapes }) => {
    const labels = getShapes(...roles);
    for (const [index, label] of labels.entries()) {
      for (const otherLabel of labels.slice(index + 1)) {
        expect(getOverlapArea(label.bounds, otherLabel.bounds)).toBe(0);
      }
    }
  });
});
