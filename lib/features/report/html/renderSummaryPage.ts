import type { PaperSize } from "@/lib/contracts/report";
import { formatDateRange } from "@/lib/i18n/format";

import type { ReportModel } from "../buildReportModel";
import { describeLoggedDays } from "../describeFigures";
import { listKeyFigures, type KeyFigure } from "../listKeyFigures";
import { buildSummaryLists } from "./buildSummaryLists";
import { html, type Html } from "./html";
import {
  CONTENT_WIDTH,
  estimateHeight,
  getContentHeight,
  HEADING_HEIGHT,
  LINE_HEIGHT,
} from "./pageLayout";
import { describeDoseCycle } from "./renderBetweenDoses";
import { renderScoreChart, type MeasuredHtml } from "./renderScoreChart";
import { renderSummaryList } from "./renderSummaryList";
import { renderHeading, renderMuted, renderName } from "./renderTable";
import { estimateStackedHeight, fitLists, listRemainders, type FittedList } from "./SummaryList";

const NAME_WIDTH = 340;
const TITLE_HEIGHT = 32;
const HEADER_SPACING = 15;
const KEY_FIGURES_HEIGHT = 90;
const DISCLAIMER_HEIGHT = 40;

export function getReportTitle({ source, t }: ReportModel): string {
  return t("report.pdf.title", { condition: t(`common.conditions.${source.profile.condition}`) });
}

function renderHeader(model: ReportModel): MeasuredHtml {
  const { source, t } = model;
  const { careeName, diagnosisYear } = source.profile;
  const subtitle = [
    formatDateRange(source.range),
    describeLoggedDays(model),
    t("report.pdf.reporter"),
    ...(diagnosisYear ? [t("report.pdf.diagnosed", { year: diagnosisYear })] : []),
  ].join(" · ");
  const nameLabel = t("report.pdf.name");
  const name = careeName ? renderName(careeName) : html`<span class="blank"></span>`;
  const nameHeight = estimateHeight(`${nameLabel} ${careeName ?? ""}`, NAME_WIDTH);
  return {
    content: html`<header>
      <div class="title">
        <h1>${getReportTitle(model)}</h1>
        <p class="name" style="width:${NAME_WIDTH}px">${renderMuted(nameLabel)} ${name}</p>
      </div>
      <p class="muted">${subtitle}</p>
    </header>`,
    height: Math.max(TITLE_HEIGHT, nameHeight) + LINE_HEIGHT + HEADER_SPACING,
  };
}

function renderKeyFigure({ label, value, qualifier, detail }: KeyFigure): Html {
  return html`<div class="figure">
    <p class="muted">${label}</p>
    <p><b>${value}</b> ${qualifier && renderMuted(qualifier)}</p>
    <p class="muted">${detail}</p>
  </div>`;
}

function renderDoseCycleSentence(model: ReportModel): MeasuredHtml {
  const sentence = model.doseCycles.map((cycle) => describeDoseCycle(cycle, model)).find(Boolean);
  if (!sentence) return { content: html``, height: 0 };
  return {
    content: html`<section>
      ${renderHeading(model.t("report.pdf.betweenDoses.title"))}
      <p>${sentence}</p>
    </section>`,
    height: HEADING_HEIGHT + estimateHeight(sentence, CONTENT_WIDTH),
  };
}

/** Page one, and the rows of its lists that did not fit on it. */
export function renderSummaryPage(
  model: ReportModel,
  paperSize: PaperSize,
): { page: Html; continuations: Html[] } {
  const { t } = model;
  const header = renderHeader(model);
  const chart = renderScoreChart(model);
  const doseCycle = renderDoseCycleSentence(model);
  const pageHeight = getContentHeight(paperSize);
  const fixedHeight =
    header.height + KEY_FIGURES_HEIGHT + chart.height + doseCycle.height + DISCLAIMER_HEIGHT;
  const lists = fitLists(buildSummaryLists(model), pageHeight - fixedHeight);
  const remainders = listRemainders(lists);
  const extent = estimateStackedHeight(remainders) <= pageHeight ? "onePage" : "severalPages";
  const renderList = (list: FittedList | undefined): Html | undefined =>
    list && renderSummaryList(list, (count) => t(`report.pdf.more.${extent}`, { count }));

  return {
    page: html`<div>
      ${header.content}
      <div class="figures">${listKeyFigures(model).map(renderKeyFigure)}</div>
      ${chart.content} ${renderList(lists.treatment)}
      <div class="${lists.labs && "columns"}">
        ${renderList(lists.labs)} ${renderList(lists.warnings)}
      </div>
      ${doseCycle.content} ${renderList(lists.questions)}
      <p class="disclaimer muted">${t("report.pdf.disclaimer")}</p>
    </div>`,
    continuations: remainders.map((list) =>
      renderSummaryList({ ...list, title: t("report.pdf.continued", { title: list.title }) }),
    ),
  };
}
