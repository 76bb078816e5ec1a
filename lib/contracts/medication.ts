import { z } from "zod";

import { idSchema, instantSchema, localDateSchema, localTimeSchema } from "./primitives";

export const MAX_MEDICATION_NAME_LENGTH = 80;
export const MAX_UNIT_LENGTH = 20;

export const medicationClassSchema = z.enum([
  "biologic",
  "immunomodulator",
  "steroid",
  "supportive",
  "other",
]);
export type MedicationClass = z.infer<typeof medicationClassSchema>;

export const scheduleTypeSchema = z.enum(["daily", "interval", "asNeeded"]);
export type ScheduleType = z.infer<typeof scheduleTypeSchema>;

export const medicationPhaseSchema = z.object({
  startDate: localDateSchema,
  /** Inclusive. */
  endDate: localDateSchema.optional(),
  dose: z.number().positive(),
  unit: z.string().min(1).max(MAX_UNIT_LENGTH),
  scheduleType: scheduleTypeSchema,
  times: z.array(localTimeSchema),
  /** Counted from `startDate`. */
  intervalDays: z.int().min(1).optional(),
});
export type MedicationPhase = z.infer<typeof medicationPhaseSchema>;

export const medicationSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_MEDICATION_NAME_LENGTH),
  /** The generic name in the bundled list, when the name came from a suggestion. */
  externalRef: z.string().optional(),
  class: medicationClassSchema,
  /** In date order, without overlap. */
  phases: z.array(medicationPhaseSchema),
  /** Present during a pause: the phases that were still ahead. They schedule nothing. */
  pausedPhases: z.array(medicationPhaseSchema).optional(),
  /** False once stopped. The phases alone decide which doses are scheduled. */
  active: z.boolean(),
  /** A dose scheduled before this instant is never missed. */
  createdAt: instantSchema,
  /** `createdAt` on the wall clock. Dose times are wall-clock times too, in any later time zone. */
  createdLocalTime: z.object({ date: localDateSchema, time: localTimeSchema }).optional(),
});
export type Medication = z.infer<typeof medicationSchema>;

export const doseStatusSchema = z.enum(["pending", "taken", "skipped", "missed"]);
export type DoseStatus = z.infer<typeof doseStatusSchema>;

/** A dose is identified by `medicationId`, `date` and `time`, which are the scheduled ones. */
export const doseEventSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  date: localDateSchema,
  time: localTimeSchema,
  scheduledAt: instantSchema,
  status: doseStatusSchema,
  dose: z.number().positive(),
  unit: z.string().min(1).max(MAX_UNIT_LENGTH),
  /** Kept with the event, because its phase can be edited away. */
  scheduleType: scheduleTypeSchema.optional(),
  actedAt: instantSchema.optional(),
  /** The local date of `actedAt`. It differs from `date` for a late or early dose. */
  actedDate: localDateSchema.optional(),
  /** The local time of `actedAt`, which stays as it was after a change of time zone. */
  actedTime: localTimeSchema.optional(),
  snoozedUntil: instantSchema.optional(),
  injectionSite: z.string().max(40).optional(),
  /** True once the user has chosen whether this late or early dose moves the later ones. */
  isScheduleReviewed: z.boolean().optional(),
});
export type DoseEvent = z.infer<typeof doseEventSchema>;
