import type { Rect } from "./geometry";
import {
  SHAPE_STYLES,
  roundToHundredth,
  type CircleShape,
  type ColorToken,
  type PathShape,
  type Shape,
  type ShapeStyle,
  type TextShape,
} from "./shapes";

export type DiagramColors = Readonly<Record<ColorToken, string>>;

/** A renderer-independent SVG element, for react-native-svg on screen and for markup in the PDF. */
export interface SvgElement {
  readonly tag: Shape["kind"];
  readonly attributes: Readonly<Record<string, string | number | undefined>>;
  readonly text?: string;
  readonly testID?: string;
}

/** Stroke width of the field-colored outline that separates text from the lines behind it. */
export const HALO_WIDTH = 3.5;
/** Distance from the vertical center of a digit to its baseline. */
const BASELINE_OFFSET_EM = 0.35;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

export function formatViewBox({ x, y, width, height }: Rect): string {
  return [x, y, width, height].map(roundToHundredth).join(" ");
}

export function buildSvgElement(shape: Shape, colors: DiagramColors): SvgElement {
  switch (shape.kind) {
    case "path":
      return buildPathElement(shape, colors);
    case "circle":
      return buildCircleElement(shape, colors);
    case "text":
      return buildTextElement(shape, colors);
  }
}

function getStyleAttributes(style: ShapeStyle, colors: DiagramColors, scale = 1) {
  const lineCap = style.hasRoundCaps ? "round" : undefined;
  return {
    fill: style.fill ? colors[style.fill] : "none",
    stroke: style.stroke && colors[style.stroke],
    strokeWidth: style.strokeWidth && style.strokeWidth / scale,
    strokeOpacity: style.strokeOpacity,
    strokeLinecap: lineCap,
    strokeLinejoin: lineCap,
  };
}

function buildPathElement(shape: PathShape, colors: DiagramColors): SvgElement {
  const { role, d, scale, testID } = shape;
  const transform = scale && `scale(${scale})`;
  const attributes = { d, transform, ...getStyleAttributes(SHAPE_STYLES[role], colors, scale) };
  return { tag: "path", attributes, testID };
}

function buildCircleElement(shape: CircleShape, colors: DiagramColors): SvgElement {
  const attributes = {
    cx: roundToHundredth(shape.x),
    cy: roundToHundredth(shape.y),
    r: roundToHundredth(shape.radius),
    ...getStyleAttributes(SHAPE_STYLES[shape.role], colors),
  };
  return { tag: "circle", attributes, testID: shape.testID };
}

function buildTextElement(shape: TextShape, colors: DiagramColors): SvgElement {
  const { role, text, bounds, fontSize, anchor = "middle" } = shape;
  const attributes = {
    x: roundToHundredth(bounds.x + bounds.width * ANCHOR_FRACTIONS[anchor]),
    y: roundToHundredth(bounds.y + bounds.height / 2 + fontSize * BASELINE_OFFSET_EM),
    fontSize: roundToHundredth(fontSize),
    textAnchor: anchor,
    fill: getStyleAttributes(SHAPE_STYLES[role], colors).fill,
  };
  return { tag: "text", text, attributes };
}
