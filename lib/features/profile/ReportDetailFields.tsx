import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { FormTextField } from "@/lib/features/shell/FormTextField";
import { createTranslate } from "@/lib/i18n/translate";

import type { ProfileControl } from "./useProfileForm";

export function ReportDetailFields({ control }: { control: ProfileControl }): ReactElement {
  // The wording follows the role in the form, which is not saved yet.
  const t = createTranslate(useWatch({ control, name: "role" }));
  return (
    <>
      <FormTextField
        control={control}
        name="careeName"
        label={t("settings.profile.name")}
        hint={t("settings.profile.nameHint")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="diagnosisYear"
        label={t("settings.profile.diagnosisYear")}
        inputMode="numeric"
      />
    </>
  );
}
