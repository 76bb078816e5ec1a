import { hasSection } from "@/lib/domain/report/ReportSource";
import { summarizeSteroidUse } from "@/lib/domain/report/summarizeSteroidUse";
import { COMPARED_DAY_COUNT, getComparedRanges } from "@/lib/domain/report/summarizeSymptoms";
import {
  buildDailySeries,
  buildScoreSeries,
  type DailySeries,
} from "@/lib/domain/trends/dailySeries";
import { MISSING_VALUE } from "@/lib/i18n/format";
import { countDays, type DateRange } from "@/lib/time/localDate";

import type { ReportSummary } from "./buildReportModel";
import { describeRecordedDays, formatMean } from "./describeFigures";

export type KeyFigure = {
  label: string;
  value: string;
  /** Follows the value, such as the days behind a mean that has gaps. */
  qualifier?: string | undefined;
  detail: string;
};

type ComparedField = "score" | "stools" | "liquidStools" | "energy";

function compareWeeks(model: ReportSummary, field: ComparedField, label: string): KeyFigure {
  const { source, scoreType, t } = model;
  const ranges = getComparedRanges(source.range);
  const buildSeries = (range: DateRange): DailySeries =>
    field === "score"
      ? buildScoreSeries(range, source.checkIns, scoreType)
      : buildDailySeries(range, source.checkIns, (checkIn) => checkIn[field]);
  const recent = buildSeries(ranges.recent);
  const previous = buildSeries(ranges.previous);
  const hasGaps = recent.mean !== null && recent.recordedDayCount < recent.dayCount;
  return {
    label,
    value: formatMean(recent.mean),
    qualifier: hasGaps ? `(${describeRecordedDays(recent, t)})` : undefined,
    detail: t("report.pdf.figures.previous", {
      count: COMPARED_DAY_COUNT,
      value: formatMean(previous.mean),
    }),
  };
}

function countBloodDays({ loggedDays, t, formatDate }: ReportSummary): KeyFigure {
  const bloodDays = loggedDays.filter((day) => day.hasBlood);
  const lastDate = bloodDays.at(-1)?.date;
  const counts = { part: bloodDays.length, total: loggedDays.length };
  return {
    label: t("report.pdf.figures.bloodDays"),
    value: loggedDays.length === 0 ? MISSING_VALUE : t("report.pdf.countOf", counts),
    detail: lastDate
      ? t("report.pdf.figures.lastOn", { date: formatDate(lastDate) })
      : t("report.pdf.figures.noneRecorded"),
  };
}

function countSteroidDays({ source, t, formatDate }: ReportSummary): KeyFigure {
  const { medications, doseEvents, range } = source;
  const use = summarizeSteroidUse(medications, doseEvents, range.endDate);
  return {
    label: t("report.pdf.figures.steroidDays"),
    value: String(use.dayCount),
    detail: use.lastDate
      ? t("report.pdf.figures.courses", { count: use.courseCount, date: formatDate(use.lastDate) })
      : t("report.pdf.figures.noDoses"),
  };
}

/** The four figures that lead page one and the summary in the app. */
export function listKeyFigures(model: ReportSummary): KeyFigure[] {
  const { source, scoreType, t } = model;
  const count = countDays(getComparedRanges(source.range).recent);
  const stoolField = scoreType === "HBI" ? "liquidStools" : "stools";
  return [
    compareWeeks(model, "score", t("report.pdf.figures.score", { scoreType, count })),
    compareWeeks(model, stoolField, t(`report.pdf.figures.${stoolField}`)),
    countBloodDays(model),
    hasSection(source, "medications")
      ? countSteroidDays(model)
      : compareWeeks(model, "energy", t("report.pdf.figures.energy")),
  ];
}
