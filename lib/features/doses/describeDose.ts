import type { DoseEvent, DoseStatus } from "@/lib/contracts/medication";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { getDoseKey, getTakenDateTime, type Dose } from "@/lib/domain/doses/Dose";
import { isMethotrexate } from "@/lib/domain/medications/searchCatalog";
import { formatDate, formatRelativeDate } from "@/lib/i18n/format";
import { countDaysBetween, type LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime } from "@/lib/time/zonedTime";
import type { IconName } from "@/lib/ui/Icon";
import type { Tone } from "@/lib/ui/theme/colors";

import type { TextContext } from "./useTextContext";

export const DOSE_STATUS_ICONS: Record<DoseStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: "time", tone: "accent" },
  taken: { icon: "checkmark", tone: "positive" },
  skipped: { icon: "remove", tone: "neutral" },
  missed: { icon: "alert", tone: "caution" },
};

function describeTaken(event: DoseEvent, { t, today, timeZone, formatTime }: TextContext): string {
  const takenAt = getTakenDateTime(event, timeZone);
  const time = formatTime(takenAt.time);
  return takenAt.date === event.date
    ? t("medications.dose.takenAt", { time })
    : t("medications.dose.takenOn", { date: formatDate(takenAt.date, today), time });
}

/** The status in words, for a dose that is listed under `listDate`. */
export function describeDoseStatus(dose: Dose, listDate: LocalDate, context: TextContext): string {
  const { t, now, today, timeZone, formatTime } = context;
  const time = formatTime(dose.time);
  if (dose.event?.status === "taken") return describeTaken(dose.event, context);
  if (dose.status === "skipped") return t("medications.dose.skippedAt", { time });
  if (dose.status === "missed") {
    return dose.date < listDate
      ? t("medications.list.overdue", { count: countDaysBetween(dose.date, listDate) })
      : t("medications.dose.missedAt", { time });
  }

  const snoozedUntil = dose.event?.snoozedUntil;
  if (snoozedUntil !== undefined && Date.parse(snoozedUntil) > now) {
    const snoozeEnd = toLocalDateTime(Date.parse(snoozedUntil), timeZone);
    return t("medications.dose.snoozedUntil", { time: formatTime(snoozeEnd.time) });
  }
  return dose.date === listDate ? time : `${formatRelativeDate(dose.date, today, t)}, ${time}`;
}

/** A late dose of methotrexate comes within a week of the next one. */
export function describeOverdueRisk(
  { medication, overdueDose }: MedicationState,
  dose: Dose,
  { t, today }: TextContext,
): string | undefined {
  const isOverdue =
    overdueDose && getDoseKey(overdueDose) === getDoseKey(dose) && dose.date < today;
  return isOverdue && isMethotrexate(medication.name)
    ? t("medications.methotrexate.overdue")
    : undefined;
}
