import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Divider } from "@/lib/ui/Divider";
import { IconLine } from "@/lib/ui/IconLine";
import { Text } from "@/lib/ui/Text";

const REMOVED_ITEMS = ["records", "files", "reminders", "remote"] as const;
const REMAINING_ITEMS = ["files", "others"] as const;

export function DeletionScope(): ReactElement {
  const t = useTranslate();
  return (
    <Card style={{ gap: 10 }}>
      <Text variant="bodyStrong" role="heading">
        {t("privacy.deletion.removedTitle")}
      </Text>
      {REMOVED_ITEMS.map((item) => (
        <IconLine
          key={item}
          icon="close-circle"
          iconColor="critical"
          text={t(`privacy.deletion.removed.${item}`)}
        />
      ))}
      <Divider />
      <Text variant="bodyStrong" role="heading">
        {t("privacy.deletion.remainingTitle")}
      </Text>
      {REMAINING_ITEMS.map((item) => (
        <IconLine
          key={item}
          icon="remove-circle-outline"
          text={t(`privacy.deletion.remaining.${item}`)}
        />
      ))}
    </Card>
  );
}
