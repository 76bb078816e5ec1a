import type { ReactElement } from "react";

import { LineChart } from "@/lib/ui/charts/LineChart";

import { buildMetricChart } from "./buildMetricChart";
import { ChartLegend, type LegendEntry } from "./ChartLegend";
import type { TrendContext, TrendMetric } from "./TrendMetric";

type Props = { metric: TrendMetric; context: TrendContext; plotHeight: number };

export function MetricChart({ metric, context, plotHeight }: Props): ReactElement {
  const { range, t } = context;
  const { usualRangeLabel } = metric.getChartText();
  const legend: LegendEntry[] = [];
  if (usualRangeLabel) {
    legend.push({ shape: "square", tone: "neutral", label: usualRangeLabel });
  }
  if (metric.doses?.length) {
    legend.push({ shape: "triangle", tone: "biologic", label: t("trends.legend.dose") });
  }
  if (metric.warningDates?.length) {
    legend.push({ shape: "circle", tone: "critical", label: t("checkIn.warning.label") });
  }
  return (
    <>
      {/* The key clears the touched point when the range changes. */}
      <LineChart
        key={range.startDate}
        {...buildMetricChart(metric, context)}
        plotHeight={plotHeight}
      />
      <ChartLegend entries={legend} />
    </>
  );
}
