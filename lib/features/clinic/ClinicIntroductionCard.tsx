import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { IconTile } from "@/lib/ui/IconTile";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

export function ClinicIntroductionCard(): ReactElement {
  const t = useTranslate();
  return (
    <Card isHero>
      <Row>
        <IconTile icon="business" size={48} />
        <Text variant="heading" role="heading" style={{ flex: 1 }}>
          {t("clinic.consent.title")}
        </Text>
      </Row>
      <Text color="secondary">{t("clinic.consent.message")}</Text>
    </Card>
  );
}
