import { countDaysBetween, type LocalDate } from "@/lib/time/localDate";

export type DayRun<Day> = { startDate: LocalDate; endDate: LocalDate; days: Day[] };

/** Splits `days`, oldest first, wherever more than `maxGapDays` days lie between two of them. */
export function groupConsecutiveDays<Day extends { date: LocalDate }>(
  days: readonly Day[],
  maxGapDays = 0,
): DayRun<Day>[] {
  const runs: DayRun<Day>[] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run && countDaysBetween(run.endDate, day.date) <= maxGapDays + 1) {
      run.endDate = day.date;
      run.days.push(day);
    } else {
      runs.push({ startDate: day.date, endDate: day.date, days: [day] });
    }
  }
  return runs;
}
