import type { DoseStatus } from "@/lib/contracts/medication";
import type { Dose } from "@/lib/domain/doses/Dose";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import {
  addDays,
  getMonthKey,
  getMonthRange,
  getWeekdayIndex,
  listDates,
  type LocalDate,
  type MonthKey,
} from "@/lib/time/localDate";

export type DayState = DoseStatus | "partial" | "empty";
export type CalendarDay = { date: LocalDate; isInMonth: boolean; state: DayState };

/** An as-needed dose marks a day only when the day has no scheduled dose. */
function getDayState(dayDoses: readonly Dose[]): DayState {
  const scheduledDoses = dayDoses.filter((dose) => dose.scheduleType !== "asNeeded");
  const doses = scheduledDoses.length > 0 ? scheduledDoses : dayDoses;
  const statuses = new Set(doses.map((dose) => dose.status));
  if (statuses.has("taken")) return statuses.size === 1 ? "taken" : "partial";
  return (
    (["missed", "pending", "skipped"] as const).find((status) => statuses.has(status)) ?? "empty"
  );
}

/** The weeks of `month`. After `today`, only interval doses show. `firstWeekdayIndex` 0 is Sunday. */
export function buildCalendarModel(
  month: MonthKey,
  doses: readonly Dose[],
  { today, firstWeekdayIndex }: { today: LocalDate; firstWeekdayIndex: number },
): CalendarDay[][] {
  const markedDoses = doses.filter(
    (dose) => dose.date <= today || dose.scheduleType === "interval",
  );
  const dosesByDate = groupBy(markedDoses, (dose) => dose.date);
  const { startDate, endDate } = getMonthRange(month);
  const getColumnIndex = (date: LocalDate): number =>
    (getWeekdayIndex(date) - firstWeekdayIndex + 7) % 7;
  const days = listDates({
    startDate: addDays(startDate, -getColumnIndex(startDate)),
    endDate: addDays(endDate, 6 - getColumnIndex(endDate)),
  }).map((date) => ({
    date,
    isInMonth: getMonthKey(date) === month,
    state: getDayState(dosesByDate.get(date) ?? []),
  }));
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(7 * week, 7 * week + 7));
}
