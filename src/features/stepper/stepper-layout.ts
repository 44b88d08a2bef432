import type { Size } from "@/diagram/geometry";
import { FIELD_MARGINS } from "@/diagram/stepper-camera";
import { fitFontSize } from "@/diagram/text-metrics";
import { REFERENCES, SIDES } from "@/drill/field";
import { clamp } from "@/drill/numbers";
import { getFieldPartName, type FieldNames } from "@/drill/settings";

const MIN_FIELD_HEIGHT = 200 + FIELD_MARGINS.top + FIELD_MARGINS.bottom;
/** Portrait: the header, buttons and tab bar. Landscape: only the buttons. */
const CONTROLS_HEIGHT = { portrait: 181, landscape: 76 };
/** Card height without the two coordinate rows. In landscape each move has a third line. */
const CARD_BASE_HEIGHT = { portrait: 208, landscape: 246 };
const MAX_CARD_WIDTH = 640;
/** Combined width of the margins, padding and icon in a coordinate row. */
const COORDINATE_INSET = 82;
const MIN_SINGLE_LINE_FONT_SIZE = 17;
/** Width of Source Sans relative to the font that `fitFontSize` models. */
const FONT_WIDTH_RATIO = 0.8;
/** Less than 2, because word wrapping leaves part of each line unused. */
const TWO_LINE_WIDTH_FACTOR = 1.5;

function listLongestCoordinates(names: FieldNames): string[] {
  return [
    ...SIDES.map((side) => `${getFieldPartName(side, names)} · 3.75 outside the 45`),
    ...REFERENCES.map((reference) => `13.75 in front of ${getFieldPartName(reference, names)}`),
  ];
}

function fitCommonFontSize(lines: readonly string[], maxFontSize: number, maxWidth: number) {
  return Math.min(...lines.map((line) => fitFontSize(line, maxFontSize, maxWidth)));
}

/** The result does not depend on the current set, so the card's height is constant across steps. */
export function getStepperLayout(screen: Size, textScale: number, names: FieldNames) {
  const isLandscape = screen.width > screen.height;
  const cardWidth = isLandscape
    ? clamp(screen.width * 0.38, 320, 460)
    : Math.min(screen.width, MAX_CARD_WIDTH);
  const lineWidth = (cardWidth - COORDINATE_INSET) / FONT_WIDTH_RATIO / textScale;
  const preferredFontSize = clamp(cardWidth / 16.5, 20, 30);

  const minFontSize = fitCommonFontSize(
    listLongestCoordinates(names),
    preferredFontSize,
    lineWidth,
  );
  const needsTwoLines = minFontSize * textScale < MIN_SINGLE_LINE_FONT_SIZE;
  const maxFontSize = needsTwoLines ? preferredFontSize * 0.85 : preferredFontSize;
  const maxTextWidth = needsTwoLines ? lineWidth * TWO_LINE_WIDTH_FACTOR : lineWidth;
  const lineHeight = Math.round(maxFontSize * 1.22);
  const coordinateHeight = lineHeight * textScale * (needsTwoLines ? 2 : 1);

  const orientation = isLandscape ? "landscape" : "portrait";
  const cardHeight = CARD_BASE_HEIGHT[orientation] * textScale + coordinateHeight * 2;
  const remainingHeight = screen.height - CONTROLS_HEIGHT[orientation] - cardHeight;

  return {
    isLandscape,
    cardWidth,
    coordinateHeight,
    /** If true, a Moves button replaces the two move rows. */
    isCollapsed: remainingHeight < (isLandscape ? 0 : MIN_FIELD_HEIGHT),
    getCoordinateStyle: (lines: readonly string[]) => ({
      lineHeight,
      fontSize: fitCommonFontSize(lines, maxFontSize, maxTextWidth),
    }),
  };
}

export interface LayoutProps {
  readonly layout: ReturnType<typeof getStepperLayout>;
}
