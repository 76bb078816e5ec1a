import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MISSING_VALUE } from "@/lib/i18n/format";
import { Card } from "@/lib/ui/Card";
import { Divider } from "@/lib/ui/Divider";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import { describeAverageBasis } from "./describeTrend";
import { MetricAverage } from "./MetricAverage";
import { MetricChart } from "./MetricChart";
import type { TrendContext, TrendMetric } from "./TrendMetric";

type Props = { metric: TrendMetric; context: TrendContext };

/** The chart of one metric with its average, its extremes and the notes on how to read it. */
export function MetricSummary({ metric, context }: Props): ReactElement {
  const { series } = metric;
  const { notes = [] } = metric.getChartText();
  const formatStatistic = metric.formatTick ?? metric.formatNumber;
  const statistics = [
    ["lowest", series.min],
    ["highest", series.max],
    ["latest", series.latest?.value ?? null],
  ] as const;
  return (
    <Card>
      <Column accessible gap={2}>
        <MetricAverage metric={metric} variant="metric" />
        <Text color="secondary">{describeAverageBasis(metric, context)}</Text>
      </Column>
      <MetricChart metric={metric} context={context} plotHeight={metric.isYesNo ? 88 : 168} />
      {!metric.isYesNo && (
        <>
          <Divider />
          <Row align="flex-start" isWrapping>
            {statistics.map(([name, value]) => (
              <Column key={name} accessible gap={0} style={styles.statistic}>
                <Text variant="caption" color="secondary">
                  {context.t(`trends.statistics.${name}`)}
                </Text>
                <Text variant="value">
                  {value === null ? MISSING_VALUE : formatStatistic(value)}
                </Text>
              </Column>
            ))}
          </Row>
        </>
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="secondary">
          {notes.join(" ")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1 } });
