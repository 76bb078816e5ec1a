import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { getScoreBand } from "@/lib/domain/scoring/scoreBands";
import { BandPill } from "@/lib/features/scores/BandPill";
import { formatRelativeDate } from "@/lib/i18n/format";
import { Card } from "@/lib/ui/Card";
import { Icon } from "@/lib/ui/Icon";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { MIN_TARGET_SIZE } from "@/lib/ui/theme/metrics";
import { Touchable } from "@/lib/ui/Touchable";

import type { ScoreTrend } from "./buildScoreTrends";
import { describeAverage } from "./describeTrend";
import { MetricChart } from "./MetricChart";
import type { TrendContext } from "./TrendMetric";
import { useScoreChange } from "./useTrends";

type Props = { trend: ScoreTrend; context: TrendContext; onOpen: () => void };

export function ScoreCard({ trend, context, onOpen }: Props): ReactElement {
  const { range, t } = context;
  const { title, scoreType, series, warningDates = [] } = trend;
  const { latest } = series;
  const change = useScoreChange(trend);
  return (
    <Card>
      <Touchable onPress={() => onOpen()} style={styles.header}>
        <Row>
          <Text variant="heading" style={styles.flexible}>
            {title}
          </Text>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Row>
        {latest && (
          <Row gap={10} isWrapping>
            <Text variant="metric">{latest.value}</Text>
            <BandPill
              band={getScoreBand({ scoreType, score: latest.value })}
              hasWarningSigns={warningDates.includes(latest.date)}
            />
            <Text variant="caption" color="secondary">
              {formatRelativeDate(latest.date, range.endDate, t)}
            </Text>
          </Row>
        )}
      </Touchable>
      <Column gap={0}>
        <Text>{describeAverage(trend, context)}</Text>
        {change !== null && (
          <Text variant="caption" color="secondary">
            {change}
          </Text>
        )}
      </Column>
      <MetricChart metric={trend} context={context} plotHeight={132} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, gap: 6, marginBottom: -6 },
  flexible: { flex: 1 },
});
