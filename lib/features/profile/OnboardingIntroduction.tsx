import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column } from "@/lib/ui/Layout";
import { Logo } from "@/lib/ui/Logo";
import { Text } from "@/lib/ui/Text";

export function OnboardingIntroduction(): ReactElement {
  const t = useTranslate();
  return (
    <Column style={{ paddingTop: 28, paddingBottom: 12 }}>
      <Logo />
      <Text variant="title" role="heading" style={{ marginTop: 8 }}>
        {t("onboarding.headline")}
      </Text>
      <Text color="secondary">{t("onboarding.introduction")}</Text>
    </Column>
  );
}
