import { useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { LabTest } from "@/lib/contracts/records";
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
  const [selectedTest, setSelectedTest] = useState<LabTest>();
  const series = allSeries.find(({ test }) => test === selectedTest) ?? allSeries[0];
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
          {allSeries.map(({ test }) => (
            <Chip
              key={test}
              role="radio"
              label={getLabTestName(test, t)}
              isSelected={test === series.test}
              onPress={() => setSelectedTest(test)}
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
