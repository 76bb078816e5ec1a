import type { ReactElement } from "react";

import { BandPill } from "@/lib/features/scores/BandPill";
import { useToday } from "@/lib/features/shell/storeHooks";
import { StatusRow } from "@/lib/features/wearables/StatusRow";
import { formatRelativeDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

import type { FlareRiskModel } from "./buildFlareRiskModel";
import { formatMetricNames } from "./describeFindings";
import { MetricComparisonRow } from "./MetricComparisonRow";

type Props = { model: FlareRiskModel; onCheckIn: () => void; onOpenWearableSetup: () => void };

/** The latest score and each granted metric, with the way to supply whichever is missing. */
export function FlareRiskFactors({ model, onCheckIn, onOpenWearableSetup }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { scoreTrend, isLinked, deniedMetrics } = model;
  const linkedHint =
    deniedMetrics.length > 0
      ? t("flareRisk.wearable.deniedHint", { names: formatMetricNames(deniedMetrics, t) })
      : t("flareRisk.wearable.manageHint");

  return (
    <>
      <SectionHeader title={t("flareRisk.symptoms.title")} />
      <ListCard>
        {scoreTrend ? (
          <StatusRow
            icon="clipboard"
            title={t("checkIn.score", {
              scoreType: scoreTrend.latest.scoreType,
              score: scoreTrend.latest.score,
            })}
            subtitle={formatRelativeDate(scoreTrend.latest.date, today, t)}
            pill={<BandPill band={scoreTrend.band} hasWarningSigns={model.warningDay !== null} />}
          />
        ) : (
          <ListRow
            icon="add-circle"
            title={t("flareRisk.symptoms.checkIn")}
            subtitle={t("flareRisk.symptoms.checkInHint")}
            onPress={onCheckIn}
          />
        )}
      </ListCard>

      <SectionHeader title={t("flareRisk.metrics.title")} />
      <ListCard>
        {model.metrics.map((metric) => (
          <MetricComparisonRow key={metric.metric} metric={metric} />
        ))}
        <ListRow
          icon="watch"
          title={t(isLinked ? "settings.wearable" : "flareRisk.wearable.link")}
          subtitle={isLinked ? linkedHint : t("flareRisk.wearable.linkHint")}
          onPress={onOpenWearableSetup}
        />
      </ListCard>
    </>
  );
}
