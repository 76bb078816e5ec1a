import { z } from "zod";

import { idSchema, localDateSchema, localTimeSchema, relativePathSchema } from "./primitives";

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
});
export type LabValue = z.infer<typeof labValueSchema>;

export const labReportSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  title: z.string().min(1).max(80),
  tags: z.array(z.string().min(1).max(40)),
  filePaths: z.array(relativePathSchema),
  notes: z.string().max(4000),
  values: z.array(labValueSchema),
});
export type LabReport = z.infer<typeof labReportSchema>;

export const appointmentSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  time: localTimeSchema,
  clinicianRole: z.string().min(1).max(80),
  notes: z.string().max(4000),
  questions: z.array(z.string().min(1).max(300)),
  photoPaths: z.array(relativePathSchema),
  hasReminder: z.boolean(),
});
export type Appointment = z.infer<typeof appointmentSchema>;
