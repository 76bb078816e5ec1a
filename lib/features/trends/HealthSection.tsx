import type { ReactElement } from "react";

import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useDocument, useIsDocumentUnreadable } from "@/lib/features/shell/storeHooks";
import { Button } from "@/lib/ui/Button";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

import { MetricGrid } from "./MetricGrid";
import type { TrendContext, TrendMetric } from "./TrendMetric";
import { useHealthTrends } from "./useTrends";

type Props = {
  context: TrendContext;
  onOpenMetric: (metric: TrendMetric) => void;
  onOpenSetup: () => void;
};

function GrantedMetrics({ context, onOpenMetric, onOpenSetup }: Props): ReactElement {
  const { t } = context;
  const { status, metrics } = useHealthTrends(context);
  return (
    <>
      <SectionHeader
        title={t("trends.sections.watch")}
        trailing={
          <Button
            variant="text"
            label={t("trends.watch.manage")}
            accessibilityLabel={t("trends.watch.manageSpoken")}
            onPress={onOpenSetup}
          />
        }
      />
      {status === "ready" ? (
        <MetricGrid metrics={metrics} context={context} onOpenMetric={onOpenMetric} />
      ) : (
        <RangePlaceholder status={status} />
      )}
    </>
  );
}

/** The granted watch metrics, or the way to get some. */
export function HealthSection(props: Props): ReactElement | null {
  const { t } = props.context;
  const wearableLink = useDocument("wearableLink");
  if (useIsDocumentUnreadable("wearableLink")) return null;
  if (wearableLink?.grantedMetrics.length) return <GrantedMetrics {...props} />;

  const state = wearableLink ? "denied" : "unlinked";
  return (
    <ListCard>
      <ListRow
        icon="watch"
        title={t(`trends.watch.${state}.title`)}
        subtitle={t(`trends.watch.${state}.message`)}
        onPress={props.onOpenSetup}
      />
    </ListCard>
  );
}
