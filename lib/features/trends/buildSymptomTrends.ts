import type { CheckIn, CustomSymptom } from "@/lib/contracts/checkIn";
import { buildDailySeries } from "@/lib/domain/trends/dailySeries";
import { formatNumber, MISSING_VALUE } from "@/lib/i18n/format";

import type { TrendContext, TrendMetric } from "./TrendMetric";

const MAX_RATING = 10;
const SEVERITY_LEVELS = [0, 1, 2, 3] as const;
const MAX_SEVERITY = 3;

type Scale = Omit<TrendMetric, "key" | "title" | "series">;

function buildRatingScale({ t }: TrendContext, max: number): Scale {
  return {
    unit: t("trends.units.outOf", { max }),
    getChartText: () => ({ axisTitle: t("trends.axisTitles.rating", { max }) }),
    axisOptions: { includedValues: [0, max] },
    formatNumber,
    formatDayValue: (value) => t("trends.ratingValue", { value, max }),
  };
}

function buildSeverityScale(context: TrendContext, field: "pain" | "urgency" | "blood"): Scale {
  const formatLevel = (value: number): string =>
    context.t(`checkIn.levels.${field}.${SEVERITY_LEVELS[value] ?? MAX_SEVERITY}`);
  return {
    ...buildRatingScale(context, MAX_SEVERITY),
    getChartText: () => ({
      axisTitle: context.t("trends.axisTitles.severity", {
        lowest: formatLevel(0),
        highest: formatLevel(MAX_SEVERITY),
      }),
    }),
    formatDayValue: formatLevel,
    formatTick: formatLevel,
  };
}

function buildCountScale({ t }: TrendContext): Scale {
  return {
    unit: t("trends.units.perDay"),
    getChartText: () => ({ axisTitle: t("trends.axisTitles.count") }),
    axisOptions: { includedValues: [0, 4] },
    formatNumber,
    formatDayValue: (count) => t("trends.stoolCount", { count }),
  };
}

function buildYesNoScale({ t }: TrendContext): Scale {
  const formatAnswer = (value: number): string => t(value === 0 ? "common.no" : "common.yes");
  return {
    unit: t("trends.units.ofDays"),
    getChartText: () => ({ axisTitle: t("trends.axisTitles.yesNo") }),
    axisOptions: { includedValues: [0, 1] },
    formatNumber: (share) => (share === null ? MISSING_VALUE : `${formatNumber(100 * share, 0)}%`),
    formatDayValue: formatAnswer,
    formatTick: formatAnswer,
    isYesNo: true,
  };
}

function buildCustomTrend(
  symptom: CustomSymptom,
  checkIns: readonly CheckIn[],
  context: TrendContext,
): TrendMetric {
  const getValue = ({ customValues }: CheckIn): number | null =>
    customValues.find(({ symptomId }) => symptomId === symptom.id)?.value ?? null;
  return {
    key: `custom:${symptom.id}`,
    title: symptom.name,
    series: buildDailySeries(context.range, checkIns, getValue),
    ...(symptom.type === "bool" ? buildYesNoScale(context) : buildRatingScale(context, MAX_RATING)),
  };
}

/** The built-in symptoms, then the custom ones. An archived one stays while it has values. */
export function buildSymptomTrends(
  checkIns: readonly CheckIn[],
  customSymptoms: readonly CustomSymptom[],
  context: TrendContext,
): TrendMetric[] {
  const scales = [
    ["energy", buildRatingScale(context, MAX_RATING)],
    ["pain", buildSeverityScale(context, "pain")],
    ["stools", buildCountScale(context)],
    ["liquidStools", buildCountScale(context)],
    ["nightStools", buildCountScale(context)],
    ["urgency", buildSeverityScale(context, "urgency")],
    ["blood", buildSeverityScale(context, "blood")],
  ] as const;
  const builtInTrends = scales.map(([field, scale]) => ({
    key: field,
    title: context.t(`trends.symptoms.${field}`),
    series: buildDailySeries(context.range, checkIns, (checkIn) => checkIn[field]),
    ...scale,
  }));
  const customTrends = [...customSymptoms]
    .sort((first, second) => first.order - second.order)
    .flatMap((symptom) => {
      const trend = buildCustomTrend(symptom, checkIns, context);
      return symptom.archived && trend.series.recordedDayCount === 0 ? [] : [trend];
    });
  return [...builtInTrends, ...customTrends];
}
