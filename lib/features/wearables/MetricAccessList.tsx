import type { ReactElement } from "react";

import type { HealthMetric, WearableLink } from "@/lib/contracts/health";
import { isSkinTemperature } from "@/lib/domain/health/comparableSeries";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useRecords } from "@/lib/features/shell/useRecords";
import { formatRelativeDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { getTrailingRange } from "@/lib/time/localDate";
import { Notice } from "@/lib/ui/Notice";
import { Pill } from "@/lib/ui/Pill";

import { MetricGroups } from "./MetricGroups";
import { formatMetricValue, getMetricName, METRIC_ICONS } from "./metricPresentation";
import { StatusRow } from "./StatusRow";

const LATEST_SAMPLE_WINDOW_DAYS = 30;

/** Each metric's permission, with its latest value as evidence that data arrives. */
export function MetricAccessList({ link }: { link: WearableLink }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { status, records } = useRecords(
    "healthSamples",
    getTrailingRange(today, LATEST_SAMPLE_WINDOW_DAYS),
  );
  const isRead = status === "ready" && link.lastReadAt !== undefined;

  function renderRow(metric: HealthMetric): ReactElement {
    const isGranted = link.grantedMetrics.includes(metric);
    const latest = isGranted ? records.findLast((sample) => sample.metric === metric) : undefined;
    const kind = latest && isSkinTemperature(latest) ? "skinTemp" : metric;

    function describeLatest(): string | undefined {
      if (!isGranted) return t("wearables.access.hidden");
      if (!isRead) return undefined;
      if (!latest) return t("wearables.access.noData", { count: LATEST_SAMPLE_WINDOW_DAYS });
      const date = formatRelativeDate(latest.date, today, t);
      return `${formatMetricValue(kind, latest.value, t)} · ${date}`;
    }

    return (
      <StatusRow
        key={metric}
        icon={METRIC_ICONS[kind]}
        tone={isGranted ? "accent" : "neutral"}
        title={getMetricName(kind, t)}
        subtitle={describeLatest()}
        pill={
          <Pill
            label={t(isGranted ? "wearables.access.granted" : "wearables.access.denied")}
            tone={isGranted ? "positive" : "neutral"}
          />
        }
      />
    );
  }

  const hasNoSamples =
    isRead && !link.hasReadError && link.grantedMetrics.length > 0 && records.length === 0;
  return (
    <>
      {hasNoSamples && (
        <Notice
          tone="accent"
          title={t("wearables.noSamples.title")}
          message={t("wearables.noSamples.message")}
        />
      )}
      <MetricGroups renderRow={renderRow} />
    </>
  );
}
