import type { ReactElement } from "react";

import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Icon } from "@/lib/ui/Icon";
import { IconTile } from "@/lib/ui/IconTile";
import { Row } from "@/lib/ui/Layout";
import { Pill } from "@/lib/ui/Pill";
import { Text } from "@/lib/ui/Text";

import { STATUS_TONES } from "./buildFlareRiskModel";
import { FindingList } from "./FindingList";
import type { FlareRiskResult } from "./useFlareRisk";

type Props = { result: FlareRiskResult; onPress: () => void };

export function FlareRiskCard({ result, onPress }: Props): ReactElement {
  const t = useTranslate();
  const model = result.status === "ready" ? result.model : null;
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon="pulse" tone={model?.tone ?? "neutral"} />
        <Row gap={4} justify="space-between" isFlexible isWrapping>
          <Text variant="heading">{t("flareRisk.title")}</Text>
          {model && (
            <Pill
              label={t(`flareRisk.statuses.${model.status}`)}
              tone={STATUS_TONES[model.status]}
            />
          )}
        </Row>
      </Row>
      {result.status === "ready" ? (
        <FindingList model={result.model} />
      ) : (
        <RangePlaceholder status={result.status} />
      )}
      <Row>
        <Text variant="caption" color="secondary" style={{ flex: 1 }}>
          {t("flareRisk.disclaimer")}
        </Text>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Card>
  );
}
