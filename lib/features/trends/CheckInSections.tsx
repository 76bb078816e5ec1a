import type { ReactElement } from "react";

import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { SectionHeader } from "@/lib/ui/SectionHeader";

import { MetricGrid } from "./MetricGrid";
import { ScoreCard } from "./ScoreCard";
import type { TrendContext, TrendMetric } from "./TrendMetric";
import { useScoreTrends, useSymptomTrends } from "./useTrends";

type Props = { context: TrendContext; onOpenMetric: (metric: TrendMetric) => void };

export function ScoreSection({
  context,
  onOpenMetric,
  onCheckIn,
}: Props & { onCheckIn: () => void }): ReactElement {
  const { t } = context;
  const { status, metrics } = useScoreTrends(context);
  if (status !== "ready") return <RangePlaceholder status={status} />;
  if (metrics.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="analytics"
          title={t("trends.empty.title")}
          message={t("trends.empty.message")}
        >
          <Button label={t("trends.empty.action")} onPress={onCheckIn} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      {metrics.map((trend) => (
        <ScoreCard
          key={trend.key}
          trend={trend}
          context={context}
          onOpen={() => onOpenMetric(trend)}
        />
      ))}
    </>
  );
}

/** Empty without check-ins, where `ScoreSection` already says why. */
export function SymptomSection({ context, onOpenMetric }: Props): ReactElement | null {
  const { metrics } = useSymptomTrends(context);
  if (metrics.every(({ series }) => series.recordedDayCount === 0)) return null;
  return (
    <>
      <SectionHeader title={context.t("trends.sections.symptoms")} />
      <MetricGrid metrics={metrics} context={context} onOpenMetric={onOpenMetric} />
    </>
  );
}
