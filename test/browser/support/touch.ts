import { setTimeout } from "node:timers/promises";

const FRAME_MS = 16;
/** A pause before release prevents a fling, during which Chromium would suppress the next tap. */
const RELEASE_DELAY_MS = 150;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Dispatches touch events over CDP. `getTouchPoints` receives the progress, from 0 to 1. */
async function dispatchGesture(page, getTouchPoints, frameCount) {
  const cdp = await page.context().newCDPSession(page);
  const sendEvent = (type, touchPoints) =>
    cdp.send("Input.dispatchTouchEvent", { type, touchPoints });

  // Not awaited one by one, so that a slow machine does not lengthen the gesture.
  const pendingEvents = [sendEvent("touchStart", getTouchPoints(0))];
  for (let frame = 1; frame <= frameCount; frame++) {
    await setTimeout(FRAME_MS);
    pendingEvents.push(sendEvent("touchMove", getTouchPoints(frame / frameCount)));
  }
  await Promise.all(pendingEvents);
  await setTimeout(RELEASE_DELAY_MS);
  await sendEvent("touchEnd", []);
  await cdp.detach();
}

export async function dragElement(locator, { dx = 0, dy = 0, frameCount = 24 }) {
  const { x, y } = await getCenter(locator);
  const getTouchPoints = (progress) => [{ x: x + dx * progress, y: y + dy * progress }];
  await dispatchGesture(locator.page(), getTouchPoints, frameCount);
}

export function flickElement(locator, { dx }) {
  return dragElement(locator, { dx, frameCount: 3 });
}

export async function pinchElement(locator, { scaleFactor, frameCount = 24 }) {
  const { x, y } = await getCenter(locator);
  const startOffset = scaleFactor > 1 ? 25 : 150;
  function getTouchPoints(progress) {
    const offset = startOffset * (1 + (scaleFactor - 1) * progress);
    return [
      { id: 0, x: x - offset, y },
      { id: 1, x: x + offset, y },
    ];
  }
  await dispatchGesture(locator.page(), getTouchPoints, frameCount);
}
