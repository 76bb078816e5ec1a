import { formatRelativeDate } from "@/lib/i18n/format";
import { addDays, type LocalDate } from "@/lib/time/localDate";

import { listEventLabels } from "./buildMetricChart";
import type { TrendContext, TrendMetric } from "./TrendMetric";

export type MetricDay = {
  date: LocalDate;
  dateLabel: string;
  value: string;
  events: string;
  hasWarningSign: boolean;
};

/** The days of `metric` that have a value, newest first. */
export function listMetricDays(metric: TrendMetric, { range, t }: TrendContext): MetricDay[] {
  return metric.series.values
    .flatMap((value, dayIndex) => {
      if (value === null) return [];
      const date = addDays(range.startDate, dayIndex);
      return {
        date,
        dateLabel: formatRelativeDate(date, range.endDate, t),
        value: metric.formatDayValue(value),
        events: listEventLabels(metric, { startDate: date, endDate: date }, t).join(" · "),
        hasWarningSign: metric.warningDates?.includes(date) ?? false,
      };
    })
    .reverse();
}
