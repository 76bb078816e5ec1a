import type { ReactElement } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { FormBody } from "@/app/navigation/StackScreen";
import { ConditionAndRoleFields } from "@/lib/features/profile/ConditionAndRoleFields";
import { OnboardingIntroduction } from "@/lib/features/profile/OnboardingIntroduction";
import { useProfileForm } from "@/lib/features/profile/useProfileForm";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Icon } from "@/lib/ui/Icon";
import { Row } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";

import { OnboardingNotices } from "../privacy/OnboardingNotices";

export function OnboardingScreen({ navigation }: StackScreenProps<"Onboarding">): ReactElement {
  const t = useTranslate();
  const { control, handleSubmit, formState } = useProfileForm();
  const error = formState.errors.condition?.message;
  const submitChoices = handleSubmit(({ condition, role }) =>
    navigation.navigate("OnboardingDetails", { condition, role }),
  );

  const footer = (
    <>
      {error === undefined ? (
        <Row gap={6} justify="center">
          <Icon name="lock-closed" size={13} color="secondary" />
          <Text variant="caption" color="secondary" style={{ flexShrink: 1 }}>
            {t("onboarding.privacy")}
          </Text>
        </Row>
      ) : (
        <Notice tone="critical" message={error} />
      )}
      <Button label={t("common.continue")} onPress={() => void submitChoices()} />
      <Button
        variant="text"
        label={t("onboarding.restore")}
        onPress={() => navigation.navigate("Restore")}
      />
    </>
  );

  return (
    <SafeAreaView edges={["top"]} style={{ flex: 1 }}>
      <FormBody footer={footer}>
        <OnboardingIntroduction />
        <OnboardingNotices />
        <ConditionAndRoleFields control={control} />
      </FormBody>
    </SafeAreaView>
  );
}
