import type { BaselineComparison } from "@/lib/domain/health/compareWithBaseline";
import {
  FLARE_METRICS,
  isAdverseChange,
  isOutsideUsualRange,
  type FlareMetric,
  type FlareRiskAnalysis,
} from "@/lib/domain/insights/assessFlareRisk";
import type { ScoreTrend } from "@/lib/domain/insights/assessScoreTrend";
import { formatMetricDifference } from "@/lib/features/wearables/metricPresentation";
import { formatMonthDay } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

/** One paragraph. `emphasis` is the part of `text` that is set in bold. */
export type Finding = { text: string; emphasis?: string };

function capitalizeSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `resting heart rate, HRV and sleep` */
export function formatMetricNames(metrics: readonly FlareMetric[], t: Translate): string {
  const names = metrics.map((metric) => t(`flareRisk.metricNames.${metric}`));
  const last = names.pop() ?? "";
  if (names.length === 0) return last;
  return t("flareRisk.findings.list", { leading: names.join(", "), last });
}

/** `6 bpm above`, for a comparison that has a z-score. */
export function describeChange(comparison: BaselineComparison, t: Translate): string {
  const change = (comparison.recentMean ?? 0) - (comparison.usualRange?.mean ?? 0);
  return t(change > 0 ? "flareRisk.findings.above" : "flareRisk.findings.below", {
    difference: formatMetricDifference(comparison.kind, change, t),
  });
}

export function describeWarningSign(t: Translate): Finding {
  const emphasis = t("flareRisk.findings.warningSignEmphasis");
  return { text: t("flareRisk.findings.warningSign", { emphasis }), emphasis };
}

export function describeScore(trend: ScoreTrend, t: Translate): Finding {
  const { scoreType, score } = trend.latest;
  const emphasis = t(`flareRisk.bands.${trend.band}`);
  const values = { scoreType, score, emphasis };
  const text =
    trend.isRising && trend.previous
      ? t("flareRisk.findings.risingScore", {
          ...values,
          previousScore: trend.previous.score,
          previousDate: formatMonthDay(trend.previous.date),
        })
      : t("flareRisk.findings.currentScore", values);
  return { text, emphasis };
}

export function describeAdverseChanges(analysis: FlareRiskAnalysis, t: Translate): Finding[] {
  return FLARE_METRICS.flatMap((metric) => {
    const comparison = analysis.comparisons.find((candidate) => candidate.metric === metric);
    if (!comparison || !isAdverseChange(comparison)) return [];
    const emphasis = describeChange(comparison, t);
    const name = formatMetricNames([metric], t);
    const text = capitalizeSentence(t("flareRisk.findings.metricChange", { name, emphasis }));
    return [{ text, emphasis }];
  });
}

export function describeTypicalMetrics(analysis: FlareRiskAnalysis, t: Translate): Finding[] {
  const metrics = FLARE_METRICS.filter((metric) =>
    analysis.comparisons.some(
      (comparison) =>
        comparison.metric === metric &&
        comparison.zScore !== null &&
        !isOutsideUsualRange(comparison),
    ),
  );
  if (metrics.length === 0) return [];
  const names = formatMetricNames(metrics, t);
  const text = t("flareRisk.findings.typical", { names, count: metrics.length });
  return [{ text: capitalizeSentence(text) }];
}

export function describeNoChange(analysis: FlareRiskAnalysis, t: Translate): Finding {
  const emphasis = t("flareRisk.findings.noChange");
  const typicalSentences = describeTypicalMetrics(analysis, t).map(({ text }) => text);
  return { text: [emphasis, ...typicalSentences].join(" "), emphasis };
}
