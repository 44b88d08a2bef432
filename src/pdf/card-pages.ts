import { buildCloseUpScene } from "@/diagram/close-up-scene";
import { createMarkers } from "@/diagram/markers";
import { formatCounts, formatHashType } from "@/drill/format";
import { formatLabel } from "@/drill/label";
import { joinWithDots } from "@/drill/text";

import { html, type SafeHtml } from "./html";
import { renderInlineSvg } from "./inline-svg";
import { BODY_HEIGHT, LINE_HEIGHT, PAGE_WIDTH, estimateLineCount } from "./page-metrics";
import type { PrintJob, PrintableSet } from "./print-job";

/** Under three inches even at WebKit's scale, so that a card fits on a 3×5 index card. */
export const CARD_HEIGHT = Math.floor(BODY_HEIGHT / 3) - 1;
export const CARD_PADDING = 9;
export const CARD_GAP = 4;
export const COORDINATE_FONT_SIZE = 12.5;
export const FOOTER_FONT_SIZE = 10;
export const FOOTER_LINE_HEIGHT = 13;

const CARDS_PER_PAGE = 6;
const CONTENT_WIDTH = PAGE_WIDTH / 2 - CARD_PADDING * 2;
const CONTENT_HEIGHT = CARD_HEIGHT - CARD_PADDING * 2 - CARD_GAP * 3;
/** `CONTENT_WIDTH` less the label and counts columns. */
const COORDINATE_WIDTH = CONTENT_WIDTH - 110;

export function renderCardPages(sets: readonly PrintableSet[], job: PrintJob): SafeHtml[] {
  const cards = sets.map((set, index) => renderCard(set, sets[index + 1], job));
  const pages: SafeHtml[] = [];
  for (let start = 0; start < cards.length; start += CARDS_PER_PAGE) {
    pages.push(html`<div class="cards">${cards.slice(start, start + CARDS_PER_PAGE)}</div>`);
  }
  return pages;
}

function renderCard(set: PrintableSet, nextSet: PrintableSet | undefined, job: PrintJob): SafeHtml {
  const { title, settings, showHalfway, marcherView } = job;
  const halfwayText =
    set.previous && set.halfway ? `Halfway from ${formatLabel(set.previous)}: ${set.halfway}` : "";
  const nextSetText = nextSet
    ? joinWithDots(`Next ${nextSet.label}`, formatCounts(nextSet.current.counts), nextSet.stepSize)
    : "Last set";
  const songText = joinWithDots(title, formatHashType(settings.hashType));

  const bodyLineCount =
    estimateLineCount(set.sideToSide, COORDINATE_WIDTH, COORDINATE_FONT_SIZE) +
    estimateLineCount(set.frontToBack, COORDINATE_WIDTH, COORDINATE_FONT_SIZE) +
    estimateLineCount(halfwayText, CONTENT_WIDTH) +
    estimateLineCount(set.note, CONTENT_WIDTH);
  const footerText = `${nextSetText} ${songText}`;
  const footerLineCount = estimateLineCount(footerText, CONTENT_WIDTH, FOOTER_FONT_SIZE);
  const textHeight = bodyLineCount * LINE_HEIGHT + footerLineCount * FOOTER_LINE_HEIGHT;
  const scene = buildCloseUpScene(
    createMarkers(set, settings.hashType),
    { width: CONTENT_WIDTH, height: CONTENT_HEIGHT - textHeight },
    settings,
    { showHalfway, isFlipped: marcherView },
  );

  return html`<div class="card">
    <div class="card-header">
      <div class="label">${set.label}</div>
      <div class="coordinate strong">${set.sideToSide}<br />${set.frontToBack}</div>
      <div class="counts">${formatCounts(set.current.counts)}<br />${set.stepSize}</div>
    </div>
    <div class="diagram">${renderInlineSvg(scene)}</div>
    <div>${halfwayText}</div>
    <div class="strong">${set.note}</div>
    <div class="card-footer"><span>${nextSetText}</span><span>${songText}</span></div>
  </div>`;
}
