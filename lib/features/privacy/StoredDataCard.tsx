import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Divider } from "@/lib/ui/Divider";
import { Column } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import { useProfile } from "../shell/storeHooks";

export function StoredDataCard(): ReactElement {
  const t = useTranslate();
  const { deviceId } = useProfile();
  return (
    <Card>
      <Column gap={4}>
        <Text variant="bodyStrong">{t("privacy.stored.heading")}</Text>
        <Text color="secondary">{t("privacy.stored.text")}</Text>
      </Column>
      <Divider />
      <Column gap={2}>
        <Text variant="bodyStrong">{t("privacy.stored.deviceId")}</Text>
        <Text variant="caption" color="secondary" selectable>
          {deviceId}
        </Text>
      </Column>
    </Card>
  );
}
