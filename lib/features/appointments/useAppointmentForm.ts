import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import {
  MAX_NOTES_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_TITLE_LENGTH,
  type Appointment,
} from "@/lib/contracts/records";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { buildTextSchema } from "../records/buildTextSchema";
import { useToday } from "../shell/storeHooks";

type AppointmentDetails = Omit<Appointment, "id" | "photoPaths">;
type AppointmentValues = Omit<AppointmentDetails, "questions"> & { questions: { text: string }[] };

export type AppointmentForm = UseFormReturn<AppointmentValues, unknown, AppointmentDetails>;

const DEFAULT_TIME = "09:00";

function buildSchema(t: Translate): z.ZodType<AppointmentDetails, AppointmentValues> {
  return z.object({
    clinicianRole: buildTextSchema(MAX_TITLE_LENGTH, t).min(
      1,
      t("records.appointments.roleRequired"),
    ),
    date: z.string(),
    time: z.string(),
    hasReminder: z.boolean(),
    questions: z
      .array(z.object({ text: buildTextSchema(MAX_QUESTION_LENGTH, t) }))
      .transform((questions) => questions.map(({ text }) => text).filter((text) => text !== "")),
    notes: buildTextSchema(MAX_NOTES_LENGTH, t),
  });
}

export function useAppointmentForm(appointment: Appointment | undefined): AppointmentForm {
  const t = useTranslate();
  const today = useToday();
  return useForm({
    resolver: zodResolver(buildSchema(t)),
    defaultValues: {
      clinicianRole: appointment?.clinicianRole ?? "",
      date: appointment?.date ?? today,
      time: appointment?.time ?? DEFAULT_TIME,
      hasReminder: appointment?.hasReminder ?? true,
      questions: appointment?.questions.map((text) => ({ text })) ?? [],
      notes: appointment?.notes ?? "",
    },
  });
}
