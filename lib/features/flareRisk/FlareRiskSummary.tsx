import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Divider } from "@/lib/ui/Divider";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import { STATUS_TONES, type FlareRiskModel, type FlareRiskStatus } from "./buildFlareRiskModel";
import { FindingList } from "./FindingList";

type Advice = Exclude<FlareRiskStatus, "low" | "insufficientData">;

/** The most serious of the status and the symptoms decides. */
function selectAdvice({ status, scoreTrend, hasWarningSigns }: FlareRiskModel): Advice | null {
  if (hasWarningSigns) return "warningSign";
  if (status === "elevated" || scoreTrend?.isHigh) return "elevated";
  if (scoreTrend?.band === "mild") return "mildScore";
  return status === "watch" ? "watch" : null;
}

export function FlareRiskSummary({ model }: { model: FlareRiskModel }): ReactElement {
  const t = useTranslate();
  const advice = selectAdvice(model);
  const tone = STATUS_TONES[model.status];
  return (
    <Card isHero>
      <Row>
        <IconTile icon="pulse" tone={model.tone} size={48} />
        <Column gap={0} isFlexible>
          <Text variant="value" role="heading" color={tone === "neutral" ? "primary" : tone}>
            {t(`flareRisk.statuses.${model.status}`)}
          </Text>
          <Text variant="caption" color="secondary">
            {t("flareRisk.disclaimer")}
          </Text>
        </Column>
      </Row>
      <FindingList model={model} />
      {advice && (
        <>
          <Divider />
          <Text color="secondary">{t(`flareRisk.advice.${advice}`)}</Text>
        </>
      )}
    </Card>
  );
}
