import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Column } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { Text } from "@/lib/ui/Text";

const LEVELS = ["low", "watch", "elevated"] as const;

export function FlareRiskMethod(): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SectionHeader title={t("flareRisk.method.title")} />
      <Card>
        <Text color="secondary">{t("flareRisk.method.baseline")}</Text>
        {LEVELS.map((level) => (
          <Column key={level} gap={0}>
            <Text variant="bodyStrong">
              {t("flareRisk.method.level", { level: t(`flareRisk.statuses.${level}`) })}
            </Text>
            <Text variant="caption" color="secondary">
              {t(`flareRisk.method.${level}`)}
            </Text>
          </Column>
        ))}
      </Card>
      <Notice tone="neutral" message={t("flareRisk.fullDisclaimer")} />
    </>
  );
}
