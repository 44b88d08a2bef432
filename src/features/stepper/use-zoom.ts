import { useCallback, useLayoutEffect } from "react";

import type { Size } from "@/diagram/geometry";
import { getInitialZoom, getNextZoom } from "@/diagram/stepper-camera";
import { useAppState } from "@/state/use-store";

export function useZoom(size: Size | null, isLandscape: boolean) {
  const selectedZoom = useAppState((state) => state.stepper.zoom);
  const updateView = useAppState((state) => state.updateView);
  const zoom = selectedZoom ?? (size ? getInitialZoom(size, isLandscape) : 1);

  // An orientation change resets the view, because each orientation has its own initial zoom.
  useLayoutEffect(() => updateView({ zoom: null, panCenter: null }), [isLandscape, updateView]);

  const cycleZoom = useCallback(() => {
    if (size) updateView({ zoom: getNextZoom(zoom, size, isLandscape), panCenter: null });
  }, [size, zoom, isLandscape, updateView]);

  return { zoom, cycleZoom };
}
