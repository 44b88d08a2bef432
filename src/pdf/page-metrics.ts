import { estimateTextWidth } from "@/diagram/text-metrics";

// Sizes are CSS pixels (96 per inch) on Letter paper. WebKit prints at a larger scale and does not
// repeat `<thead>`, so pagination is manual and uses 90% of the page height.

export const PAGE_MARGIN_POINTS = 36;
/** The minimum content width across A4 paper and WebKit's scale. */
export const PAGE_WIDTH = 670;
export const PAGE_HEADER_HEIGHT = 54;
export const BODY_HEIGHT = 810;

export const FONT_SIZE = 11.5;
export const LINE_HEIGHT = 15;

/** Width of the system fonts relative to the font that `estimateTextWidth` models. */
const FONT_WIDTH_RATIO = 0.92;

/** Returns an upper estimate of the line count of `text` when word-wrapped to `maxWidth`. */
export function estimateLineCount(text: string, maxWidth: number, fontSize = FONT_SIZE): number {
  const spaceWidth = estimateTextWidth(" ", fontSize * FONT_WIDTH_RATIO);
  let lineCount = 0;
  let lineWidth = Infinity;
  for (const word of text.split(/\s+/).filter(Boolean)) {
    const wordWidth = estimateTextWidth(word, fontSize * FONT_WIDTH_RATIO);
    if (lineWidth + spaceWidth + wordWidth <= maxWidth) {
      lineWidth += spaceWidth + wordWidth;
    } else if (wordWidth <= maxWidth) {
      lineCount++;
      lineWidth = wordWidth;
    } else {
      // A word that breaks can leave up to one character of each line unused.
      lineCount += Math.ceil(wordWidth / (maxWidth - fontSize));
      lineWidth = maxWidth;
    }
  }
  return lineCount;
}
