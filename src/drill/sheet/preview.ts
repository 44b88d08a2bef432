import { compareLabels, formatDuplicateLabelError, formatLabel, type Label } from "../label";
import type { SetEntry } from "../set";
import type { FieldNames } from "../settings";
import { formatQuantity } from "../text";
import { parseRow, parseRowLabel, type ParsedRow } from "./parse-row";
import type { SheetRow } from "./split-sheet";

export type PreviewItem =
  | ({ readonly status: "ready" } & ParsedRow)
  | { readonly status: "skipped"; readonly entry: SetEntry; readonly message: string }
  | { readonly status: "invalid"; readonly text: string; readonly message: string };

interface LabelRange {
  readonly from?: Label | null;
  readonly to?: Label | null;
}

/** A row with no parsable label counts as in range, so that its error is still listed. */
function isRowInRange(row: SheetRow, { from, to }: LabelRange): boolean {
  if (!from && !to) return true;
  const label = parseRowLabel(row);
  if (!label) return true;
  if (from && compareLabels(label, from) < 0) return false;
  return !to || compareLabels(label, to) <= 0;
}

/** Parses the `rows` within `range`, skipping labels in `existingLabels` or in an earlier row. */
export function buildPreview(
  rows: readonly SheetRow[],
  names: FieldNames,
  existingLabels: readonly Label[],
  range: LabelRange = {},
): PreviewItem[] {
  const songLabels = new Set(existingLabels.map(formatLabel));
  const sheetLabels = new Set<string>();

  function buildItem(row: SheetRow): PreviewItem {
    const result = parseRow(row, names);
    if ("errorMessage" in result) {
      return { status: "invalid", text: row.text, message: result.errorMessage };
    }

    const { entry, warnings } = result;
    const labelText = formatLabel(entry);
    if (songLabels.has(labelText)) {
      return { status: "skipped", entry, message: formatDuplicateLabelError(entry) };
    }
    if (sheetLabels.has(labelText)) {
      return { status: "skipped", entry, message: `Set ${labelText} comes earlier in this sheet.` };
    }
    sheetLabels.add(labelText);
    return { status: "ready", entry, warnings };
  }

  return rows.filter((row) => isRowInRange(row, range)).map(buildItem);
}

/** Returns a user-facing message for each assumption made about the counts column of `rows`. */
export function listCountsAssumptions(rows: readonly SheetRow[]): string[] {
  const messages: string[] = [];
  if (rows.some((row) => row.countsColumn === "absent")) {
    messages.push("The header has no Counts column, so counts are 0.");
  }
  if (rows.some((row) => row.countsColumn === "noHeader")) {
    messages.push(
      "There is no header, so the last number before each position is read as its counts.",
    );
  }
  return messages;
}

/** Example: `6 sets are ready. 1 is skipped. 1 needs a fix and is left out.` */
export function formatPreviewSummary(items: readonly PreviewItem[]): string {
  const countItems = (status: PreviewItem["status"]) =>
    items.filter((item) => item.status === status).length;
  const readyCount = countItems("ready");
  const skippedCount = countItems("skipped");
  const invalidCount = countItems("invalid");

  let summary = `${formatQuantity(readyCount, "set")} ${readyCount === 1 ? "is" : "are"} ready.`;
  if (skippedCount > 0) summary += ` ${skippedCount} ${skippedCount === 1 ? "is" : "are"} skipped.`;
  if (invalidCount === 1) summary += " 1 needs a fix and is left out.";
  if (invalidCount > 1) summary += ` ${invalidCount} need a fix and are left out.`;
  return summary;
}
