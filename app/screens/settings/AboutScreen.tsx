import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Column } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { Logo } from "@/lib/ui/Logo";
import { Text } from "@/lib/ui/Text";

const TOPICS = ["purpose", "scores", "content"] as const;

export function AboutScreen({ navigation }: StackScreenProps<"About">): ReactElement {
  const t = useTranslate();
  const version = useServices().deviceInfo.getAppVersion();
  return (
    <StackScreen title={t("settings.about.title")}>
      <Column gap={4} align="center" style={{ paddingVertical: 12 }}>
        <Logo size={64} />
        <Text variant="value">{t("common.appName")}</Text>
        <Text variant="caption" color="secondary">
          {t("settings.about.version", { version })}
        </Text>
      </Column>
      {TOPICS.map((topic) => (
        <Card key={topic} style={{ gap: 4 }}>
          <Text variant="bodyStrong" role="heading">
            {t(`settings.about.${topic}.title`)}
          </Text>
          <Text color="secondary">{t(`settings.about.${topic}.text`)}</Text>
        </Card>
      ))}
      <ListCard>
        <ListRow
          icon="lock-closed"
          title={t("settings.about.privacyPolicy")}
          onPress={() => navigation.navigate("PrivacyPolicy")}
        />
      </ListCard>
    </StackScreen>
  );
}
