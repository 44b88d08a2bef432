import * as fc from "fast-check";

import { createStepsArbitrary } from "@test/arbitraries";
import { buildCoordinate } from "@test/builders";

import { clampToField, convertTo45YardLine } from "../corrections";
import { SIDES } from "../field";
import { getPoint } from "../position";
import { DEFAULT_SETTINGS } from "../settings";

test("2 outside the 50 converts to 6 inside the 45", () => {
  expect(convertTo45YardLine(buildCoordinate("S2 2 out 50 · on FH"))).toEqual(
    buildCoordinate("S2 6 in 45 · on FH"),
  );
});

test("9 outside the 50 does not convert", () => {
  expect(convertTo45YardLine(buildCoordinate("S2 9 out 50 · on FH"))).toBeNull();
});

test("property: converting to the 45 preserves the point", () => {
  fc.assert(
    fc.property(fc.constantFrom(...SIDES), createStepsArbitrary(8), (side, steps) => {
      const original = buildCoordinate(`${side} ${steps} out 50 · on FH`);
      const converted = convertTo45YardLine(original);
      expect(getPoint(converted, "college")).toEqual(getPoint(original, "college"));
    }),
  );
});

test.each([
  ["S1 2 out 0 · 3 bhd FH", "S1 on 0 · 3 bhd FH", "2 outside the goal line"],
  ["S2 1 in 30 · 6 frt FSL", "S2 1 in 30 · on FSL", "6 in front of Front sideline"],
  ["S2 9 out 0 · 1 bhd BSL", "S2 on 0 · on BSL", "9 outside the goal line, 1 behind Back sideline"],
])("%s clamps to %s", (input, expectedCoordinate, expectedNote) => {
  expect(clampToField(buildCoordinate(input), DEFAULT_SETTINGS)).toEqual({
    coordinate: buildCoordinate(expectedCoordinate),
    note: `Off the field: ${expectedNote}`,
  });
});

test("clampToField returns null for an on-field coordinate", () => {
  expect(clampToField(buildCoordinate("S1 on 0 · on FSL"), DEFAULT_SETTINGS)).toBeNull();
});
