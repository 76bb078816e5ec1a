import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Divider } from "@/lib/ui/Divider";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import { STATUS_TONES, type FlareRiskModel } from "./buildFlareRiskModel";
import { FindingList } from "./FindingList";

/** The more serious of the status and the score decides. A warning sign has its own notice. */
function selectAdvice(model: FlareRiskModel): "watch" | "mildScore" | "elevated" | null {
  const { status, scoreTrend, warningDay } = model;
  if (warningDay) return null;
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
