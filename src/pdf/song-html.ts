import { fitFontSize } from "@/diagram/text-metrics";
import { formatSongSummary } from "@/drill/format";

import { renderCardPages } from "./card-pages";
import { html } from "./html";
import { renderListPages } from "./list-pages";
import { PAGE_WIDTH } from "./page-metrics";
import { buildPrintableSets, type PrintJob } from "./print-job";
import { PAGE_MARGIN_STYLES, STYLES } from "./styles";

const MAX_TITLE_FONT_SIZE = 24;

/** Renders `job` as an HTML document: the list pages, then the card pages if `hasDiagrams`. */
export function renderSongHtml(job: PrintJob, needsPageMargins: boolean): string {
  const sets = buildPrintableSets(job);
  const pageBodies = [
    ...renderListPages(sets, job.showHalfway),
    ...(job.hasDiagrams ? renderCardPages(sets, job) : []),
  ];
  const titleFontSize = fitFontSize(job.title, MAX_TITLE_FONT_SIZE, PAGE_WIDTH);
  const summary = formatSongSummary(job.sets, job.settings.hashType);

  const pages = pageBodies.map(
    (body, index) => html`<section>
      <header>
        <h1 style="font-size: ${titleFontSize}px">${job.title}</h1>
        <p>
          <span>${summary}</span>
          <span>Yardmark · Page ${index + 1} of ${pageBodies.length}</span>
        </p>
      </header>
      ${body}
    </section>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${job.title}</title>
        ${needsPageMargins && PAGE_MARGIN_STYLES} ${STYLES}
      </head>
      <body>${pages}</body>
    </html>`.source;
}
