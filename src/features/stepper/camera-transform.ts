import { Easing } from "react-native-reanimated";

import type { Camera } from "@/diagram/camera";

export const TIMING_CONFIG = { duration: 180, easing: Easing.out(Easing.quad) };

/** The camera properties that gestures and animations change. */
export type CameraTransform = Pick<Camera, "x" | "y" | "scale">;

export function pickTransform({ x, y, scale }: Camera): CameraTransform {
  "worklet";
  return { x, y, scale };
}
