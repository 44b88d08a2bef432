/**
 * The location of the counts in a row. `first` and `last` refer to the numbers between the label
 * and the coordinate.
 */
export type CountsColumn = "first" | "last" | "afterCoordinate" | "absent" | "noHeader";

// No word boundaries: text copied from a PDF joins headings, as in `Set Countsside 1-side 2`.
const SET_HEADING = /^\W*(?:set|page|pg)/i;
const COUNTS_HEADING = /count|cts|cnts|beats/i;
const MEASURE_HEADING = /meas|\bmm\b|\bbars?\b/i;
const COORDINATE_HEADING = /side|left|front|yard|position|coordinate/i;
const BOTH_AXIS_HEADINGS = /(?:side|left|yard).*(?:front|home|hash)/i;
const NUMBERED_SIDES = /s(?:ide)?[\s_]*[12]/gi;

/** Returns the counts column that the header `line` defines, or null if it is not a header. */
export function parseHeader(line: string): CountsColumn | null {
  if (!SET_HEADING.test(line) || /\d/.test(line.replace(NUMBERED_SIDES, ""))) return null;

  const countsIndex = line.search(COUNTS_HEADING);
  // Requiring both axes stops a title such as "Set coordinates" from matching as a header.
  if (countsIndex < 0) return BOTH_AXIS_HEADINGS.test(line) ? "absent" : null;

  const [headingsBeforeCoordinate = ""] = line.split(COORDINATE_HEADING);
  if (countsIndex > headingsBeforeCoordinate.length) return "afterCoordinate";
  return headingsBeforeCoordinate.search(MEASURE_HEADING) > countsIndex ? "first" : "last";
}

const COUNTS_WITH_UNIT = /(?<![\w.-])(-?\d+(?:\.\d+)?) *(?:counts?|cts?)\b[\s,;:|·.)]*$/i;
const MEASURES_AND_TEMPOS = /\d+(?: +- +|- ?)(?:\d+|end)|\d+ *bpm|\bsub *\d+/gi;
const EMPTY_LAST_CELL = /([\t,;|]) *\1 *$/;
const NUMBER_TOKEN = /^[+-]?\d+(?:[.,]\d+)?$/;

/** Parses the counts from `cells`, the text between a row's label and coordinate. Null if absent. */
export function parseCounts(cells: string, column: CountsColumn): number | null {
  const matchWithUnit = COUNTS_WITH_UNIT.exec(cells);
  if (matchWithUnit) return Number(matchWithUnit[1]);
  if (column === "absent" || column === "afterCoordinate") return null;
  if (column === "last" && EMPTY_LAST_CELL.test(cells)) return null;

  // In tab- or semicolon-delimited text, a comma is a decimal separator.
  const delimiter = /[\t;]/.test(cells) ? /[\s;:|·()]+/ : /[\s,:|·()]+/;
  const numberTokens = cells
    .replace(MEASURES_AND_TEMPOS, " ")
    .split(delimiter)
    .filter((token) => NUMBER_TOKEN.test(token));
  const countsToken = numberTokens.at(column === "first" ? 0 : -1);
  return countsToken === undefined ? null : Number(countsToken.replace(",", "."));
}

const LEADING_COUNTS = /^(\d+)(?:\.0+)?(?: *(counts?|cts?))?(?:[\s,;|]+|$)/i;

/** Splits `text`, which follows a row's coordinate, into optional counts and a comment. */
export function parseTrailingCells(text: string, column: CountsColumn) {
  const trimmedText = text.replace(/[\s,;|]+$/, "");
  const [countsText, digits, unit] = LEADING_COUNTS.exec(trimmedText) ?? [];
  if (countsText && (unit || column === "afterCoordinate")) {
    return { counts: Number(digits), comment: trimmedText.slice(countsText.length) };
  }
  return { counts: null, comment: trimmedText };
}
