import { Gesture } from "react-native-gesture-handler";
import { withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Camera } from "@/diagram/camera";
import { exceedsCanvas } from "@/diagram/canvas";
import { MAX_ZOOM, isFullWidthVisible, panCamera, zoomCamera } from "@/diagram/stepper-camera";
import { clamp } from "@/drill/numbers";

import { TIMING_CONFIG, pickTransform, type CameraTransform } from "./camera-transform";
import { getSwipeOffset, isFlick } from "./swipe";

export const INITIAL_TOUCH = { startX: 0, startY: 0, startTime: 0, hasPinched: false };

interface GestureOptions {
  readonly renderedCamera: SharedValue<Camera>;
  readonly transform: SharedValue<CameraTransform>;
  readonly touch: SharedValue<typeof INITIAL_TOUCH>;
  readonly isGestureActive: SharedValue<boolean>;
  readonly isRenderPending: SharedValue<boolean>;
  readonly baseScale: number;
  commitCamera(camera: Camera): void;
  moveSelection(offset: number): void;
}

/** Pan, pinch and swipe on the UI thread. React renders only on release or past the canvas edge. */
export function createFieldGesture(options: GestureOptions) {
  const { renderedCamera, transform, touch, isGestureActive, isRenderPending } = options;
  const { baseScale, commitCamera, moveSelection } = options;

  function getCamera(): Camera {
    "worklet";
    return { ...renderedCamera.get(), ...transform.get() };
  }

  function setCamera(camera: Camera) {
    "worklet";
    isGestureActive.set(true);
    transform.set(pickTransform(camera));
    if (isRenderPending.get() || !exceedsCanvas(camera, renderedCamera.get())) return;
    isRenderPending.set(true);
    scheduleOnRN(commitCamera, camera);
  }

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      touch.set({ startX: x, startY: y, startTime: Date.now(), hasPinched: false });
    })
    .onChange(({ changeX, changeY }) => setCamera(panCamera(getCamera(), changeX, changeY)))
    .onEnd(({ x, y }, isComplete) => {
      isGestureActive.set(false);
      const { startX, startY, startTime, hasPinched } = touch.get();
      const offset = getSwipeOffset(x - startX, y - startY);
      const canSwipe =
        isFullWidthVisible(getCamera()) || isFlick(x - startX, Date.now() - startTime);
      if (isComplete && canSwipe && !hasPinched && offset !== 0) {
        transform.set(withTiming(pickTransform(renderedCamera.get()), TIMING_CONFIG));
        scheduleOnRN(moveSelection, offset);
      } else {
        scheduleOnRN(commitCamera, getCamera());
      }
    });

  const pinchGesture = Gesture.Pinch()
    .onStart(() => touch.set({ ...touch.get(), hasPinched: true }))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, baseScale, baseScale * MAX_ZOOM);
      setCamera(zoomCamera(getCamera(), scale, { x: focalX, y: focalY }));
    })
    .onEnd(() => {
      isGestureActive.set(false);
      scheduleOnRN(commitCamera, getCamera());
    });

  return Gesture.Simultaneous(panGesture, pinchGesture);
}
