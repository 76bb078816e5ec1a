import { useMemo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackFrame, useStackListStyle } from "@/app/navigation/StackScreen";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { listMetricDays } from "@/lib/features/trends/listMetricDays";
import { MetricDayRow } from "@/lib/features/trends/MetricDayRow";
import { MetricSummary } from "@/lib/features/trends/MetricSummary";
import { RangeSelector } from "@/lib/features/trends/RangeSelector";
import { useMetricTrend, useTrendContext } from "@/lib/features/trends/useTrends";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { Column } from "@/lib/ui/Layout";
import { ListCardItem } from "@/lib/ui/ListCardItem";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { GAP } from "@/lib/ui/theme/metrics";

export function MetricDetailScreen({
  navigation,
  route: { params },
}: StackScreenProps<"MetricDetail">): ReactElement {
  const listStyle = useStackListStyle();
  const [dayCount, setDayCount] = useState(params.dayCount);
  const context = useTrendContext(dayCount);
  const { t } = context;
  const { status, metric, source } = useMetricTrend(params.metricKey, context);
  const days = useMemo(() => (metric ? listMetricDays(metric, context) : []), [metric, context]);

  const header = (
    <Column style={styles.header}>
      <RangeSelector dayCount={dayCount} onChange={setDayCount} />
      {metric && days.length > 0 && (
        <>
          <MetricSummary metric={metric} context={context} />
          <SectionHeader title={t("trends.sections.days")} />
        </>
      )}
    </Column>
  );
  const emptyState = (
    <Card>
      <EmptyState
        icon="analytics"
        title={t("trends.emptyMetric.title")}
        message={t(`trends.emptyMetric.${source}`)}
      />
    </Card>
  );

  return (
    <StackFrame title={metric?.title ?? params.title}>
      <FlatList
        data={days}
        keyExtractor={({ date }) => date}
        contentContainerStyle={[listStyle, styles.list]}
        ListHeaderComponent={header}
        ListEmptyComponent={status === "ready" ? emptyState : <RangePlaceholder status={status} />}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} itemCount={days.length}>
            <MetricDayRow
              day={item}
              onPress={
                source === "checkIns"
                  ? () => navigation.navigate("CheckInDetail", { date: item.date })
                  : undefined
              }
            />
          </ListCardItem>
        )}
      />
    </StackFrame>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 }, header: { paddingBottom: GAP } });
