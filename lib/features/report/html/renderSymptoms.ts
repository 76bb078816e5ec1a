import type { CheckIn, CustomSymptom } from "@/lib/contracts/checkIn";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { buildDailySeries } from "@/lib/domain/trends/dailySeries";

import type { ReportModel } from "../buildReportModel";
import { describeMean } from "../describeFigures";
import { describeLevel } from "./describeLevel";
import { html, isolateText, type Html } from "./html";
import { describeChartPeriod, renderChartGrid, renderSeriesChart } from "./renderSeriesChart";
import { renderHeading, renderMuted } from "./renderTable";

/** The value that each axis reaches at least, which is the top of the scale if there is one. */
const AXIS_MAXIMUMS = {
  stools: 4,
  liquidStools: 4,
  nightStools: 4,
  pain: 3,
  urgency: 3,
  blood: 3,
  wellbeing: 4,
  energy: 10,
};
const CUSTOM_SCALE_MAX = 10;

function renderAnswerChart(field: keyof typeof AXIS_MAXIMUMS, model: ReportModel): Html {
  const { source, checkIns, scoreType, t } = model;
  // Each index asks for only one of these two counts.
  const isIndexSpecific = field === "liquidStools" || field === "nightStools";
  const series = buildDailySeries(source.range, checkIns, (checkIn) =>
    isIndexSpecific && checkIn.scoreType !== scoreType ? null : checkIn[field],
  );
  return renderSeriesChart({
    title: t(`report.pdf.symptoms.${field}`),
    summary: describeMean(series, t),
    series,
    style: "bars",
    axisOptions: { includedValues: [0, AXIS_MAXIMUMS[field]] },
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
  const { checkIns, scoreType, t, formatDate } = model;
  const occurrences = checkIns.flatMap((checkIn) =>
    listFindings(checkIn).map((finding) => ({ finding, date: checkIn.date })),
  );
  const lines = [...groupBy(occurrences, ({ finding }) => finding)].map(([finding, days]) => {
    const summary = t("report.pdf.symptoms.findingSummary", {
      days: t("common.dayCount", { count: days.length }),
      date: formatDate(days.at(-1)?.date ?? model.source.range.endDate),
    });
    return html`<p>${t(`report.pdf.findings.${finding}`)}: ${renderMuted(summary)}</p>`;
  });
  const massLine =
    scoreType === "HBI" &&
    html`<p>${t("report.pdf.symptoms.mass")}: ${renderMuted(describeMass(checkIns, model))}</p>`;
  return html`<div>
    <h3>${t("report.pdf.symptoms.findingsTitle")}</h3>
    ${lines.length > 0 ? lines : html`<p class="muted">${t("report.pdf.symptoms.noFindings")}</p>`}
    ${massLine}
  </div>`;
}

export function renderSymptoms(model: ReportModel): Html | null {
  const { source, checkIns, scoreType, t } = model;
  if (checkIns.length === 0) return null;
  const stoolField = scoreType === "HBI" ? "liquidStools" : "nightStools";
  const fields = ["stools", stoolField, "pain", "urgency", "blood", "wellbeing", "energy"] as const;
  return renderChartGrid(
    renderHeading(t("report.pdf.symptoms.title"), describeChartPeriod(source.range, t)),
    [...fields.map((field) => renderAnswerChart(field, model)), renderFindings(model)],
  );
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
          title: name,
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
