import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { completeOnboarding } from "@/lib/data/profile/profileThunks";
import { ReportDetailFields } from "@/lib/features/profile/ReportDetailFields";
import { useProfileForm } from "@/lib/features/profile/useProfileForm";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";

export function OnboardingDetailsScreen({
  route,
}: StackScreenProps<"OnboardingDetails">): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useProfileForm(route.params);
  const finish = useAction(
    handleSubmit((details) => dispatch(completeOnboarding(details))),
    { showsErrorInline: true },
  );

  return (
    <StackScreen
      title={t("onboarding.detailsTitle")}
      footer={<SaveButton action={finish} label={t("onboarding.start")} />}
    >
      <Card>
        <Text color="secondary">{t("onboarding.detailsIntroduction")}</Text>
        <ReportDetailFields control={control} />
      </Card>
      <Notice tone="accent" icon="gift" message={t("onboarding.trial")} />
    </StackScreen>
  );
}
