import type { CheckIn, CustomSymptom } from "@/lib/contracts/checkIn";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { buildDailySeries } from "@/lib/domain/trends/dailySeries";

import type { ReportModel } from "../buildReportModel";
import { describeMean } from "../describeFigures";
import { describeLevel } from "./describeLevel";
import { html, isolateText, type Html } from "./html";
import { describeChartPeriod, renderChartGrid, renderSeriesChart } from "./renderSeriesChart";
import { renderHeading, renderMuted } from "./renderTable";

/** Each axis reaches at least `axisMax`, which is the top of the scale if the answer has one. */
const ANSWER_CHARTS = [
  { field: "stools", axisMax: 4 },
  { field: "liquidStools", axisMax: 4 },
  { field: "nightStools", axisMax: 4 },
  { field: "urgency", axisMax: 3 },
  { field: "blood", axisMax: 3 },
  { field: "pain", axisMax: 3 },
  { field: "wellbeing", axisMax: 4 },
  { field: "energy", axisMax: 10 },
] as const;
const CUSTOM_SCALE_MAX = 10;

function renderAnswerChart(
  { field, axisMax }: (typeof ANSWER_CHARTS)[number],
  model: ReportModel,
): Html {
  const { source, checkIns, t } = model;
  const series = buildDailySeries(source.range, checkIns, (checkIn) => checkIn[field]);
  return renderSeriesChart({
    title: t(`report.pdf.symptoms.${field}`),
    summary: describeMean(series, t),
    series,
    style: "bars",
    axisOptions: { includedValues: [0, axisMax] },
  });
}

function describeMass(checkIns: readonly CheckIn[], { t }: ReportModel): string {
  const levels = checkIns.flatMap(({ abdominalMass }) => abdominalMass ?? []);
  if (levels.length === 0) return t("report.pdf.symptoms.massNotAssessed");
  return t("report.pdf.symptoms.massAssessed", {
    days: t("common.dayCount", { count: levels.length }),
    level: describeLevel("abdominalMass", Math.max(...levels), t),
  });
}

export function listFindings({
  complications,
  extraIntestinal,
}: CheckIn): CheckIn["complications" | "extraIntestinal"][number][] {
  return [...new Set([...complications, ...extraIntestinal])];
}

function renderFindings(model: ReportModel): Html {
  const { source, checkIns, scoreType, t, formatDate } = model;
  const occurrences = checkIns.flatMap((checkIn) =>
    listFindings(checkIn).map((finding) => ({ finding, date: checkIn.date })),
  );
  const renderLine = (label: string, summary: string): Html =>
    html`<p>${label}: ${renderMuted(summary)}</p>`;
  const lines = [...groupBy(occurrences, ({ finding }) => finding)].map(([finding, days]) => {
    const summary = t("report.pdf.symptoms.findingSummary", {
      days: t("common.dayCount", { count: days.length }),
      date: formatDate(days.at(-1)?.date ?? source.range.endDate),
    });
    return renderLine(t(`report.pdf.findings.${finding}`), summary);
  });
  const massLine =
    scoreType === "HBI" && renderLine(t("report.pdf.symptoms.mass"), describeMass(checkIns, model));
  return html`<section class="block">
    ${renderHeading(t("report.pdf.symptoms.findingsTitle"))}
    <div class="columns">
      ${lines.length > 0 ? lines : html`<p class="muted">${t("report.pdf.symptoms.noFindings")}</p>`}
      ${massLine}
    </div>
  </section>`;
}

export function renderSymptoms(model: ReportModel): Html | null {
  const { source, checkIns, t } = model;
  if (checkIns.length === 0) return null;
  const charts = renderChartGrid(
    renderHeading(t("report.pdf.symptoms.title"), describeChartPeriod(source.range, t)),
    ANSWER_CHARTS.map((chart) => renderAnswerChart(chart, model)),
  );
  return html`${charts}${renderFindings(model)}`;
}

function renderCustomChart({ id, name, type }: CustomSymptom, model: ReportModel): Html[] {
  const { source, checkIns, t } = model;
  const series = buildDailySeries(
    source.range,
    checkIns,
    ({ customValues }) => customValues.find(({ symptomId }) => symptomId === id)?.value ?? null,
  );
  if (series.recordedDayCount === 0) return [];

  const presentDays = t("report.pdf.daysOf", {
    part: series.values.filter((value) => value === 1).length,
    count: series.recordedDayCount,
  });
  const presentation =
    type === "scale"
      ? {
          title: t("report.pdf.symptoms.scale", { max: CUSTOM_SCALE_MAX, name: isolateText(name) }),
          summary: describeMean(series, t),
          axisOptions: { includedValues: [0, CUSTOM_SCALE_MAX] },
        }
      : {
          title: isolateText(name),
          summary: t("report.pdf.symptoms.present", { days: presentDays }),
          axisOptions: { includedValues: [0, 1] },
          formatTick: (value: number) => t(value === 1 ? "common.yes" : "common.no"),
        };
  return [renderSeriesChart({ ...presentation, series, style: "bars" })];
}

/** Includes an archived symptom that has answers in the range. */
export function renderCustomSymptoms(model: ReportModel): Html | null {
  const { source, t } = model;
  return renderChartGrid(
    renderHeading(t("report.pdf.symptoms.customTitle"), describeChartPeriod(source.range, t)),
    [...source.customSymptoms]
      .sort((first, second) => first.order - second.order)
      .flatMap((symptom) => renderCustomChart(symptom, model)),
  );
}
