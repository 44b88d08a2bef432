/** Longer lines are truncated before any pattern runs, which keeps parsing time linear. */
export const MAX_LINE_LENGTH = 400;

const QUOTES_AND_ZERO_WIDTH = /["“”\uFEFF\u200B\u200E\u200F\u00AD]/g;
const UNICODE_DASHES = /[\u2010-\u2015\u2212]/g;
const UNICODE_SPACES = /[\u00A0\u2000-\u200A\u202F]/g;
const LINE_BREAKS = /[\n\r\f\v\u2028\u2029]+/;

// Text copied from a PDF can lose the line break before a footer or after a header.
const FOOTER_START = /(?:performer|printed) ?:/gi;
const HEADER_END = /front-back(?= ?\d)/gi;

/** In a comma-delimited line, ` ,5` is a padded cell followed by 5, not the decimal 0.5. */
function trimCommaDelimitedCells(line: string): string {
  return /^\w+ ?,/.test(line) ? line.replace(/ ,/g, ",") : line;
}

/** Splits `text` into non-empty lines, without the artifacts of PDF viewers and spreadsheets. */
export function normalizeLines(text: string): string[] {
  return text
    .replace(QUOTES_AND_ZERO_WIDTH, "")
    .replace(UNICODE_DASHES, "-")
    .replace(UNICODE_SPACES, " ")
    .replace(/ {2,}/g, " ")
    .replace(FOOTER_START, "\n$&")
    .replace(HEADER_END, "$&\n")
    .split(LINE_BREAKS)
    .map((line) => line.trim().slice(0, MAX_LINE_LENGTH + 1))
    .map(trimCommaDelimitedCells)
    .filter((line) => /[^\s,;|]/.test(line));
}
