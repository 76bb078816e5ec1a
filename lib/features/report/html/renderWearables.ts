import type { HealthMetric } from "@/lib/contracts/health";
import { selectComparableSeries, type SeriesKind } from "@/lib/domain/health/comparableSeries";
import { buildDailySeries } from "@/lib/domain/trends/dailySeries";
import {
  formatMetricNumber,
  formatMetricValue,
  getMetricName,
  METRIC_DISPLAY_ORDER,
} from "@/lib/features/wearables/metricPresentation";

import type { ReportModel } from "../buildReportModel";
import { describeMean } from "../describeFigures";
import type { Html } from "./html";
import { describeChartPeriod, renderChartGrid, renderSeriesChart } from "./renderSeriesChart";
import { renderHeading } from "./renderTable";

const MIN_TICK_STEPS: Partial<Record<SeriesKind, number>> = {
  sleepMin: 60,
  temp: 0.1,
  skinTemp: 0.1,
};

function renderMetricChart(metric: HealthMetric, { source, t }: ReportModel): Html[] {
  const { kind, samples } = selectComparableSeries(source.healthSamples, metric);
  if (samples.length === 0) return [];
  const series = buildDailySeries(source.range, samples, (sample) => sample.value);
  return [
    renderSeriesChart({
      title: getMetricName(kind, t),
      summary: describeMean(series, t, formatMetricValue(kind, series.mean, t)),
      series,
      style: "line",
      axisOptions: { minStep: MIN_TICK_STEPS[kind] ?? 1 },
      formatTick: (value) => formatMetricNumber(kind, value, t),
    }),
  ];
}

export function renderWearables(model: ReportModel): Html | null {
  const { source, t } = model;
  const note = `${t("report.pdf.wearables.source")} · ${describeChartPeriod(source.range, t)}`;
  return renderChartGrid(
    renderHeading(t("report.pdf.wearables.title"), note),
    METRIC_DISPLAY_ORDER.flatMap((metric) => renderMetricChart(metric, model)),
  );
}
