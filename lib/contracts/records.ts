import { z } from "zod";

import { MAX_MEDICATION_NAME_LENGTH } from "./medication";
import { idSchema, localDateSchema, localTimeSchema, relativePathSchema } from "./primitives";

export const MAX_TITLE_LENGTH = 80;
export const MAX_TAG_LENGTH = 40;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_QUESTION_LENGTH = 300;

export const labTestSchema = z.enum([
  "calprotectin",
  "crp",
  "hemoglobin",
  "ferritin",
  "albumin",
  "drugLevel",
  "weight",
]);
export type LabTest = z.infer<typeof labTestSchema>;

/** `value` is in the canonical unit of `test`. */
export const labValueSchema = z.object({
  test: labTestSchema,
  value: z.number().min(0),
  comparator: z.enum(["<", ">"]).optional(),
  /** The symbol of the unit that the result was typed in, when that is not the canonical unit. */
  enteredUnit: z.string().max(16).optional(),
  /** The medicine that a `drugLevel` measures. */
  drugName: z.string().min(1).max(MAX_MEDICATION_NAME_LENGTH).optional(),
});
export type LabValue = z.infer<typeof labValueSchema>;

export const labReportSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)),
  filePaths: z.array(relativePathSchema),
  notes: z.string().max(MAX_NOTES_LENGTH),
  values: z.array(labValueSchema),
});
export type LabReport = z.infer<typeof labReportSchema>;

export const appointmentSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  time: localTimeSchema,
  clinicianRole: z.string().min(1).max(MAX_TITLE_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH),
  questions: z.array(z.string().min(1).max(MAX_QUESTION_LENGTH)),
  photoPaths: z.array(relativePathSchema),
  hasReminder: z.boolean(),
});
export type Appointment = z.infer<typeof appointmentSchema>;
