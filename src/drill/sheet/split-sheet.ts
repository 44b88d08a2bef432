import { HASH_TYPES, type HashType } from "../field";
import { MAX_INPUT_BYTES } from "../limits";
import { MAX_LINE_LENGTH, normalizeLines } from "./normalize-lines";
import { parseHeader, type CountsColumn } from "./parse-counts";
import { UNKNOWN_PERFORMER, parsePerformerLine, type PerformerIdentity } from "./parse-performer";
import { FRONT_TO_BACK_PATTERN, HASH_TYPE_PATTERNS } from "./tokens";

/** An unparsed line that may be a set, with the header that applies to it. */
export interface SheetRow {
  readonly text: string;
  readonly header: string;
  readonly countsColumn: CountsColumn;
}

export interface Performer extends PerformerIdentity {
  readonly rows: SheetRow[];
}

interface Sheet {
  readonly performers: readonly Performer[];
  /** The hash types that the text mentions. */
  readonly hashTypes: readonly HashType[];
}

const PRINTED_LINE = /^\W*printed *:/i;
/** Captures the text after a leading label. A page number such as `1 of 2` does not match. */
const LABELED_LINE = /^[\s,;|]*(?:set\s*)?#?\d{1,3}[a-z]?[.)]?[\s,;:|·]+(?!(?:of|\/) *\d+$)(\S.*)/i;
const DIGIT_OR_KEYWORD = /\d|\b(?:side|left|right|steps?|hash|sideline|hold|same)\b/i;
const YARD_LINE_TEXT = /\d *(?:yd|yard)\W*(?:ln|line)|\d *(?:steps? +)?(?:in|out)side\b/i;

export function exceedsSizeLimit(text: string): boolean {
  return text.length > MAX_INPUT_BYTES || new TextEncoder().encode(text).length > MAX_INPUT_BYTES;
}

/** Groups the rows of `text` by performer, without parsing them. */
export function splitSheet(text: string): Sheet {
  const performersByKey = new Map<string, Performer>();
  let pendingRows: SheetRow[] = [];
  let headingPerformer = UNKNOWN_PERFORMER;
  let header = "";
  let countsColumn: CountsColumn = "noHeader";

  function assignPendingRows(identity: PerformerIdentity) {
    if (pendingRows.length === 0) return;
    const performer = performersByKey.get(identity.key) ?? { ...identity, rows: [] };
    for (const row of pendingRows) performer.rows.push(row);
    performersByKey.set(identity.key, performer);
    pendingRows = [];
  }

  const lines = normalizeLines(text);
  for (const [index, line] of lines.entries()) {
    const headerColumn = parseHeader(line);
    const identity = parsePerformerLine(line);
    if (headerColumn) {
      header = line;
      countsColumn = headerColumn;
    } else if (identity) {
      // Followed by `Printed:`, a performer line is a footer and applies to the rows above it.
      const isFooter = PRINTED_LINE.test(lines[index + 1] ?? "");
      assignPendingRows(isFooter ? identity : headingPerformer);
      headingPerformer = isFooter ? UNKNOWN_PERFORMER : identity;
    } else if (isCandidateRow(line)) {
      pendingRows.push({ text: line, header, countsColumn });
    }
  }
  assignPendingRows(headingPerformer);

  return {
    performers: [...performersByKey.values()],
    hashTypes: HASH_TYPES.filter((hashType) => HASH_TYPE_PATTERNS[hashType].test(text)),
  };
}

/** Writes `rows` and their headers as text that `splitSheet` splits into the same rows. */
export function serializeRows(rows: readonly SheetRow[]): string {
  const lines: string[] = [];
  let currentHeader = "";
  for (const { text, header } of rows) {
    if (header !== currentHeader) lines.push(header);
    currentHeader = header;
    lines.push(text);
  }
  return lines.join("\n");
}

function isCandidateRow(line: string): boolean {
  if (line.length > MAX_LINE_LENGTH) return true;
  if (FRONT_TO_BACK_PATTERN.test(line) || YARD_LINE_TEXT.test(line)) return true;
  const textAfterLabel = LABELED_LINE.exec(line)?.[1] ?? "";
  return DIGIT_OR_KEYWORD.test(textAfterLabel);
}
