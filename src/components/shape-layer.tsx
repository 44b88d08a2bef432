import { memo, useMemo, type ElementType } from "react";
import Svg, { Circle, Path, Text } from "react-native-svg";

import type { Rect } from "@/diagram/geometry";
import type { Shape } from "@/diagram/shapes";
import {
  HALO_WIDTH,
  buildSvgElement,
  formatViewBox,
  type DiagramColors,
  type SvgElement,
} from "@/diagram/svg";
import { DIAGRAM_FONT } from "@/ui/fonts";
import { usePalette } from "@/ui/palette";

const SVG_COMPONENTS: Readonly<Record<SvgElement["tag"], ElementType>> = {
  path: Path,
  circle: Circle,
  text: Text,
};

/** Takes the attributes as flat props, so that `memo` skips an element whose values are unchanged. */
const ShapeElement = memo(function ShapeElement({
  tag,
  text,
  ...props
}: Omit<SvgElement, "attributes">) {
  const Component = SVG_COMPONENTS[tag];
  return (
    <Component fontFamily={text && DIAGRAM_FONT} {...props}>
      {text}
    </Component>
  );
});

function renderShapes(shapes: readonly Shape[], colors: DiagramColors) {
  const haloProps = { stroke: colors.field, strokeWidth: HALO_WIDTH, strokeLinejoin: "round" };
  return shapes.flatMap((shape, index) => {
    const { attributes, ...element } = buildSvgElement(shape, colors);
    const node = <ShapeElement key={index} {...element} {...attributes} />;
    if (shape.kind !== "text" || shape.isOutsideField) return node;
    // react-native-svg does not support `paint-order`, so the halo is a second element.
    return [
      <ShapeElement key={`halo-${index}`} {...element} {...attributes} {...haloProps} />,
      node,
    ];
  });
}

interface Props extends Rect {
  readonly shapes: readonly Shape[];
}

/** Renders one rectangle of diagram space at 1:1, in the theme's colors. */
export const ShapeLayer = memo(function ShapeLayer({ shapes, ...rect }: Props) {
  const palette = usePalette();
  const children = useMemo(() => renderShapes(shapes, palette), [shapes, palette]);
  return (
    <Svg width={rect.width} height={rect.height} viewBox={formatViewBox(rect)}>
      {children}
    </Svg>
  );
});
