import {
  REQUIRED_CYCLE_COUNT,
  type DoseCycleSummary,
} from "@/lib/domain/doseCycles/buildDoseCycleSummary";
import { getDoseCycleRange } from "@/lib/domain/doseCycles/getDoseCycleRange";
import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";
import { describeInterval } from "@/lib/features/medications/describeSchedule";
import type { Translate } from "@/lib/i18n/translate";
import { buildBarGeometry } from "@/lib/ui/charts/barGeometry";
import { buildValueAxis } from "@/lib/ui/charts/valueAxis";

import type { ReportModel } from "../buildReportModel";
import { formatMean } from "../describeFigures";
import { renderBars, renderSvg, renderText, renderTick } from "./chartParts";
import { html, isolateText, type Html } from "./html";
import { CONTENT_WIDTH } from "./pageLayout";
import { renderHeading, renderName } from "./renderTable";

type DoseCycle = ReportModel["doseCycles"][number];

const PLOT = { left: 36, top: 16, width: CONTENT_WIDTH - 44, height: 90 };
const DAY_ROW_Y = PLOT.top + PLOT.height + 14;
const COUNT_ROW_Y = DAY_ROW_Y + 13;
/** With more bars than this, the means are not printed and only each week is labeled. */
const MAX_LABELED_BAR_COUNT = 30;

function describeDays(first: number, last: number, t: Translate): string {
  return t("report.pdf.betweenDoses.days", { first, last, count: last - first + 1 });
}

/** The end of the cycle against the rest of it. Null until there are enough cycles. */
export function describeDoseCycle(
  { medication, summary }: DoseCycle,
  { scoreType, t }: ReportModel,
): string | null {
  const { lastDaysComparison, lastDaysStart, intervalDays } = summary;
  if (!summary.hasEnoughCycles || !lastDaysComparison) return null;
  return t("report.pdf.betweenDoses.comparison", {
    count: summary.fullCycleCount,
    scoreType,
    earlyMean: formatMean(lastDaysComparison.control.mean),
    earlyDays: describeDays(0, lastDaysStart - 1, t),
    lateMean: formatMean(lastDaysComparison.exposed.mean),
    lateDays: describeDays(lastDaysStart, intervalDays - 1, t),
    name: isolateText(medication.name),
  });
}

function renderCycleChart(summary: DoseCycleSummary, t: Translate): Html {
  const { dayBuckets, overdueBucket, lastDaysStart, intervalDays } = summary;
  const buckets = overdueBucket.checkInCount > 0 ? [...dayBuckets, overdueBucket] : dayBuckets;
  const values = buckets.map(({ meanScore }) => meanScore);
  const axis = buildValueAxis(values, { includedValues: [0] });
  const { rectangles, centers, scaleY } = buildBarGeometry({ values, axis, plot: PLOT });
  const labelStep =
    buckets.length <= MAX_LABELED_BAR_COUNT ? 1 : 7 * Math.ceil(buckets.length / 140);

  const labels = buckets.map(({ meanScore, checkInCount }, day) => {
    const isOverdue = day === intervalDays;
    const x = centers[day] ?? 0;
    const dayLabel = isOverdue ? t("report.pdf.betweenDoses.overdue") : String(day);
    const isLabeled = isOverdue || (day % labelStep === 0 && intervalDays - day >= labelStep / 2);
    return (
      isLabeled && [
        labelStep === 1 &&
          meanScore !== null &&
          renderText(formatMean(meanScore), { x, y: scaleY(meanScore) - 5 }, "middle"),
        renderText(dayLabel, { x, y: DAY_ROW_Y }, "middle"),
        renderText(String(checkInCount), { x, y: COUNT_ROW_Y }, "middle"),
      ]
    );
  });
  // Grid lines would run through the means that are printed above the bars.
  const ticks = labelStep === 1 ? [0] : axis.ticks;
  return renderSvg(CONTENT_WIDTH, COUNT_ROW_Y + 8, [
    ticks.map((tick) => renderTick(String(tick), scaleY(tick), PLOT)),
    renderBars(rectangles.slice(0, lastDaysStart), true),
    renderBars(rectangles.slice(lastDaysStart)),
    renderText(t("report.pdf.betweenDoses.day"), { x: 0, y: DAY_ROW_Y }),
    renderText(t("report.pdf.betweenDoses.checkIns"), { x: 0, y: COUNT_ROW_Y }),
    labels,
  ]);
}

function renderDoseCycle({ medication, summary }: DoseCycle, model: ReportModel): Html {
  const { source, scoreType, t, formatDate } = model;
  const buckets = [...summary.dayBuckets, summary.overdueBucket];
  const caption = summary.hasEnoughCycles
    ? t("report.pdf.betweenDoses.caption", {
        interval: describeInterval(summary.intervalDays, t),
        count: calculateSum(buckets.map(({ checkInCount }) => checkInCount)),
        date: formatDate(getDoseCycleRange([medication], source.range.endDate).startDate),
      })
    : t("report.pdf.betweenDoses.tooFewCycles", {
        count: summary.fullCycleCount,
        requiredCount: REQUIRED_CYCLE_COUNT,
      });
  const note = t("report.pdf.betweenDoses.note", { scoreType });
  return html`<section class="block">
    ${renderHeading(t("report.pdf.betweenDoses.title"), note)}
    <p>${renderName(medication.name)} <span class="muted">${caption}</span></p>
    ${summary.hasEnoughCycles && renderCycleChart(summary, t)}
  </section>`;
}

export function renderBetweenDoses(model: ReportModel): Html[] {
  return model.doseCycles.map((cycle) => renderDoseCycle(cycle, model));
}
