import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { getTrailingRange, type LocalDate } from "@/lib/time/localDate";

import { groupConsecutiveDays } from "./groupConsecutiveDays";
import { listTakenDates } from "./listTakenDates";
import { listCourses } from "./medicationHistory";

export const STEROID_WINDOW_DAYS = 365;
/** More days than this without a dose separate two courses. */
export const MAX_COURSE_GAP_DAYS = 14;

export type SteroidUse = { dayCount: number; courseCount: number; lastDate: LocalDate | undefined };

/** Doses that were not logged do not split a course whose schedule continued through the gap. */
function countCourses(steroids: readonly Medication[], takenDates: readonly LocalDate[]): number {
  const schedules = steroids
    .flatMap((steroid) => listCourses(steroid))
    .filter(({ phases }) => phases.every(({ scheduleType }) => scheduleType !== "asNeeded"));
  const isScheduledThroughout = (firstDate: LocalDate, lastDate: LocalDate): boolean =>
    schedules.some(
      ({ startDate, endDate = lastDate }) => startDate <= firstDate && endDate >= lastDate,
    );
  const runs = groupConsecutiveDays(
    takenDates.map((date) => ({ date })),
    MAX_COURSE_GAP_DAYS,
  );
  return runs.filter((run, index) => {
    const previous = runs[index - 1];
    return !previous || !isScheduledThroughout(previous.endDate, run.startDate);
  }).length;
}

/** Counts the dates with a taken steroid dose in the 365 days that end on `endDate`. */
export function summarizeSteroidUse(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
  endDate: LocalDate,
): SteroidUse {
  const steroids = medications.filter((medication) => medication.class === "steroid");
  const dates = listTakenDates(
    steroids,
    doseEvents,
    getTrailingRange(endDate, STEROID_WINDOW_DAYS),
  );
  return {
    dayCount: dates.length,
    courseCount: countCourses(steroids, dates),
    lastDate: dates.at(-1),
  };
}
