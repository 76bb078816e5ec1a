import { z } from "zod";

import { idSchema, instantSchema, localDateSchema, localTimeSchema } from "./primitives";

/** What a reminder is about. Android stores it with the notification, so it holds no names. */
export const reminderTargetSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("dose"),
    date: localDateSchema,
    time: localTimeSchema,
    medicationIds: z.array(idSchema),
    isSnoozed: z.boolean(),
  }),
  z.object({ kind: z.literal("checkIn") }),
  z.object({ kind: z.literal("appointment"), appointmentId: idSchema }),
  /** Replaces the first reminder after the scheduling window, and asks to open the app. */
  z.object({ kind: z.literal("windowEnd") }),
  /** An action on a reminder of `date` could not be stored. */
  z.object({ kind: z.literal("saveFailure"), date: localDateSchema }),
  z.object({ kind: z.literal("test") }),
]);
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
export type DoseTarget = Extract<ReminderTarget, { kind: "dose" }>;

export const reminderSchema = z.object({
  /** A reminder replaces the scheduled or displayed one that has the same `id`. */
  id: z.string(),
  triggerAt: instantSchema,
  title: z.string(),
  body: z.string(),
  target: reminderTargetSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;

export const reminderActionSchema = z.enum(["taken", "skipped", "snoozed"]);
export type ReminderAction = z.infer<typeof reminderActionSchema>;

/** Android lets the user silence or block each channel separately. */
export const reminderChannelSchema = z.enum(["doses", "checkIns", "appointments"]);
export type ReminderChannel = z.infer<typeof reminderChannelSchema>;

/** The channel of each kind of reminder, and whether it has Taken, Skip and Snooze buttons. */
export const REMINDER_PRESENTATION: Record<
  ReminderTarget["kind"],
  { channel: ReminderChannel; hasActions: boolean }
> = {
  dose: { channel: "doses", hasActions: true },
  checkIn: { channel: "checkIns", hasActions: false },
  appointment: { channel: "appointments", hasActions: false },
  windowEnd: { channel: "doses", hasActions: false },
  saveFailure: { channel: "doses", hasActions: false },
  test: { channel: "doses", hasActions: true },
};
