import { listTakenDates } from "@/lib/domain/report/listTakenDates";
import { hasSection } from "@/lib/domain/report/ReportSource";
import { getScoreBand, SCORE_BANDS } from "@/lib/domain/scoring/scoreBands";
import { averageSeries } from "@/lib/domain/trends/averageSeries";
import { countDaysBetween, type LocalDate } from "@/lib/time/localDate";
import {
  buildLineGeometry,
  buildMarkerPath,
  toIndexedPoints,
  type LineGeometry,
  type LinePoint,
} from "@/lib/ui/charts/lineGeometry";
import type { ValueAxis } from "@/lib/ui/charts/valueAxis";
import { PRINT_COLORS } from "@/lib/ui/theme/printColors";

import type { ReportModel } from "../buildReportModel";
import {
  renderDateLabels,
  renderLine,
  renderPath,
  renderSvg,
  renderText,
  renderTick,
  TEXT_CENTER_OFFSET,
} from "./chartParts";
import { html, type Html, type HtmlContent } from "./html";
import { listScoreCaptions } from "./listScoreCaptions";
import { CONTENT_WIDTH, estimateHeight, HEADING_HEIGHT } from "./pageLayout";
import { listSteroidLanes, renderSteroidLane, STEROID_LANE_HEIGHT } from "./renderSteroidLanes";
import { renderHeading } from "./renderTable";

/** Markup with an estimate of its printed height. */
export type MeasuredHtml = { content: Html; height: number };

const BAND_LABEL_WIDTH = 116;
const PLOT = { left: 22, top: 14, width: CONTENT_WIDTH - 22 - BAND_LABEL_WIDTH, height: 146 };
const PLOT_BOTTOM = PLOT.top + PLOT.height;
const MARKER_SIZE = 7;
const MARKER_ROW_HEIGHT = 13;
const MIN_LABEL_DISTANCE = 12;
const MIN_TICK_DISTANCE = 9;
const MIN_AXIS_MAX = 10;
const MAX_DOTTED_DAY_COUNT = 31;
/** Beyond this many days, the daily line is too dense to read without a mean over it. */
const MAX_UNAVERAGED_DAY_COUNT = 200;

function buildCrossPath(x: number, y: number): string {
  return `M${x - 2.5} ${y - 2.5}l5 5m0 -5l-5 5`;
}

function renderKey(className: string, path: string, label: string): Html {
  return html`<svg class="key" viewBox="0 0 12 9">${renderPath(className, path)}</svg> ${label}`;
}

/** Each band is a shade, its lowest score on the left, and its name and day count on the right. */
function renderBands(model: ReportModel, axis: ValueAxis, { scaleY }: LineGeometry): HtmlContent {
  const { scoreType, scoreSeries, t } = model;
  const bands = SCORE_BANDS[scoreType].filter(({ minScore }) => minScore < axis.max);
  let previousLabelY = Infinity;
  return bands.map(({ band, minScore }, index) => {
    const bottom = scaleY(minScore);
    const top = scaleY(bands[index + 1]?.minScore ?? axis.max);
    const count = scoreSeries.values.filter(
      (score) => score !== null && getScoreBand({ scoreType, score }) === band,
    ).length;
    const label = `${t(`common.bands.${band}`)} · ${t("common.dayCount", { count })}`;
    previousLabelY = Math.min((top + bottom) / 2, previousLabelY - MIN_LABEL_DISTANCE);
    const shade = `M${PLOT.left} ${top}h${PLOT.width}V${bottom}H${PLOT.left}z`;
    return [
      html`<path d="${shade}" fill="${PRINT_COLORS.bands[index]}" />`,
      renderTick(bottom - top >= MIN_TICK_DISTANCE ? String(minScore) : "", bottom, PLOT),
      renderText(label, { x: PLOT.left + PLOT.width + 8, y: previousLabelY + TEXT_CENTER_OFFSET }),
    ];
  });
}

