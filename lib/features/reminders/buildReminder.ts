import type { Reminder } from "@/lib/contracts/reminder";
import type { Appointment } from "@/lib/contracts/records";
import type { PlannedDoseReminder, PlannedReminder } from "@/lib/domain/reminders/PlannedReminder";
import { describeInterval, formatDoseAmount } from "@/lib/features/medications/describeSchedule";
import { formatTime, formatWeekdayDate } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import type { LocalDateTime } from "@/lib/time/zonedTime";

export type ReminderWording = { t: Translate; showsNames: boolean; uses24HourClock: boolean };

type ReminderContent = Pick<Reminder, "title" | "body" | "target">;

function joinDetails(details: (string | false)[]): string {
  return details.filter(Boolean).join(" · ");
}

function describeDateTime({ date, time }: LocalDateTime, wording: ReminderWording): string {
  return wording.t("reminders.dateTime", {
    date: formatWeekdayDate(date, date),
    time: formatTime(time, wording.uses24HourClock),
  });
}

function describeDoseTitle(
  { doses, intervalDays, isInduction }: PlannedDoseReminder,
  t: Translate,
): string {
  if (intervalDays === null) return t("reminders.dose.daily", { count: doses.length });
  if (isInduction) return t("reminders.dose.induction");
  return t("reminders.dose.interval", { interval: describeInterval(intervalDays, t) });
}

function buildDoseContent(planned: PlannedDoseReminder, wording: ReminderWording): ReminderContent {
  const { doses } = planned;
  const { t, showsNames } = wording;
  const { date, time, event } = doses[0];
  const isSnoozed = event?.snoozedUntil !== undefined;
  const medicationIds = doses.map(({ medicationId }) => medicationId);
  return {
    title: describeDoseTitle(planned, t),
    body: joinDetails([
      showsNames &&
        doses.map((dose) => `${dose.medicationName} ${formatDoseAmount(dose)}`).join(", "),
      // The date tells an unanswered reminder of an earlier day from today's.
      t("reminders.dose.due", { dateTime: describeDateTime({ date, time }, wording) }),
      isSnoozed && t("reminders.dose.snoozed"),
    ]),
    target: { kind: "dose", date, time, medicationIds, isSnoozed },
  };
}

function buildAppointmentContent(
  appointment: Appointment,
  wording: ReminderWording,
): ReminderContent {
  const { t, showsNames } = wording;
  const count = appointment.questions.length;
  return {
    title: t("reminders.appointment.title"),
    body: joinDetails([
      // A role such as "IBD nurse" names the condition.
      showsNames && appointment.clinicianRole,
      describeDateTime(appointment, wording),
      count > 0 && t("reminders.appointment.questionCount", { count }),
    ]),
    target: { kind: "appointment", appointmentId: appointment.id },
  };
}

function buildContent(planned: PlannedReminder, wording: ReminderWording): ReminderContent {
  if (planned.kind === "dose") return buildDoseContent(planned, wording);
  if (planned.kind === "appointment") return buildAppointmentContent(planned.appointment, wording);
  return {
    title: wording.t(`reminders.${planned.kind}.title`),
    body: wording.t(`reminders.${planned.kind}.body`),
    target: { kind: planned.kind },
  };
}

export function buildReminder(planned: PlannedReminder, wording: ReminderWording): Reminder {
  return { id: planned.id, triggerAt: planned.triggerAt, ...buildContent(planned, wording) };
}
