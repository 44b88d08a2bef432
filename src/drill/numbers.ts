export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Rounds `steps` to the nearest 0.25. Ties round up. */
export function roundToQuarter(steps: number): number {
  return Math.round(steps * 4) / 4;
}

const ASCII_FRACTIONS: Readonly<Record<string, string>> = {
  "¼": " 1/4",
  "½": " 1/2",
  "¾": " 3/4",
  "⁄": "/",
};
const DECIMAL_PATTERN = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*\/\s*(\d+)$/;

/** Parses `2.25`, `2,25`, `2 1/4`, `2¼` or `.5`. Returns null for other text, negatives included. */
export function parseNumber(text: string): number | null {
  const asciiText = text.replace(/[¼½¾⁄]/g, (symbol) => ASCII_FRACTIONS[symbol] ?? symbol).trim();
  if (DECIMAL_PATTERN.test(asciiText)) return Number(asciiText.replace(",", "."));

  const match = FRACTION_PATTERN.exec(asciiText);
  if (!match) return null;
  const [, integerPart = "0", numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  // An improper fraction is ambiguous: `21/4` may be `2 1/4` without its space.
  return fraction < 1 ? Number(integerPart) + fraction : null;
}
