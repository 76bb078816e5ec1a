import { z } from "zod";

import { idSchema, instantSchema, localDateSchema, localTimeSchema } from "./primitives";

export const MAX_STOOL_COUNT = 50;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_SYMPTOM_NAME_LENGTH = 40;

export const complicationSchema = z.enum([
  "arthralgia",
  "uveitis",
  "erythemaNodosum",
  "aphthousUlcers",
  "pyodermaGangrenosum",
  "analFissure",
  "newFistula",
  "abscess",
]);
export type Complication = z.infer<typeof complicationSchema>;

export const extraIntestinalItemSchema = z.enum([
  "arthritis",
  "uveitis",
  "erythemaNodosum",
  "pyodermaGangrenosum",
]);
export type ExtraIntestinalItem = z.infer<typeof extraIntestinalItemSchema>;

export const scoreTypeSchema = z.enum(["HBI", "SCCAI"]);
export type ScoreType = z.infer<typeof scoreTypeSchema>;

const severitySchema = z.int().min(0).max(3);
const stoolCountSchema = z.int().min(0).max(MAX_STOOL_COUNT);

const checkInAnswersSchema = z.object({
  wellbeing: z.int().min(0).max(4),
  energy: z.int().min(0).max(10),
  pain: severitySchema,
  /** The 24-hour total, which includes `liquidStools` and `nightStools`. */
  stools: stoolCountSchema,
  liquidStools: stoolCountSchema,
  nightStools: stoolCountSchema,
  urgency: severitySchema,
  blood: severitySchema,
  /** Absent when it was not assessed. */
  abdominalMass: severitySchema.optional(),
  complications: z.array(complicationSchema),
  extraIntestinal: z.array(extraIntestinalItemSchema),
});
export type CheckInAnswers = z.infer<typeof checkInAnswersSchema>;

/** A yes/no symptom stores 1 or 0. An unanswered symptom has no value. */
const customValueSchema = z.object({
  symptomId: idSchema,
  value: z.int().min(0).max(10),
});
export type CustomValue = z.infer<typeof customValueSchema>;

export const checkInSchema = checkInAnswersSchema.extend({
  id: idSchema,
  date: localDateSchema,
  customValues: z.array(customValueSchema),
  note: z.string().max(MAX_NOTE_LENGTH).optional(),
  source: z.enum(["phone", "watch"]),
  score: z.int().min(0),
  scoreType: scoreTypeSchema,
  updatedAt: instantSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const customSymptomSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_SYMPTOM_NAME_LENGTH),
  type: z.enum(["scale", "bool"]),
  archived: z.boolean(),
  order: z.int().min(0),
});
export type CustomSymptom = z.infer<typeof customSymptomSchema>;

export const stoolEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  time: localTimeSchema,
  loggedAt: instantSchema,
  isLiquid: z.boolean(),
  /** True when it woke the person up. */
  isNocturnal: z.boolean(),
  blood: severitySchema,
  urgency: severitySchema,
});
export type StoolEntry = z.infer<typeof stoolEntrySchema>;
