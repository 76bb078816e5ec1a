import type { DoseStatus } from "@/lib/contracts/medication";
import { getTakenDate, type Dose } from "@/lib/domain/doses/Dose";
import { formatDate, formatRelativeDate } from "@/lib/i18n/format";
import { countDaysBetween, type LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime, type Instant } from "@/lib/time/zonedTime";
import type { IconName } from "@/lib/ui/Icon";
import type { Tone } from "@/lib/ui/theme/colors";

import type { TextContext } from "./useTextContext";

export const DOSE_STATUS_ICONS: Record<DoseStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: "time", tone: "accent" },
  taken: { icon: "checkmark", tone: "positive" },
  skipped: { icon: "remove", tone: "neutral" },
  missed: { icon: "alert", tone: "caution" },
};

function formatInstant(instant: Instant, { timeZone, formatTime }: TextContext): string {
  return formatTime(toLocalDateTime(Date.parse(instant), timeZone).time);
}

function describeTaken({ event, date, scheduledAt }: Dose, context: TextContext): string {
  const { t, today } = context;
  const time = formatInstant(event?.actedAt ?? scheduledAt, context);
  const takenDate = event ? getTakenDate(event) : date;
  return takenDate === date
    ? t("medications.dose.takenAt", { time })
    : t("medications.dose.takenOn", { date: formatDate(takenDate, today), time });
}

/** The status in words, for a dose that is listed under `listDate`. */
export function describeDoseStatus(dose: Dose, listDate: LocalDate, context: TextContext): string {
  const { t, now, today, formatTime } = context;
  const time = formatTime(dose.time);
  if (dose.status === "taken") return describeTaken(dose, context);
  if (dose.status === "skipped") return t("medications.dose.skippedAt", { time });
  if (dose.status === "missed") {
    return dose.date < listDate
      ? t("medications.list.overdue", { count: countDaysBetween(dose.date, listDate) })
      : t("medications.dose.missedAt", { time });
  }

  const snoozedUntil = dose.event?.snoozedUntil;
  if (snoozedUntil !== undefined && Date.parse(snoozedUntil) > now) {
    return t("medications.dose.snoozedUntil", { time: formatInstant(snoozedUntil, context) });
  }
  return dose.date === listDate ? time : `${formatRelativeDate(dose.date, today, t)}, ${time}`;
}
