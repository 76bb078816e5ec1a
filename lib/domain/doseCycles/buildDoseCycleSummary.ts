import type { CheckIn, ScoreType } from "@/lib/contracts/checkIn";
import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { toEpochDay, type LocalDate } from "@/lib/time/localDate";

import { getTakenDate } from "../doses/Dose";
import { endsOnOrAfter, findCurrentPhase } from "../doses/findPhase";
import { compareGroups, type GroupComparison } from "../statistics/compareGroups";
import { calculateMean } from "../statistics/descriptiveStatistics";

export const REQUIRED_CYCLE_COUNT = 2;
/** The last days of a cycle are its final quarter. */
const LAST_DAYS_FRACTION = 0.25;

export type DoseCycleBucket = { meanScore: number | null; checkInCount: number };

export type DoseCycleSummary = {
  intervalDays: number;
  fullCycleCount: number;
  /** False below `REQUIRED_CYCLE_COUNT` full cycles. Show progress then, not the buckets. */
  hasEnoughCycles: boolean;
  /** One bucket for each day since the dose, from day 0 to day `intervalDays - 1`. */
  dayBuckets: DoseCycleBucket[];
  /** Every check-in from day `intervalDays` on. */
  overdueBucket: DoseCycleBucket;
  /** The first day of the cycle's last days. */
  lastDaysStart: number;
  /** The last days (`exposed`) against the days before them. Null when either has no check-in. */
  lastDaysComparison: GroupComparison | null;
  /** Null when no dose was taken. */
  daysSinceLastDose: number | null;
};

export type DoseCycleInput = {
  medication: Medication;
  /** May include the events of other medications. */
  doseEvents: readonly DoseEvent[];
  checkIns: readonly CheckIn[];
  /** Check-ins of the other type are left out. */
  scoreType: ScoreType;
  /** Today, or the last day of a report. It selects the interval, and nothing later is counted. */
  date: LocalDate;
};

/** `startDay` and `nextDoseDay` are epoch days. */
type Cycle = { startDay: number; nextDoseDay: number | undefined };

/** The interval of a biologic's phase on `date`. Null for any other medication or schedule. */
export function getCycleIntervalDays(medication: Medication, date: LocalDate): number | null {
  const phase = findCurrentPhase(medication, date);
  if (medication.class !== "biologic" || phase?.scheduleType !== "interval") return null;
  return phase.intervalDays !== undefined && phase.intervalDays > 1 ? phase.intervalDays : null;
}

/** One entry for each day with a taken dose, oldest first. */
function listDoseDays({
  medication,
  doseEvents,
  date,
}: DoseCycleInput): { day: number; intervalDays: number | null }[] {
  const intervalsByDay = new Map<number, number | null>();
  for (const event of doseEvents) {
    if (event.medicationId !== medication.id || event.status !== "taken") continue;
    const takenDate = getTakenDate(event);
    if (takenDate > date) continue;
    intervalsByDay.set(toEpochDay(takenDate), getCycleIntervalDays(medication, event.date));
  }
  return [...intervalsByDay]
    .map(([day, intervalDays]) => ({ day, intervalDays }))
    .sort((first, second) => first.day - second.day);
}

function summarizeBucket(scores: readonly number[]): DoseCycleBucket {
  return { meanScore: calculateMean(scores), checkInCount: scores.length };
}

/** Places each check-in by the days since the last taken dose. Null without a dose interval. */
export function buildDoseCycleSummary(input: DoseCycleInput): DoseCycleSummary | null {
  const { medication, checkIns, scoreType, date } = input;
  const intervalDays = getCycleIntervalDays(medication, date);
  if (intervalDays === null) return null;

  const doseDays = listDoseDays(input);
  const cycles = doseDays.flatMap((dose, index): Cycle[] =>
    dose.intervalDays === intervalDays
      ? [{ startDay: dose.day, nextDoseDay: doseDays[index + 1]?.day }]
      : [],
  );

  const scoresByDay = Array.from({ length: intervalDays }, (): number[] => []);
  const overdueScores: number[] = [];
  const cyclesWithCheckIn = new Set<Cycle>();
  for (const checkIn of checkIns) {
    if (checkIn.scoreType !== scoreType || checkIn.date > date) continue;
    const day = toEpochDay(checkIn.date);
    const cycle = cycles.find(
      ({ startDay, nextDoseDay = Infinity }) => day >= startDay && day < nextDoseDay,
    );
    if (!cycle) continue;
    const dayScores = scoresByDay[day - cycle.startDay];
    // No dose is overdue once the schedule has ended.
    const isScheduled = medication.phases.some((phase) => endsOnOrAfter(phase, checkIn.date));
    if (!dayScores && !isScheduled) continue;
    (dayScores ?? overdueScores).push(checkIn.score);
    cyclesWithCheckIn.add(cycle);
  }

  const currentDay = toEpochDay(date);
  const fullCycleCount = [...cyclesWithCheckIn].filter(
    ({ startDay, nextDoseDay }) =>
      nextDoseDay !== undefined || currentDay >= startDay + intervalDays - 1,
  ).length;
  const lastDaysStart = intervalDays - Math.ceil(intervalDays * LAST_DAYS_FRACTION);
  const lastDose = doseDays.at(-1);
  return {
    intervalDays,
    fullCycleCount,
    hasEnoughCycles: fullCycleCount >= REQUIRED_CYCLE_COUNT,
    dayBuckets: scoresByDay.map(summarizeBucket),
    overdueBucket: summarizeBucket(overdueScores),
    lastDaysStart,
    lastDaysComparison: compareGroups(
      scoresByDay.slice(lastDaysStart).flat(),
      scoresByDay.slice(0, lastDaysStart).flat(),
    ),
    daysSinceLastDose: lastDose ? currentDay - lastDose.day : null,
  };
}
