import type { Appointment } from "@/lib/contracts/records";
import { formatWeekdayDate } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { countDaysBetween, type LocalDate } from "@/lib/time/localDate";
import type { LocalTime } from "@/lib/time/zonedTime";

/** `today`, `tomorrow` or `in 9 days`. `date` is not before `today`. */
export function describeCountdown(date: LocalDate, today: LocalDate, t: Translate): string {
  const count = countDaysBetween(today, date);
  if (count === 0) return t("records.appointments.today");
  if (count === 1) return t("records.appointments.tomorrow");
  return t("records.appointments.inDays", { count });
}

/** `Tue, Jan 19, 10:30 · 3 questions · 1 photo` */
export function describeAppointment(
  { date, time, questions, photoPaths }: Appointment,
  today: LocalDate,
  formatTime: (time: LocalTime) => string,
  t: Translate,
): string {
  return [
    `${formatWeekdayDate(date, today)}, ${formatTime(time)}`,
    questions.length > 0 && t("records.appointments.questionCount", { count: questions.length }),
    photoPaths.length > 0 && t("records.attachments.photoCount", { count: photoPaths.length }),
  ]
    .filter(Boolean)
    .join(" · ");
}
