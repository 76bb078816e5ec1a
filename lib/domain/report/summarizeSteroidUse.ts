import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { getTrailingRange, type LocalDate } from "@/lib/time/localDate";

import { groupConsecutiveDays } from "./groupConsecutiveDays";
import { listTakenDates } from "./listTakenDates";

export const STEROID_WINDOW_DAYS = 365;
/** More days than this without a dose separate two courses. */
export const MAX_COURSE_GAP_DAYS = 14;

export type SteroidUse = { dayCount: number; courseCount: number; lastDate: LocalDate | undefined };

/** Counts the dates with a taken steroid dose in the 365 days that end on `endDate`. */
export function summarizeSteroidUse(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
  endDate: LocalDate,
): SteroidUse {
  const dates = listTakenDates(
    medications.filter((medication) => medication.class === "steroid"),
    doseEvents,
    getTrailingRange(endDate, STEROID_WINDOW_DAYS),
  );
  const days = dates.map((date) => ({ date }));
  return {
    dayCount: dates.length,
    courseCount: groupConsecutiveDays(days, MAX_COURSE_GAP_DAYS).length,
    lastDate: dates.at(-1),
  };
}
