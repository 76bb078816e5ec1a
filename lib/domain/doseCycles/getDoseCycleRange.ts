import type { Medication } from "@/lib/contracts/medication";
import { getTrailingRange, type DateRange, type LocalDate } from "@/lib/time/localDate";

import { getCycleIntervalDays } from "./buildDoseCycleSummary";

const INTERVAL_COUNT = 6;
const MIN_DAY_COUNT = 90;
const MAX_DAY_COUNT = 730;

/**
 * The records that Between Doses reads for `medications`: six of the longest interval, so that
 * the pattern is a recent one and its cost does not grow with the history.
 */
export function getDoseCycleRange(medications: readonly Medication[], date: LocalDate): DateRange {
  const intervals = medications.map((medication) => getCycleIntervalDays(medication, date) ?? 0);
  const dayCount = Math.max(MIN_DAY_COUNT, INTERVAL_COUNT * Math.max(0, ...intervals));
  return getTrailingRange(date, Math.min(dayCount, MAX_DAY_COUNT));
}
