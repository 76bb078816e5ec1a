import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import {
  conditionSchema,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MIN_DIAGNOSIS_YEAR,
  roleSchema,
  type Condition,
  type Role,
} from "@/lib/contracts/profile";
import type { ProfileDetails } from "@/lib/data/profile/profileThunks";
import { toDialString } from "@/lib/domain/input/toDialString";
import { useToday } from "@/lib/features/shell/storeHooks";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";

type ProfileValues = {
  condition: Condition | null;
  role: Role;
  careeName: string;
  diagnosisYear: string;
  careTeamPhone: string;
};

export type ProfileControl = Control<ProfileValues, unknown, ProfileDetails>;

function buildSchema(t: Translate, currentYear: number): z.ZodType<ProfileDetails, ProfileValues> {
  const isValidYear = (text: string): boolean =>
    /^\d{4}$/.test(text) && Number(text) >= MIN_DIAGNOSIS_YEAR && Number(text) <= currentYear;
  return z.object({
    condition: conditionSchema
      .nullable()
      .pipe(z.enum(conditionSchema.options, t("settings.profile.conditionRequired"))),
    role: roleSchema,
    careeName: z
      .string()
      .trim()
      .max(MAX_NAME_LENGTH, t("settings.profile.nameTooLong", { max: MAX_NAME_LENGTH }))
      .transform((text) => text || undefined),
    diagnosisYear: z
      .string()
      .trim()
      .refine(
        (text) => text === "" || isValidYear(text),
        t("settings.profile.diagnosisYearInvalid", { min: MIN_DIAGNOSIS_YEAR, max: currentYear }),
      )
      .transform((text) => (text ? Number(text) : undefined)),
    careTeamPhone: z
      .string()
      .trim()
      .refine(
        (text) => text === "" || (text.length <= MAX_PHONE_LENGTH && toDialString(text) !== null),
        t("settings.profile.careTeamPhoneInvalid"),
      )
      .transform((text) => text || undefined),
  });
}

export function useProfileForm(
  profile?: ProfileDetails,
): UseFormReturn<ProfileValues, unknown, ProfileDetails> {
  const t = useTranslate();
  const currentYear = Number(useToday().slice(0, 4));
  return useForm({
    resolver: zodResolver(buildSchema(t, currentYear)),
    defaultValues: {
      condition: profile?.condition ?? null,
      role: profile?.role ?? "patient",
      careeName: profile?.careeName ?? "",
      diagnosisYear: String(profile?.diagnosisYear ?? ""),
      careTeamPhone: profile?.careTeamPhone ?? "",
    },
  });
}
