import type { ErrorResult } from "../validation-errors";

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
const DIGIT = /\p{N}/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const NUMBER_TOKEN = /^[+-]?\d+(?:[.,]\d+)?$/;

/** Parses the counts from `cells`, the text between a row's label and coordinate. Null if absent. */
export function parseCounts(cells: string, column: CountsColumn): number | null | ErrorResult {
  const matchWithUnit = COUNTS_WITH_UNIT.exec(cells);
  if (matchWithUnit) return Number(matchWithUnit[1]);
  if (column === "absent" || column === "afterCoordinate") return null;
  if (column === "last" && EMPTY_LAST_CELL.test(cells)) return null;

  // In tab- or semicolon-delimited text, a comma is a decimal separator.
  const delimiter = /[\t;]/.test(cells) ? /[\s;:|·()]+/ : /[\s,:|·()]+/;
  const tokens = cells.replace(MEASURES_AND_TEMPOS, " measure ").split(delimiter);
  const countsToken = findCountsToken(tokens, column);
  if (countsToken === undefined || !DIGIT.test(countsToken)) return null;
  if (NUMBER_TOKEN.test(countsToken)) return Number(countsToken.replace(",", "."));
  return { errorMessage: `“${countsToken}” is not a number of counts.` };
}

function findCountsToken(tokens: readonly string[], column: "first" | "last" | "noHeader") {
  switch (column) {
    case "first":
      return tokens.find((token) => DIGIT.test(token));
    case "noHeader":
      return tokens.findLast((token) => DIGIT.test(token));
    case "last":
      // Not the last number: if the counts cell holds text, that number is the measure.
      return tokens.findLast((token) => LETTER_OR_DIGIT.test(token));
  }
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
