import { useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { listLabSeries } from "@/lib/domain/labs/listLabResults";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Chip } from "@/lib/ui/Chip";
import { CARD_PADDING } from "@/lib/ui/theme/metrics";

import { getLabTestName } from "../records/formatLabValue";
import { useDocument } from "../shell/storeHooks";
import { LabTrend } from "./LabTrend";

const PLOT_HEIGHT = 72;

/** Shows one test at a time, and nothing until a result has been typed. */
export function LabTrendsCard(): ReactElement | null {
  const t = useTranslate();
  const labReports = useDocument("labReports");
  const allSeries = useMemo(() => listLabSeries(labReports), [labReports]);
  const [selectedKey, setSelectedKey] = useState<string>();
  const series = allSeries.find(({ key }) => key === selectedKey) ?? allSeries[0];
  if (!series) return null;

  return (
    <Card>
      {allSeries.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={false}
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          {allSeries.map(({ key, latest }) => (
            <Chip
              key={key}
              role="radio"
              label={getLabTestName(latest, t)}
              isSelected={key === series.key}
              onPress={() => setSelectedKey(key)}
            />
          ))}
        </ScrollView>
      )}
      <LabTrend series={series} plotHeight={PLOT_HEIGHT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -CARD_PADDING, marginVertical: -5 },
  chips: { gap: 8, paddingHorizontal: CARD_PADDING },
});
