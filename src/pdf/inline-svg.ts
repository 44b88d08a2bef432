import type { Scene } from "@/diagram/shapes";
import {
  buildSvgElements,
  formatViewBox,
  type DiagramColors,
  type SvgElement,
} from "@/diagram/svg";

import { html, type SafeHtml } from "./html";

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

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, "-$&").toLowerCase();
}

function renderElement({ tag, attributes, text }: SvgElement): SafeHtml {
  const attributeHtml = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => html` ${convertToKebabCase(name)}="${value}"`);
  return html`<${tag}${attributeHtml}>${text}</${tag}>`;
}

export function renderInlineSvg({ camera, shapes }: Scene): SafeHtml {
  // The one-step grid is too dense to print legibly at card size.
  const printedShapes = shapes.filter((shape) => shape.role !== "stepGrid");
  const elements = buildSvgElements(printedShapes, PRINT_COLORS).map(renderElement);
  return html`<svg viewBox="${formatViewBox(camera)}">${elements}</svg>`;
}
