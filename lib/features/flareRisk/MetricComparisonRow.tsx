import type { ReactElement } from "react";

import {
  MIN_BASELINE_DAY_COUNT,
  MIN_RECENT_DAY_COUNT,
} from "@/lib/domain/health/compareWithBaseline";
import { isAdverseChange, isOutsideUsualRange } from "@/lib/domain/insights/assessFlareRisk";
import {
  formatMetricValue,
  formatUsualRange,
  getMetricName,
  METRIC_ICONS,
} from "@/lib/features/wearables/metricPresentation";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Icon } from "@/lib/ui/Icon";
import { Column, Row } from "@/lib/ui/Layout";
import { ProgressBar } from "@/lib/ui/ProgressBar";
import { Text } from "@/lib/ui/Text";

import type { MetricModel } from "./buildFlareRiskModel";
import { describeChange } from "./describeFindings";
import { UsualRangeGauge } from "./UsualRangeGauge";

function describeBaseline(metric: MetricModel, t: Translate): string {
  const { kind, usualRange, zScore, recentDayCount, baselineDayCount } = metric;
  if (recentDayCount + baselineDayCount === 0) return t("flareRisk.metrics.noData");
  if (usualRange === null) {
    const values = { count: baselineDayCount, required: MIN_BASELINE_DAY_COUNT };
    return t("flareRisk.metrics.baselineProgress", values);
  }
  if (zScore === null) {
    const values = { count: recentDayCount, required: MIN_RECENT_DAY_COUNT };
    return t("flareRisk.metrics.recentProgress", values);
  }
  return t("flareRisk.metrics.usualRange", { range: formatUsualRange(kind, usualRange, t) });
}

function describeOutcome(metric: MetricModel, t: Translate): string | null {
  if (metric.zScore !== null) {
    return isOutsideUsualRange(metric) ? describeChange(metric, t) : t("flareRisk.metrics.typical");
  }
  if (metric.progress === 0) return null;
  return t("flareRisk.metrics.remaining", { count: metric.remainingDayCount });
}

export function MetricComparisonRow({ metric }: { metric: MetricModel }): ReactElement {
  const t = useTranslate();
  const { kind, zScore, progress, recentMean } = metric;
  const isAdverse = isAdverseChange(metric);
  const tone = isAdverse ? "caution" : "accent";
  return (
    <Column accessible gap={8} style={{ paddingVertical: 14 }}>
      <Row gap={8}>
        <Icon name={METRIC_ICONS[kind]} size={18} color={zScore === null ? "secondary" : tone} />
        <Row gap={4} justify="space-between" isFlexible isWrapping>
          <Text variant="bodyStrong">{getMetricName(kind, t)}</Text>
          <Text variant="heading">{formatMetricValue(kind, recentMean, t)}</Text>
        </Row>
      </Row>
      {zScore !== null && <UsualRangeGauge zScore={zScore} tone={tone} />}
      {zScore === null && progress > 0 && (
        <ProgressBar fraction={progress} label={t("flareRisk.progress")} />
      )}
      <Row gap={4} justify="space-between" isWrapping>
        <Text variant="caption" color="secondary">
          {describeBaseline(metric, t)}
        </Text>
        <Text variant="captionStrong" color={isAdverse ? "caution" : "secondary"}>
          {describeOutcome(metric, t)}
        </Text>
      </Row>
    </Column>
  );
}
