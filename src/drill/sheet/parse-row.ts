import { clampToField, convertTo45YardLine } from "../corrections";
import { formatCoordinateParts } from "../format";
import { INVALID_LABEL_MESSAGE, parseLabel, type Label } from "../label";
import { setEntrySchema, type SetEntry } from "../set";
import type { FieldNames } from "../settings";
import { joinWithDots } from "../text";
import { getFirstErrorMessage, type ErrorResult } from "../validation-errors";
import { MAX_LINE_LENGTH } from "./normalize-lines";
import { parseCoordinate } from "./parse-coordinate";
import { parseCounts, parseTrailingCells } from "./parse-counts";
import type { SheetRow } from "./split-sheet";

export interface ParsedRow {
  readonly entry: SetEntry;
  /** One user-facing message for each difference between `entry` and the source text. */
  readonly warnings: readonly string[];
}

const LABEL_CELL = /^[\s,;|]*(?:set\s*)?#?\s*([^\s,;:|·]*?)[.)]?(?=[\s,;:|·]|$)/i;

function splitLabelCell(text: string) {
  const [labelCell = "", labelText = ""] = LABEL_CELL.exec(text) ?? [];
  return { labelText, remainingCells: text.slice(labelCell.length) };
}

/** Parses only the label of `row`, whether or not the rest of the row is valid. */
export function parseRowLabel(row: SheetRow): Label | null {
  return parseLabel(splitLabelCell(row.text).labelText);
}

export function parseRow(row: SheetRow, names: FieldNames): ParsedRow | ErrorResult {
  if (row.text.length > MAX_LINE_LENGTH) {
    return { errorMessage: "It is too long for one set. Give each set its own line." };
  }
  const parsed = parseCoordinate(row.text);
  if ("errorMessage" in parsed) return parsed;

  const { labelText, remainingCells } = splitLabelCell(parsed.textBefore);
  if (labelText === "") return { errorMessage: "It has no set number." };
  const label = parseLabel(labelText);
  if (!label) return { errorMessage: `“${labelText}” is not a set. ${INVALID_LABEL_MESSAGE}` };

  const warnings = [...parsed.warnings];
  let { coordinate } = parsed;
  const converted = coordinate.lrDir === "outside" ? convertTo45YardLine(coordinate) : null;
  if (converted) {
    warnings.push(`Same spot as ${formatCoordinateParts(coordinate, names, "long").sideToSide}`);
    coordinate = converted;
  }
  const clamped = clampToField(coordinate, names);
  if (clamped) {
    warnings.push(clamped.note);
    coordinate = clamped.coordinate;
  }

  const trailing = parseTrailingCells(parsed.textAfter, row.countsColumn);
  if (trailing.comment) warnings.push(`Note: ${trailing.comment}`);
  const counts = trailing.counts ?? parseCounts(remainingCells, row.countsColumn);
  if (counts !== null && typeof counts !== "number") return counts;
  if (counts === null && row.countsColumn !== "absent") {
    warnings.push("No counts given, so 0 is used");
  }

  const result = setEntrySchema.safeParse({
    number: label.number,
    suffix: label.suffix,
    counts: counts ?? 0,
    note: joinWithDots(clamped?.note, trailing.comment),
    ...coordinate,
  });
  if (!result.success) return { errorMessage: getFirstErrorMessage(result.error) };
  return { entry: result.data, warnings };
}
