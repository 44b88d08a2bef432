import * as fc from "fast-check";

import { DEFAULT_SETTINGS } from "@/drill/settings";
import { setArbitrary } from "@test/arbitraries";

import { buildCloseUpScene } from "../close-up-scene";
import { containsRect, createCenteredRect } from "../geometry";
import { createMarkers } from "../markers";

const setsArbitrary = fc.record({
  previous: setArbitrary,
  current: setArbitrary,
  next: setArbitrary,
});
const sizeArbitrary = fc.record({
  width: fc.constant(317),
  height: fc.integer({ min: 90, max: 200 }),
});

function getShapeBounds(shape) {
  const diameter = shape.radius * 2;
  return shape.bounds ?? createCenteredRect(shape, { width: diameter, height: diameter });
}

test.each(["previousDot", "currentDot", "nextRing", "yardNumber", "sideName", "lineName"])(
  "property: a close-up has a %s in view",
  (role) => {
    fc.assert(
      fc.property(setsArbitrary, sizeArbitrary, fc.boolean(), (sets, size, isFlipped) => {
        const markers = createMarkers(sets, "highSchool");
        const options = { showHalfway: true, isFlipped };
        const { camera, shapes } = buildCloseUpScene(markers, size, DEFAULT_SETTINGS, options);

        const bounds = shapes.filter((shape) => shape.role === role).map(getShapeBounds);
        expect(bounds.some((rect) => containsRect(camera, rect))).toBe(true);
      }),
    );
  },
);
