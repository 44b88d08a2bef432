import type { Size } from "./geometry";

/** Advance widths in em by character class, rounded up from Montserrat's. */
const CHARACTER_CLASSES = [
  { pattern: /[ .,:;'!|()ijlI·‹›]/, widthEm: 0.32 },
  { pattern: /[ftr1-]/, widthEm: 0.43 },
  { pattern: /[mwMW@%]/, widthEm: 1.1 },
  { pattern: /[A-ZÀ-Þ]/, widthEm: 0.78 },
  { pattern: /[\0-\u024F]/, widthEm: 0.66 },
];
const NON_LATIN_WIDTH_EM = 1.25;

const widthCache = new Map<string, number>();

function getCharacterWidthEm(character: string): number {
  let widthEm = widthCache.get(character);
  if (widthEm === undefined) {
    const characterClass = CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character));
    widthEm = characterClass?.widthEm ?? NON_LATIN_WIDTH_EM;
    widthCache.set(character, widthEm);
  }
  return widthEm;
}

/** An estimate, because neither react-native-svg nor expo-print can measure before rendering. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSize;
}

export function estimateTextSize(text: string, fontSize: number): Size {
  return { width: estimateTextWidth(text, fontSize), height: fontSize + 2 };
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits in `maxWidth`. */
export function fitFontSize(text: string, maxFontSize: number, maxWidth: number): number {
  return Math.min(maxFontSize, maxWidth / estimateTextWidth(text, 1));
}
