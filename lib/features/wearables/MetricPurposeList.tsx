import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListRow } from "@/lib/ui/ListRow";

import { MetricGroups } from "./MetricGroups";
import { getMetricName, METRIC_ICONS } from "./metricPresentation";

export function MetricPurposeList(): ReactElement {
  const t = useTranslate();
  return (
    <MetricGroups
      renderRow={(metric) => (
        <ListRow
          key={metric}
          icon={METRIC_ICONS[metric]}
          title={getMetricName(metric, t)}
          subtitle={t(`wearables.metrics.${metric}.purpose`)}
        />
      )}
    />
  );
}
