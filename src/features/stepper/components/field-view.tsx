import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { ShapeLayer } from "@/components/shape-layer";
import { getCanvasRect } from "@/diagram/canvas";
import { buildYardNumberRows } from "@/diagram/field-labels";
import { buildFieldShapes } from "@/diagram/field-shapes";
import type { Size } from "@/diagram/geometry";
import { createMarkers, type Adjacent } from "@/diagram/markers";
import { getTargetCamera } from "@/diagram/stepper-camera";
import { buildStepperScene } from "@/diagram/stepper-scene";
import { formatSetForScreenReader } from "@/drill/format";
import type { SetEntry } from "@/drill/set";
import type { FieldNames } from "@/drill/settings";
import { useAppState, useSettings } from "@/state/use-store";

import { useSelection } from "../selection-context";
import { useAnimatedCamera } from "../use-animated-camera";
import { AnimatedDot } from "./animated-dot";

interface Props {
  readonly size: Size;
  readonly zoom: number;
}

export function FieldView({ size, zoom }: Props) {
  const selection = useSelection();
  const settings = useSettings();
  const { hashType } = settings;
  const { panCenter, marcherView: isFlipped, showHalfway } = useAppState((state) => state.stepper);

  const markers = useMemo(() => createMarkers(selection, hashType), [selection, hashType]);
  const camera = useMemo(
    () => getTargetCamera(markers, size, { zoom, panCenter, isFlipped }),
    [markers, size, zoom, panCenter, isFlipped],
  );
  const { transform, gesture } = useAnimatedCamera(camera);
  const renderedScale = camera.scale;
  const fieldShapes = useMemo(
    () => [...buildFieldShapes(renderedScale, hashType), ...buildYardNumberRows(renderedScale)],
    [renderedScale, hashType],
  );
  const scene = buildStepperScene(markers, camera, settings, showHalfway);
  const canvas = getCanvasRect(camera);

  // `canvasStyle` maps the canvas to step units, and `cameraStyle` maps steps to the screen. They
  // are independent, so a React render during a gesture causes no flicker.
  const canvasStyle = {
    transform: [{ scale: 1 / renderedScale }, { translateX: canvas.x }, { translateY: canvas.y }],
  };
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: -x }, { translateY: -y }, { scale }] };
  });
  // Hash names follow only vertical panning, and are hidden while the scale is changing.
  const hashNameStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(transform.get().scale - renderedScale) < 0.01 ? 1 : 0,
    transform: [{ translateY: -transform.get().y }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="img"
        accessible
        aria-label={describeField(selection, settings, isFlipped)}
        collapsable={false}
        className="flex-1"
      >
        <View className="pointer-events-none flex-1">
          <Animated.View style={[styles.layer, cameraStyle]}>
            <View style={[styles.layer, canvasStyle]}>
              <ShapeLayer {...canvas} shapes={fieldShapes} />
            </View>
            <View style={[styles.layer, canvasStyle]}>
              <ShapeLayer {...canvas} shapes={scene.markerShapes} />
            </View>
          </Animated.View>
          <Animated.View style={[styles.layer, hashNameStyle]}>
            <View style={{ transform: [{ translateY: camera.y }] }}>
              <ShapeLayer x={0} y={0} {...size} shapes={scene.hashNameShapes} />
            </View>
          </Animated.View>
          <View style={styles.layer}>
            <ShapeLayer x={0} y={0} {...size} shapes={scene.edgeShapes} />
          </View>
          <AnimatedDot
            key={`${selection.song.id} ${isFlipped}`}
            point={markers.current.point}
            camera={camera}
            transform={transform}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

function describeField(sets: Adjacent<SetEntry>, names: FieldNames, isFlipped: boolean): string {
  const sentences = [
    `The field, seen from the ${isFlipped ? "back" : "front"}`,
    `Now: ${formatSetForScreenReader(sets.current, names)}`,
  ];
  if (sets.previous) sentences.push(`Before: ${formatSetForScreenReader(sets.previous, names)}`);
  if (sets.next) sentences.push(`Then: ${formatSetForScreenReader(sets.next, names)}`);
  return sentences.join(". ");
}

const styles = StyleSheet.create({
  // No `right` or `bottom`: a canvas larger than the viewport must not be shrunk to fit.
  layer: { position: "absolute", top: 0, left: 0, transformOrigin: "top left" },
});
