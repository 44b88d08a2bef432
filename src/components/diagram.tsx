import { useMemo } from "react";
import { View, type ViewProps } from "react-native";

import type { Size } from "@/diagram/geometry";
import type { Scene } from "@/diagram/shapes";
import { useLayoutSize } from "@/ui/use-size";

import { ShapeLayer } from "./shape-layer";

interface Props extends Pick<ViewProps, "className" | "style"> {
  /** The accessible name. Without it, the diagram is hidden from screen readers. */
  readonly description?: string;
  buildScene(size: Size): Scene;
}

/** Measures its own size, and renders the scene built for that size. */
export function Diagram({ description, buildScene, className = "", style }: Props) {
  const [size, onLayout] = useLayoutSize();
  const scene = useMemo(() => size && buildScene(size), [size, buildScene]);
  const accessibilityProps: ViewProps = description
    ? { role: "img", accessible: true, "aria-label": description }
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} className={`overflow-hidden ${className}`} style={style}>
      <View onLayout={onLayout} className="pointer-events-none absolute inset-0 web:select-none">
        {scene && <ShapeLayer {...scene.camera} shapes={scene.shapes} />}
      </View>
    </View>
  );
}
