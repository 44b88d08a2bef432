import { memo, useMemo, type ElementType } from "react";
import Svg, { Circle, Path, Text } from "react-native-svg";

import type { Rect } from "@/diagram/geometry";
import type { Shape } from "@/diagram/shapes";
import { buildSvgElements, formatViewBox, type SvgElement } from "@/diagram/svg";
import { DIAGRAM_FONT } from "@/ui/fonts";
import { usePalette } from "@/ui/palette";

const SVG_COMPONENTS: Readonly<Record<SvgElement["tag"], ElementType>> = {
  path: Path,
  circle: Circle,
  text: Text,
};

function renderElement({ tag, attributes, text, testID }: SvgElement, index: number) {
  const Component = SVG_COMPONENTS[tag];
  return (
    <Component key={index} testID={testID} fontFamily={text && DIAGRAM_FONT} {...attributes}>
      {text}
    </Component>
  );
}

interface Props extends Rect {
  readonly shapes: readonly Shape[];
}

/** Renders one rectangle of diagram space at 1:1, in the theme's colors. */
export const ShapeLayer = memo(function ShapeLayer({ shapes, ...rect }: Props) {
  const palette = usePalette();
  const children = useMemo(
    () => buildSvgElements(shapes, palette).map(renderElement),
    [shapes, palette],
  );
  return (
    <Svg width={rect.width} height={rect.height} viewBox={formatViewBox(rect)}>
      {children}
    </Svg>
  );
});
