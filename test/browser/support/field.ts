import { getCenter } from "./touch";

/** Returns the rendered center of the element with `testId`, in steps from the bottom left corner. */
export async function measureFieldPoint(app, testId) {
  const field = app.getByTestId("field");
  // `getBoundingClientRect` excludes the stroke, unlike Playwright's `boundingBox`.
  const boundary = await field
    .getByTestId("field-boundary")
    .evaluate((element) => element.getBoundingClientRect().toJSON());
  const center = await getCenter(field.getByTestId(testId));
  const roundToQuarter = (steps) => Math.round(steps * 4) / 4;
  return {
    x: roundToQuarter(((center.x - boundary.left) / boundary.width) * 160),
    y: roundToQuarter(((boundary.bottom - center.y) / boundary.height) * 84),
  };
}

export function measureFieldText(app, text) {
  return getCenter(app.getByTestId("field").getByText(text).last());
}

export function measureFieldBoundary(app) {
  return app.getByTestId("field").getByTestId("field-boundary").boundingBox();
}
