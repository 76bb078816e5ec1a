import type { ReactElement } from "react";

import type { Adherence } from "@/lib/domain/doses/calculateAdherence";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Column, Row } from "@/lib/ui/Layout";
import { ProgressBar } from "@/lib/ui/ProgressBar";
import { Text } from "@/lib/ui/Text";

import {
  formatAdherence,
  LONG_PERIOD_DAY_COUNT,
  SHORT_PERIOD_DAY_COUNT,
  type PeriodAdherence,
} from "./buildAdherenceModel";

type FigureProps = { dayCount: number; adherence: Adherence | null; isHero: boolean };

function PeriodFigure({ dayCount, adherence, isHero }: FigureProps): ReactElement {
  const t = useTranslate();
  const label = t("medications.adherence.period", { count: dayCount });
  return (
    <Column gap={6} isFlexible>
      <Column gap={0}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant={isHero ? "metric" : "value"}>{formatAdherence(adherence)}</Text>
      </Column>
      {adherence && (
        <ProgressBar fraction={adherence.percent / 100} label={label} tone="positive" />
      )}
      <Column gap={0}>
        <Text variant="caption">
          {adherence
            ? t("medications.adherence.takenOfDue", adherence)
            : t("medications.adherence.noDoses")}
        </Text>
        {adherence && adherence.takenCount < adherence.dueCount && (
          <Text variant="caption" color="secondary">
            {t("medications.adherence.notTaken", adherence)}
          </Text>
        )}
      </Column>
    </Column>
  );
}

type Props = PeriodAdherence & { title: string; isHero?: boolean };

export function AdherenceFigures({ title, short, long, isHero = false }: Props): ReactElement {
  return (
    <Card isHero={isHero}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Row gap={16} align="flex-start">
        <PeriodFigure dayCount={SHORT_PERIOD_DAY_COUNT} adherence={short} isHero={isHero} />
        <PeriodFigure dayCount={LONG_PERIOD_DAY_COUNT} adherence={long} isHero={isHero} />
      </Row>
    </Card>
  );
}
