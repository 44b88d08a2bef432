import { HALO_WIDTH } from "@/diagram/svg";

import {
  CARD_GAP,
  CARD_HEIGHT,
  CARD_PADDING,
  COORDINATE_FONT_SIZE,
  FOOTER_FONT_SIZE,
  FOOTER_LINE_HEIGHT,
} from "./card-pages";
import { html } from "./html";
import { CELL_PADDING, TABLE_HEADER_HEIGHT } from "./list-pages";
import { FONT_SIZE, LINE_HEIGHT, PAGE_HEADER_HEIGHT, PAGE_MARGIN_POINTS } from "./page-metrics";

export const PAGE_MARGIN_STYLES = html`<style>
  @page { size: letter; margin: ${PAGE_MARGIN_POINTS}pt; }
</style>`;

// System fonts only, because iOS does not load local font URLs when printing.
export const STYLES = html`<style>
  * { box-sizing: border-box; }
  body {
    margin: 0; color: #000; background: #fff;
    overflow-wrap: anywhere; -webkit-text-size-adjust: none;
    font: ${FONT_SIZE}px/${LINE_HEIGHT}px "Helvetica Neue", Roboto, Arial, sans-serif;
  }
  section + section { break-before: page; }
  @media screen { section { max-width: 7.5in; margin: 0.5in auto; } }
  .strong, .label, th { font-weight: 700; }

  header { height: ${PAGE_HEADER_HEIGHT}px; }
  h1 { margin: 0; line-height: 30px; white-space: nowrap; }
  header p { display: flex; justify-content: space-between; margin: 0; color: #333; }

  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th {
    height: ${TABLE_HEADER_HEIGHT - 2}px; padding: 0 ${CELL_PADDING}px; border-bottom: 2px solid;
    font-size: 10px; text-align: left; white-space: nowrap;
  }
  tbody { border-bottom: 1px solid #bbb; break-inside: avoid; }
  td { padding: ${CELL_PADDING}px; vertical-align: top; }
  td.label { font-size: 13px; white-space: nowrap; }
  tr:not(:last-child) td { padding-bottom: 0; }
  .note td { padding-top: 0; color: #333; }

  .cards { display: flex; flex-wrap: wrap; }
  .card {
    display: flex; flex-direction: column; width: 50%; height: ${CARD_HEIGHT}px;
    padding: ${CARD_PADDING}px; border: 1px dashed #999; break-inside: avoid;
  }
  .card:nth-child(even) { border-left-color: transparent; }
  .card:nth-child(n + 3) { border-top-color: transparent; }
  .card-header { display: flex; align-items: center; gap: 10px; }
  .card .label { font-size: 24px; line-height: 28px; white-space: nowrap; }
  .coordinate { flex: 1; font-size: ${COORDINATE_FONT_SIZE}px; }
  .counts { text-align: right; white-space: nowrap; }
  .diagram { position: relative; flex: 1; margin: ${CARD_GAP}px 0; border: 1px solid #999; }
  svg { position: absolute; width: 100%; height: 100%; font-weight: 700; }
  text { paint-order: stroke; stroke: #fff; stroke-width: ${HALO_WIDTH}px; stroke-linejoin: round; }
  .card-footer {
    display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 8px;
    margin-top: ${CARD_GAP}px; color: #333;
    font-size: ${FOOTER_FONT_SIZE}px; line-height: ${FOOTER_LINE_HEIGHT}px;
  }
</style>`;
