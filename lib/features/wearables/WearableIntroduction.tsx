import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Icon } from "@/lib/ui/Icon";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

export function WearableIntroduction(): ReactElement {
  const t = useTranslate();
  return (
    <Card isHero>
      <IconTile icon="watch" size={48} />
      <Column gap={4}>
        <Text variant="value" role="heading">
          {t("wearables.introduction.title")}
        </Text>
        <Text color="secondary">{t("wearables.introduction.message")}</Text>
      </Column>
      <Row gap={8} align="flex-start">
        <Icon name="lock-closed" size={16} color="secondary" />
        <Text variant="caption" color="secondary" style={{ flex: 1 }}>
          {t("wearables.introduction.privacy")}
        </Text>
      </Row>
    </Card>
  );
}
