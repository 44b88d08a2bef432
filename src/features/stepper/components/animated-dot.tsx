import { useLayoutEffect, useMemo } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { ShapeLayer } from "@/components/shape-layer";
import { projectPoint, type Camera } from "@/diagram/camera";
import { buildDotShapes, getDotRadius } from "@/diagram/dots";
import type { Point } from "@/drill/field";

import { TIMING_CONFIG, type CameraTransform } from "../camera-transform";

const DOT_RECT = { x: -12, y: -12, width: 24, height: 24 };
const BASE_STYLE = { position: "absolute", left: DOT_RECT.x, top: DOT_RECT.y } as const;

interface Props {
  readonly point: Point;
  readonly camera: Camera;
  readonly transform: SharedValue<CameraTransform>;
}

/** The current set's dot. It animates in a straight line when `point` changes. */
export function AnimatedDot({ point, camera: { scale, isFlipped }, transform }: Props) {
  const { x, y } = projectPoint(point, { scale: 1, isFlipped });
  const positionSteps = useSharedValue({ x, y });
  useLayoutEffect(() => {
    positionSteps.set(withTiming({ x, y }, TIMING_CONFIG));
  }, [positionSteps, x, y]);

  const animatedStyle = useAnimatedStyle(() => {
    const position = positionSteps.get();
    const camera = transform.get();
    return {
      transform: [
        { translateX: position.x * camera.scale - camera.x },
        { translateY: position.y * camera.scale - camera.y },
      ],
    };
  });
  const shapes = useMemo(
    () => buildDotShapes({ kind: "current", x: 0, y: 0, radius: getDotRadius(scale) }),
    [scale],
  );

  return (
    <Animated.View style={[BASE_STYLE, animatedStyle]}>
      <ShapeLayer {...DOT_RECT} shapes={shapes} />
    </Animated.View>
  );
}
