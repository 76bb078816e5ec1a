import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/lib/ui/Card";
import { LineChart } from "@/lib/ui/charts/LineChart";
import { Text } from "@/lib/ui/Text";
import { GAP } from "@/lib/ui/theme/metrics";

import { buildSparkline } from "./buildMetricChart";
import { describeAverage } from "./describeTrend";
import { MetricAverage } from "./MetricAverage";
import type { TrendContext, TrendMetric } from "./TrendMetric";

type Props = {
  metrics: readonly TrendMetric[];
  context: TrendContext;
  onOpenMetric: (metric: TrendMetric) => void;
};

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** A tile for each metric, with its average and a sparkline. */
export function MetricGrid({ metrics, context, onOpenMetric }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? "100%" : "40%";
  return (
    <View style={styles.grid}>
      {metrics.map((metric) => {
        const { key, title, series } = metric;
        return (
          <Card
            key={key}
            accessibilityLabel={`${title}. ${describeAverage(metric, context)}`}
            onPress={() => onOpenMetric(metric)}
            style={[styles.tile, { flexBasis }]}
          >
            <Text variant="caption" color="secondary" style={styles.title}>
              {title}
            </Text>
            <MetricAverage metric={metric} variant="value" />
            {series.mean === null ? (
              <Text variant="caption" color="secondary" style={styles.emptyChart}>
                {context.t("trends.noValues")}
              </Text>
            ) : (
              <LineChart {...buildSparkline(metric)} />
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  tile: { flexGrow: 1, gap: 4, padding: 14 },
  title: { flexGrow: 1 },
  emptyChart: { minHeight: 40 },
});
