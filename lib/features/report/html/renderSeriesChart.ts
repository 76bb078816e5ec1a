import { averageSeries } from "@/lib/domain/trends/averageSeries";
import type { DailySeries } from "@/lib/domain/trends/dailySeries";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { countDays, type DateRange } from "@/lib/time/localDate";
import { buildBarGeometry } from "@/lib/ui/charts/barGeometry";
import { buildLineGeometry, toIndexedPoints } from "@/lib/ui/charts/lineGeometry";
import { createValueScale, roundCoordinate } from "@/lib/ui/charts/plotArea";
import { buildValueAxis, type ValueAxisOptions } from "@/lib/ui/charts/valueAxis";

import { renderBars, renderDateLabels, renderLine, renderSvg, renderTick } from "./chartParts";
import { html, type Html, type HtmlContent } from "./html";
import { HALF_WIDTH } from "./pageLayout";

export type SeriesChart = {
  title: string;
  summary: string;
  series: DailySeries;
  /** Bars start at 0, and show a stub for 0 and nothing for a missing day. */
  style: "bars" | "line";
  axisOptions: ValueAxisOptions;
  formatTick?: (value: number) => string;
};

const PLOT = { left: 42, top: 9, width: HALF_WIDTH - 42, height: 60 };
const CHART_HEIGHT = PLOT.top + PLOT.height + 18;
const MAX_DAILY_DAY_COUNT = 120;
const MAX_WEEKLY_DAY_COUNT = 800;
const CHARTS_PER_ROW = 2;

/** A half-width chart has room for about 120 values, so a longer range shows period means. */
function getPeriodDays(dayCount: number): number {
  if (dayCount <= MAX_DAILY_DAY_COUNT) return 1;
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 7 : 28;
}

export function describeChartPeriod(range: DateRange, t: Translate): string {
  const count = getPeriodDays(countDays(range));
  return count === 1
    ? t("report.pdf.chartNote.daily")
    : t("report.pdf.chartNote.averaged", { count });
}

export function renderSeriesChart(chart: SeriesChart): Html {
  const { series, formatTick = formatNumber } = chart;
  const values = averageSeries(series, getPeriodDays(series.dayCount)).map(({ mean }) => mean);
  const axis = buildValueAxis(values, chart.axisOptions);
  const scaleY = createValueScale(axis, PLOT);
  const xRange = { start: -0.5, end: values.length - 0.5 };
  const data =
    chart.style === "bars"
      ? renderBars(buildBarGeometry({ values, axis, plot: PLOT }).rectangles)
      : renderLine(
          buildLineGeometry({ points: toIndexedPoints(values), xRange, axis, plot: PLOT }),
        );
  const dateLabels = renderDateLabels(series.range, 3, (dayIndex) => ({
    x: roundCoordinate(
      PLOT.left + PLOT.width * (series.dayCount > 1 ? dayIndex / (series.dayCount - 1) : 0.5),
    ),
    y: PLOT.top + PLOT.height + 13,
  }));
  const ticks = axis.ticks.map((tick) => renderTick(formatTick(tick), scaleY(tick), PLOT));
  return html`<div>
    <h3>${chart.title}</h3>
    <p class="muted">${chart.summary}</p>
    ${renderSvg(HALF_WIDTH, CHART_HEIGHT, [ticks, data, dateLabels])}
  </div>`;
}

/** Two cells to a row. A page never breaks inside a row, or between the heading and the first. */
export function renderChartGrid(heading: Html, cells: readonly Html[]): Html | null {
  const rows: HtmlContent[] = [];
  for (let index = 0; index < cells.length; index += CHARTS_PER_ROW) {
    rows.push(
      html`<div class="block">
        ${index === 0 && heading}
        <div class="columns">${cells.slice(index, index + CHARTS_PER_ROW)}</div>
      </div>`,
    );
  }
  return rows.length > 0 ? html`<section>${rows}</section>` : null;
}
