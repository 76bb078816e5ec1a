import type { ReactElement } from "react";
import { FlatList } from "react-native";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackFrame, useStackListStyle } from "@/app/navigation/StackScreen";
import { getSeriesKey, listLabSeries } from "@/lib/domain/labs/listLabResults";
import { LabTrend } from "@/lib/features/labs/LabTrend";
import { LabValueRow } from "@/lib/features/labs/LabValueRow";
import { getLabTestName } from "@/lib/features/records/formatLabValue";
import { RecordNotFound } from "@/lib/features/records/RecordNotFound";
import { useDocument } from "@/lib/features/shell/storeHooks";
import { formatFullDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { ListCardItem } from "@/lib/ui/ListCardItem";
import { GAP } from "@/lib/ui/theme/metrics";

const PLOT_HEIGHT = 140;

export function LabTrendScreen({ navigation, route }: StackScreenProps<"LabTrend">): ReactElement {
  const t = useTranslate();
  const listStyle = useStackListStyle();
  const seriesKey = getSeriesKey(route.params);
  const series = listLabSeries(useDocument("labReports")).find(({ key }) => key === seriesKey);
  const results = series?.results ?? [];

  return (
    <StackFrame title={getLabTestName(route.params, t)}>
      <FlatList
        data={[...results].reverse()}
        keyExtractor={({ labReportId }) => labReportId}
        contentContainerStyle={[listStyle, { gap: 0 }]}
        ListHeaderComponent={
          series ? (
            <Card style={{ marginBottom: GAP }}>
              <LabTrend series={series} plotHeight={PLOT_HEIGHT} />
            </Card>
          ) : (
            <RecordNotFound name="labReports" />
          )
        }
        renderItem={({ item, index }) => (
          <ListCardItem index={index} itemCount={results.length}>
            <LabValueRow
              title={formatFullDate(item.date)}
              labValue={item}
              onPress={() => navigation.popTo("LabReportDetail", { labReportId: item.labReportId })}
            />
          </ListCardItem>
        )}
      />
    </StackFrame>
  );
}
