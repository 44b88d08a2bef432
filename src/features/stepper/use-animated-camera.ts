import { useLayoutEffect, useMemo } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";

import { getCameraCenter, type Camera } from "@/diagram/camera";
import { exceedsCanvas } from "@/diagram/canvas";
import { getBaseScale } from "@/diagram/stepper-camera";
import { useAppState } from "@/state/use-store";

import { TIMING_CONFIG, pickTransform } from "./camera-transform";
import { INITIAL_TOUCH, createFieldGesture } from "./field-gesture";
import { useMoveSelection } from "./use-move-selection";

/** Returns a transform that follows gestures, and otherwise animates to `targetCamera`. */
export function useAnimatedCamera(targetCamera: Camera) {
  const updateView = useAppState((state) => state.updateView);
  const moveSelection = useMoveSelection();
  const baseScale = getBaseScale(targetCamera);

  const renderedCamera = useSharedValue(targetCamera);
  const transform = useSharedValue(pickTransform(targetCamera));
  const touch = useSharedValue(INITIAL_TOUCH);
  const isGestureActive = useSharedValue(false);
  const isRenderPending = useSharedValue(false);

  useLayoutEffect(() => {
    const hasFlipped = renderedCamera.get().isFlipped !== targetCamera.isFlipped;
    renderedCamera.set(targetCamera);
    isRenderPending.set(false);
    if (isGestureActive.get()) return;

    // An animation that starts outside the new canvas would show an unrendered area.
    const startsOffCanvas = exceedsCanvas({ ...targetCamera, ...transform.get() }, targetCamera);
    const target = pickTransform(targetCamera);
    transform.set(hasFlipped || startsOffCanvas ? target : withTiming(target, TIMING_CONFIG));
  }, [targetCamera, renderedCamera, transform, isGestureActive, isRenderPending]);

  const gesture = useMemo(
    () =>
      createFieldGesture({
        renderedCamera,
        transform,
        touch,
        isGestureActive,
        isRenderPending,
        baseScale,
        moveSelection,
        commitCamera: (camera) =>
          updateView({ zoom: camera.scale / baseScale, panCenter: getCameraCenter(camera) }),
      }),
    [
      renderedCamera,
      transform,
      touch,
      isGestureActive,
      isRenderPending,
      baseScale,
      moveSelection,
      updateView,
    ],
  );

  return { transform, gesture };
}
