import type { ReactElement } from "react";

import { StackScreen } from "@/app/navigation/StackScreen";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { Text } from "@/lib/ui/Text";

const TOPICS = [
  "storage",
  "healthConnect",
  "clinic",
  "wallet",
  "crashes",
  "files",
  "deletion",
] as const;

export function PrivacyPolicyScreen(): ReactElement {
  const t = useTranslate();
  return (
    <StackScreen title={t("privacy.policy.title")}>
      <Card isHero style={{ paddingVertical: 4 }}>
        <EmptyState
          icon="lock-closed"
          title={t("privacy.policy.summary")}
          message={t("privacy.policy.introduction")}
        />
      </Card>
      {TOPICS.map((topic) => (
        <Card key={topic} style={{ gap: 4 }}>
          <Text variant="bodyStrong" role="heading">
            {t(`privacy.policy.${topic}.title`)}
          </Text>
          <Text color="secondary">{t(`privacy.policy.${topic}.text`)}</Text>
        </Card>
      ))}
    </StackScreen>
  );
}
