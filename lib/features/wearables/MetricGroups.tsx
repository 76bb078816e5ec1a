import type { ReactElement } from "react";

import type { HealthMetric } from "@/lib/contracts/health";
import { FLARE_METRICS } from "@/lib/domain/insights/assessFlareRisk";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListCard } from "@/lib/ui/ListCard";
import { SectionHeader } from "@/lib/ui/SectionHeader";

import { METRIC_DISPLAY_ORDER } from "./metricPresentation";

const OTHER_METRICS = METRIC_DISPLAY_ORDER.slice(FLARE_METRICS.length);

/** All nine metrics, in two cards by what they are used for. */
export function MetricGroups({
  renderRow,
}: {
  renderRow: (metric: HealthMetric) => ReactElement;
}): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SectionHeader title={t("wearables.groups.flareRisk")} />
      <ListCard>{FLARE_METRICS.map(renderRow)}</ListCard>
      <SectionHeader title={t("wearables.groups.other")} />
      <ListCard>{OTHER_METRICS.map(renderRow)}</ListCard>
    </>
  );
}
