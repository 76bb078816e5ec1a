import { useState, type ReactElement } from "react";

import { useStackNavigation } from "@/app/navigation/Stack";
import { TabScreen } from "@/app/navigation/TabScreen";
import { ScoreSection, SymptomSection } from "@/lib/features/trends/CheckInSections";
import { DoseCycleSection } from "@/lib/features/trends/DoseCycleSection";
import { HealthSection } from "@/lib/features/trends/HealthSection";
import { RangeSelector } from "@/lib/features/trends/RangeSelector";
import type { TrendDayCount, TrendMetric } from "@/lib/features/trends/TrendMetric";
import { useTrendContext } from "@/lib/features/trends/useTrends";
import { formatMonthDay } from "@/lib/i18n/format";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";

export function TrendsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [dayCount, setDayCount] = useState<TrendDayCount>(30);
  const context = useTrendContext(dayCount);
  const { range, t } = context;
  const dates = `${formatMonthDay(range.startDate)} – ${formatMonthDay(range.endDate)}`;
  const openMetric = ({ key, title }: TrendMetric): void =>
    navigation.navigate("MetricDetail", { metricKey: key, title, dayCount });

  return (
    <TabScreen
      title={t("common.tabs.Trends")}
      subtitle={dayCount === 365 ? t("trends.pastYear") : dates}
    >
      <RangeSelector dayCount={dayCount} onChange={setDayCount} />
      <ScoreSection
        context={context}
        onOpenMetric={openMetric}
        onCheckIn={() => navigation.navigate("Tabs", { screen: "CheckIn" })}
      />
      <DoseCycleSection />
      <SymptomSection context={context} onOpenMetric={openMetric} />
      <HealthSection
        context={context}
        onOpenMetric={openMetric}
        onOpenSetup={() => navigation.navigate("WearableSetup")}
      />
      <ListCard>
        <ListRow
          icon="calendar"
          title={t("trends.history.title")}
          subtitle={t("trends.history.message")}
          onPress={() => navigation.navigate("CheckInHistory")}
        />
      </ListCard>
    </TabScreen>
  );
}
