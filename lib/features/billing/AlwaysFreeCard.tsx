import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Icon } from "@/lib/ui/Icon";
import { Column, Row } from "@/lib/ui/Layout";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { Text } from "@/lib/ui/Text";

const FREE_FEATURES = ["tracking", "records", "pastReports", "data"] as const;

export function AlwaysFreeCard(): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SectionHeader title={t("billing.alwaysFree.title")} />
      <Card>
        {FREE_FEATURES.map((feature) => (
          <Row key={feature} gap={10} align="flex-start">
            <Icon name="checkmark" color="positive" />
            <Column isFlexible>
              <Text>{t(`billing.alwaysFree.${feature}`)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
