import { html, type SafeHtml } from "./html";
import { BODY_HEIGHT, LINE_HEIGHT, PAGE_WIDTH, estimateLineCount } from "./page-metrics";
import type { PrintableSet } from "./print-job";

interface Column {
  readonly heading: string;
  readonly field: "label" | "counts" | "sideToSide" | "frontToBack" | "stepSize" | "halfway";
  /** Width relative to the other columns. */
  readonly weight: number;
  readonly className?: string;
}

export const CELL_PADDING = 4;
export const TABLE_HEADER_HEIGHT = 26;
/** A note has its own row, which spans from this column to the last. */
const NOTE_COLUMN_INDEX = 2;

const BASE_COLUMNS: readonly Column[] = [
  { heading: "Set", field: "label", weight: 7, className: "label" },
  { heading: "Counts", field: "counts", weight: 7.5 },
  { heading: "Side to side", field: "sideToSide", weight: 25, className: "strong" },
  { heading: "Front to back", field: "frontToBack", weight: 25, className: "strong" },
  { heading: "Step size", field: "stepSize", weight: 9.5 },
];
const HALFWAY_COLUMN: Column = {
  heading: "Halfway from previous set",
  field: "halfway",
  weight: 26,
};

/** Renders one table per page. */
export function renderListPages(sets: readonly PrintableSet[], showHalfway: boolean): SafeHtml[] {
  const columns = showHalfway ? [...BASE_COLUMNS, HALFWAY_COLUMN] : BASE_COLUMNS;
  const percentPerWeight = 100 / sumWeights(columns);
  const headerCells = columns.map(
    ({ heading, weight }) => html`<th style="width: ${weight * percentPerWeight}%">${heading}</th>`,
  );
  return paginateSets(sets, columns).map((pageSets) => {
    const rows = pageSets.map((set) => renderRow(set, columns));
    return html`<table><thead><tr>${headerCells}</tr></thead>${rows}</table>`;
  });
}

function sumWeights(columns: readonly Column[]): number {
  return columns.reduce((sum, column) => sum + column.weight, 0);
}

function paginateSets(sets: readonly PrintableSet[], columns: readonly Column[]) {
  const pages: PrintableSet[][] = [];
  let remainingHeight = 0;
  for (const set of sets) {
    const rowHeight = estimateRowHeight(set, columns);
    if (rowHeight > remainingHeight) {
      pages.push([]);
      remainingHeight = BODY_HEIGHT - TABLE_HEADER_HEIGHT;
    }
    pages.at(-1)?.push(set);
    remainingHeight -= rowHeight;
  }
  return pages;
}

function estimateRowHeight(set: PrintableSet, columns: readonly Column[]): number {
  const pixelsPerWeight = PAGE_WIDTH / sumWeights(columns);
  const countLines = (text: string, weight: number) =>
    estimateLineCount(text, weight * pixelsPerWeight - CELL_PADDING * 2);

  const cellLineCounts = columns.map(({ field, weight }) => countLines(set[field], weight));
  const noteLineCount = countLines(set.note, sumWeights(columns.slice(NOTE_COLUMN_INDEX)));
  return (Math.max(...cellLineCounts) + noteLineCount) * LINE_HEIGHT + CELL_PADDING * 2 + 1;
}

function renderRow(set: PrintableSet, columns: readonly Column[]): SafeHtml {
  const cells = columns.map(
    ({ field, className }) => html`<td class="${className}">${set[field]}</td>`,
  );
  const noteRow = html`<tr class="note">
    <td colspan="${NOTE_COLUMN_INDEX}"></td>
    <td colspan="${columns.length - NOTE_COLUMN_INDEX}">${set.note}</td>
  </tr>`;
  return html`<tbody><tr>${cells}</tr>${set.note && noteRow}</tbody>`;
}
