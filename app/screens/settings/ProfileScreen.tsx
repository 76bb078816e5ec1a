import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import { updateProfile } from "@/lib/data/profile/profileThunks";
import { ConditionAndRoleFields } from "@/lib/features/profile/ConditionAndRoleFields";
import { ReportDetailFields } from "@/lib/features/profile/ReportDetailFields";
import { useProfileForm } from "@/lib/features/profile/useProfileForm";
import { FormTextField } from "@/lib/features/shell/FormTextField";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAppDispatch, useProfile } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Notice } from "@/lib/ui/Notice";

export function ProfileScreen({ navigation }: StackScreenProps<"Profile">): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const { control, handleSubmit, formState } = useProfileForm(useProfile());
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (details) => {
      await dispatch(updateProfile(details));
      confirmSave({ text: t("settings.profile.saved") });
      releaseGuard();
      navigation.goBack();
    }),
    { showsErrorInline: true },
  );

  return (
    <StackScreen title={t("settings.profile.title")} footer={<SaveButton action={save} />}>
      <Card>
        <ReportDetailFields control={control} />
        <FormTextField
          control={control}
          name="careTeamPhone"
          label={t("settings.profile.careTeamPhone")}
          hint={t("settings.profile.careTeamPhoneHint")}
          inputMode="tel"
        />
      </Card>
      <ConditionAndRoleFields control={control} />
      {formState.dirtyFields.condition && (
        <Notice tone="accent" message={t("settings.profile.conditionChange")} />
      )}
    </StackScreen>
  );
}
