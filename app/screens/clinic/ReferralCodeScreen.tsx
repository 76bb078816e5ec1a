import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import { useReferralCodeForm } from "@/lib/features/clinic/useReferralCodeForm";
import { FormTextField } from "@/lib/features/shell/FormTextField";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Notice } from "@/lib/ui/Notice";

export function ReferralCodeScreen({ navigation }: StackScreenProps<"ReferralCode">): ReactElement {
  const t = useTranslate();
  const { control, isDirty, submitCode, failureMessage } = useReferralCodeForm();
  const releaseGuard = useDiscardGuard(isDirty);
  const linkClinic = useAction(
    async () => {
      // The user can go back while the request is in flight.
      if (!(await submitCode()) || !navigation.isFocused()) return;
      releaseGuard();
      navigation.goBack();
    },
    { showsErrorInline: true },
  );

  return (
    <StackScreen
      title={t("clinic.code.title")}
      footer={
        <>
          {failureMessage !== undefined && <Notice tone="critical" message={failureMessage} />}
          <SaveButton action={linkClinic} label={t("clinic.code.submit")} />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="code"
          label={t("clinic.code.label")}
          hint={t("clinic.code.hint")}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => linkClinic.run()}
        />
      </Card>
      <Notice tone="neutral" message={t("clinic.code.help")} />
    </StackScreen>
  );
}
