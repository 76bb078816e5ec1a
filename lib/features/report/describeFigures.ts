import type { DailySeries } from "@/lib/domain/trends/dailySeries";
import { MISSING_VALUE } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import type { DateRange } from "@/lib/time/localDate";

import type { ReportSummary } from "./buildReportModel";

/** `3.0`: the decimal marks it as a mean rather than a score. */
export function formatMean(mean: number | null): string {
  return mean === null ? MISSING_VALUE : mean.toFixed(1);
}

/** `86 of 90 days` */
export function describeRecordedDays(series: DailySeries, t: Translate): string {
  return t("report.pdf.daysOf", { part: series.recordedDayCount, count: series.dayCount });
}

/** `mean 5.2 over 86 of 90 days` */
export function describeMean(
  series: DailySeries,
  t: Translate,
  mean = formatMean(series.mean),
): string {
  return t("report.pdf.mean", { mean, days: describeRecordedDays(series, t) });
}

/** `87 of 90 days logged` */
export function describeLoggedDays({ loggedDays, scoreSeries, t }: ReportSummary): string {
  const count = scoreSeries.dayCount;
  return t("report.pdf.daysLogged", { loggedCount: loggedDays.length, count });
}

/** `Nov 9` or `Nov 19 – Nov 20` */
export function describeDates(
  { startDate, endDate }: DateRange,
  { formatDate }: ReportSummary,
): string {
  const lastDay = formatDate(endDate);
  if (startDate === endDate) return lastDay;
  const firstDay = formatDate(startDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${isSameYear ? firstDay.replace(/, \d{4}$/, "") : firstDay} – ${lastDay}`;
}
