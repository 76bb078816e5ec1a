import type { DailySeries } from "@/lib/domain/trends/dailySeries";
import type { TakenDose } from "@/lib/domain/trends/takenDoses";
import type { Translate } from "@/lib/i18n/translate";
import type { DateRange, LocalDate } from "@/lib/time/localDate";
import type { ChartBand } from "@/lib/ui/charts/ChartBands";
import type { ValueAxisOptions } from "@/lib/ui/charts/valueAxis";

export const TREND_DAY_COUNTS = [7, 30, 90, 365] as const;
export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

export type ChartText = {
  /** Heads the value axis: `From 0 to 10`. */
  axisTitle: string;
  /** Names the one band of a watch metric. */
  usualRangeLabel?: string | null;
  /** Sentences that help to read the chart. */
  notes?: string[];
};

/** One measure over a range, with what a tile, a chart and a list need to show it. */
export type TrendMetric = {
  key: string;
  title: string;
  series: DailySeries;
  /** Follows a large number: `bpm`. */
  unit: string;
  axisOptions: ValueAxisOptions;
  /** A mean or an extreme, without `unit`. */
  formatNumber: (value: number | null) => string;
  /** One day's value, as the user entered it or with its unit. */
  formatDayValue: (value: number) => string;
  /** The default is `formatNumber`. */
  formatTick?: (value: number) => string;
  /** The values are 0 and 1, so a mean is the share of days with a yes. */
  isYesNo?: boolean;
  bands?: ChartBand[];
  doses?: TakenDose[];
  warningDates?: LocalDate[];
  /** A function, because a tile needs none of this text and each translation has a cost. */
  getChartText: () => ChartText;
};

export type TrendContext = {
  /** Ends today. */
  range: DateRange;
  /** The date of onboarding. Earlier days do not count as missed. */
  trackingStartDate: LocalDate;
  t: Translate;
};
