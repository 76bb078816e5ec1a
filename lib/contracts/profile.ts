import { z } from "zod";

import { idSchema, instantSchema } from "./primitives";

export const MAX_NAME_LENGTH = 60;
export const MAX_PHONE_LENGTH = 40;
export const MIN_DIAGNOSIS_YEAR = 1920;

export const conditionSchema = z.enum(["crohns", "uc"]);
export type Condition = z.infer<typeof conditionSchema>;

export const roleSchema = z.enum(["patient", "caregiver"]);
export type Role = z.infer<typeof roleSchema>;

export const profileSchema = z.object({
  id: idSchema,
  /** A UUID until the first anonymous sign-in, and the Firebase uid from then on. */
  deviceId: z.string().min(1).max(128),
  condition: conditionSchema,
  role: roleSchema,
  /** The patient's name for reports, in both roles. */
  careeName: z.string().max(MAX_NAME_LENGTH).optional(),
  diagnosisYear: z.int().min(MIN_DIAGNOSIS_YEAR).optional(),
  careTeamPhone: z.string().max(MAX_PHONE_LENGTH).optional(),
  locale: z.string(),
  createdAt: instantSchema,
  onboardingTipsSeen: z.array(z.string()),
});
export type Profile = z.infer<typeof profileSchema>;

export const themePreferenceSchema = z.enum(["system", "light", "dark"]);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export const appearanceSchema = z.object({ theme: themePreferenceSchema });
export type Appearance = z.infer<typeof appearanceSchema>;
