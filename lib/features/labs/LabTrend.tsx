import type { ReactElement } from "react";

import type { LabSeries } from "@/lib/domain/labs/listLabResults";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { LineChart } from "@/lib/ui/charts/LineChart";
import { Column, Row } from "@/lib/ui/Layout";
import { Pill } from "@/lib/ui/Pill";
import { Text } from "@/lib/ui/Text";

import { useToday } from "../shell/storeHooks";
import { buildLabTrendModel } from "./buildLabTrendModel";

/** The latest result of a test, its change, and the chart of all its results. */
export function LabTrend(props: { series: LabSeries; plotHeight: number }): ReactElement {
  const t = useTranslate();
  const model = buildLabTrendModel(props.series, useToday(), t);
  return (
    <Column gap={6}>
      <Column gap={2}>
        <Text variant="caption" color="secondary">
          {model.caption}
        </Text>
        <Row isWrapping gap={8} justify="space-between">
          <Row gap={4} align="baseline">
            <Text variant="metric">{model.valueText}</Text>
            <Text variant="caption" color="secondary">
              {model.unit}
            </Text>
          </Row>
          {model.change && <Pill {...model.change} />}
        </Row>
      </Column>
      {model.chart && (
        <LineChart key={props.series.key} {...model.chart} plotHeight={props.plotHeight} />
      )}
      {(!model.chart || model.hasBounds) && (
        <Text variant="caption" color="secondary">
          {t(model.chart ? "records.labs.boundsNote" : "records.labs.singleResult")}
        </Text>
      )}
    </Column>
  );
}
