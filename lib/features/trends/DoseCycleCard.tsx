import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { BarChart } from "@/lib/ui/charts/BarChart";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { ProgressBar } from "@/lib/ui/ProgressBar";
import { Text } from "@/lib/ui/Text";

import type { DoseCycleModel } from "./buildDoseCycleModel";
import { ChartLegend } from "./ChartLegend";

export function DoseCycleCard({ model }: { model: DoseCycleModel }): ReactElement {
  const t = useTranslate();
  return (
    <Card>
      <Row>
        <IconTile icon="water" tone="biologic" />
        <Column gap={0} isFlexible>
          <Text variant="heading" role="heading">
            {t("trends.cycles.title")}
          </Text>
          <Text variant="caption" color="secondary">
            {model.subtitle}
          </Text>
        </Column>
      </Row>
      <Text>{model.message}</Text>
      {model.status === "ready" ? (
        <>
          <BarChart bars={model.bars} labels={model.labels} />
          <ChartLegend entries={model.legend} />
        </>
      ) : (
        <Column gap={6}>
          <ProgressBar
            tone="biologic"
            fraction={model.progressFraction}
            label={model.progressLabel}
          />
          <Text variant="caption" color="secondary">
            {model.progressLabel}
          </Text>
        </Column>
      )}
    </Card>
  );
}