function drawChart(model: ReportModel): MeasuredHtml & { legend: HtmlContent } {
  const { source, scoreSeries, loggedDays, t } = model;
  const { range, medications, doseEvents } = source;
  const { values, dayCount } = scoreSeries;
  // An even number above the highest score, so that the band of that score is always drawn.
  const max = Math.max(MIN_AXIS_MAX, 2 * Math.floor((scoreSeries.max ?? 0) / 2) + 2);
  const axis = { min: 0, max, ticks: [] };
  const plot = { ...PLOT, left: PLOT.left + 6, width: PLOT.width - 12 };
  const buildGeometry = (points: LinePoint[]): LineGeometry =>
    buildLineGeometry({ points, xRange: { start: 0, end: dayCount - 1 }, axis, plot });
  const geometry = buildGeometry(toIndexedPoints(values));
  const getX = (date: LocalDate): number =>
    geometry.scaleX(countDaysBetween(range.startDate, date));

  const isAveraged = dayCount > MAX_UNAVERAGED_DAY_COUNT;
  const weeklyPoints = averageSeries(scoreSeries, 7).map((week) => ({
    x: (week.firstDayIndex + week.lastDayIndex) / 2,
    value: week.mean,
  }));
  const biologics = medications.filter((medication) => medication.class === "biologic");
  const doseDates = hasSection(source, "medications")
    ? listTakenDates(biologics, doseEvents, range)
    : [];
  const warningDays = loggedDays.filter((day) => day.warningSigns.length > 0);
  const lanes = listSteroidLanes(source);
  const lanesTop = PLOT_BOTTOM + (doseDates.length > 0 ? MARKER_ROW_HEIGHT : 4);
  const labelY = lanesTop + lanes.length * STEROID_LANE_HEIGHT + 11;
  const height = labelY + 7;

  const content = renderSvg(CONTENT_WIDTH, height, [
    renderBands(model, axis, geometry),
    renderTick(String(max), PLOT.top, PLOT),
    renderLine(geometry, { isFaint: isAveraged, hasDots: dayCount <= MAX_DOTTED_DAY_COUNT }),
    isAveraged && renderLine(buildGeometry(weeklyPoints)),
    renderPath("warning", warningDays.map(({ date }) => buildCrossPath(getX(date), 7)).join("")),
    renderPath("dose", buildMarkerPath(doseDates.map(getX), PLOT_BOTTOM + 3, MARKER_SIZE)),
    lanes.map((spans, index) =>
      renderSteroidLane(spans, lanesTop + index * STEROID_LANE_HEIGHT, PLOT, getX),
    ),
    renderDateLabels(range, dayCount <= 7 ? 7 : 5, (x) => ({ x: geometry.scaleX(x), y: labelY })),
  ]);
  const legend = [
    isAveraged && renderKey("line", "M1 5h10", t("report.pdf.score.weeklyMean")),
    warningDays.length > 0 &&
      renderKey("warning", buildCrossPath(6, 5), t("report.pdf.score.warningSign")),
    doseDates.length > 0 &&
      renderKey("dose", buildMarkerPath([6], 1, MARKER_SIZE), t("report.pdf.score.biologicDose")),
    lanes.length > 0 && renderKey("steroid", "M0 1h12v8H0z", t("report.pdf.score.steroid")),
  ];
  return { content, height, legend };
}

/** The score over the range, with its bands, warning signs, biologic doses and steroid courses. */
export function renderScoreChart(model: ReportModel): MeasuredHtml {
  const chart = model.scoreSeries.latest ? drawChart(model) : null;
  const captions = listScoreCaptions(model);
  return {
    content: html`<section>
      ${renderHeading(model.t(`common.scoreNames.${model.scoreType}`), chart?.legend)}
      ${chart?.content} ${captions.map((caption) => html`<p class="muted">${caption}</p>`)}
    </section>`,
    height: captions.reduce(
      (height, caption) => height + estimateHeight(caption, CONTENT_WIDTH),
      HEADING_HEIGHT + (chart?.height ?? 0),
    ),
  };
}
