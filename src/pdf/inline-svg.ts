import type { Scene } from "@/diagram/shapes";
import { buildSvgElement, formatViewBox, type DiagramColors, type SvgElement } from "@/diagram/svg";

import { html, renderAttributes, type SafeHtml } from "./html";

/** Grayscale is sufficient because the three dots differ in shape. */
const PRINT_COLORS: DiagramColors = {
  background: "#fff",
  field: "#fff",
  lines: "#777",
  grid: "#999",
  text: "#000",
  muted: "#333",
  accent: "#000",
  previous: "#000",
  next: "#000",
};

const SVG_ATTRIBUTE_NAMES: Readonly<Record<string, string>> = {
  fontSize: "font-size",
  strokeLinecap: "stroke-linecap",
  strokeLinejoin: "stroke-linejoin",
  strokeOpacity: "stroke-opacity",
  strokeWidth: "stroke-width",
  textAnchor: "text-anchor",
};

function renderElement({ tag, attributes, text }: SvgElement): SafeHtml {
  return html`<${tag}${renderAttributes(attributes, SVG_ATTRIBUTE_NAMES)}>${text}</${tag}>`;
}

export function renderInlineSvg({ camera, shapes }: Scene): SafeHtml {
  // The one-step grid is too dense to print legibly at card size.
  const printedShapes = shapes.filter((shape) => shape.role !== "stepGrid");
  const elements = printedShapes.map((shape) =>
    renderElement(buildSvgElement(shape, PRINT_COLORS)),
  );
  return html`<svg viewBox="${formatViewBox(camera)}">${elements}</svg>`;
}
