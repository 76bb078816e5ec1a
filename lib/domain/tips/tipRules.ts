import type { CheckIn, CustomSymptom } from "@/lib/contracts/checkIn";
import type { HealthMetric } from "@/lib/contracts/health";
import { getWeekdayIndex, toEpochDay } from "@/lib/time/localDate";

import { listRecentDoseCycles } from "../doseCycles/listRecentDoseCycles";
import { selectComparableSeries } from "../health/comparableSeries";
import { compareGroups, type GroupComparison } from "../statistics/compareGroups";
import { calculateMean } from "../statistics/descriptiveStatistics";
import type { TipCandidate, TipInput, TipRule } from "./TipRule";

const SHORT_SLEEP_MINUTES = 360;
const HIGH_SYMPTOM_RATING = 6;
const RAISED_HEART_RATE_BPM = 3;
const STEP_COUNT_ROUNDING = 500;
const WEEKEND_INDEXES = [0, 6];

/** The meaningful change in a score, in stools a day, and in energy out of 10. */
const MIN_DIFFERENCE = 1;

type Outcome = "score" | "stools" | "energy";
/** Undefined leaves the day out of both groups. */
type ExposureTest = (checkIn: CheckIn) => boolean | undefined;

function compareCheckIns(
  { checkIns, scoreType }: TipInput,
  outcome: Outcome,
  isExposed: ExposureTest,
): GroupComparison | null {
  const exposedValues: number[] = [];
  const controlValues: number[] = [];
  for (const checkIn of checkIns) {
    if (outcome === "score" && checkIn.scoreType !== scoreType) continue;
    const exposure = isExposed(checkIn);
    if (exposure !== undefined) (exposure ? exposedValues : controlValues).push(checkIn[outcome]);
  }
  return compareGroups(exposedValues, controlValues);
}

/** The values of one metric, by epoch day. */
function indexSamples({ healthSamples }: TipInput, metric: HealthMetric): Map<number, number> {
  const { samples } = selectComparableSeries(healthSamples, metric);
  return new Map(samples.map(({ date, value }) => [toEpochDay(date), value]));
}

/** Tests the value from `lagDays` before each check-in. */
function createLaggedTest<Value>(
  valuesByDay: Map<number, Value>,
  lagDays: number,
  isExposed: (value: Value) => boolean,
): ExposureTest {
  return ({ date }) => {
    const value = valuesByDay.get(toEpochDay(date) - lagDays);
    return value === undefined ? undefined : isExposed(value);
  };
}

/** Sleep belongs to the wake date, so the day after a night has the same date. */
function compareShortSleep(input: TipInput, outcome: Outcome): TipCandidate[] {
  const sleepByDay = indexSamples(input, "sleepMin");
  const isExposed = createLaggedTest(sleepByDay, 0, (minutes) => minutes < SHORT_SLEEP_MINUTES);
  return [{ metric: "sleepMin", comparison: compareCheckIns(input, outcome, isExposed) }];
}

function compareCustomSymptoms(
  input: TipInput,
  type: CustomSymptom["type"],
  threshold: number,
): TipCandidate[] {
  return input.customSymptoms
    .filter((symptom) => symptom.type === type && !symptom.archived)
    .map(({ id }) => ({
      subjectId: id,
      threshold,
      comparison: compareCheckIns(input, "score", ({ customValues }) => {
        const answer = customValues.find(({ symptomId }) => symptomId === id);
        return answer && answer.value >= threshold;
      }),
    }));
}

function compareMissedDoses(input: TipInput): TipCandidate[] {
  const hasMissedDoseByDay = new Map<number, boolean>();
  for (const { date, status, scheduleType } of input.doses) {
    if (scheduleType !== "daily" || status === "pending") continue;
    const day = toEpochDay(date);
    hasMissedDoseByDay.set(day, hasMissedDoseByDay.get(day) === true || status !== "taken");
  }
  const isExposed = createLaggedTest(hasMissedDoseByDay, 1, Boolean);
  return [{ comparison: compareCheckIns(input, "score", isExposed) }];
}

function compareCycleEnds({
  medications,
  cycleRecords,
  scoreType,
  date,
}: TipInput): TipCandidate[] {
  return listRecentDoseCycles(medications, { ...cycleRecords, scoreType, date })
    .filter(({ summary }) => summary.hasEnoughCycles)
    .map(({ medication, summary }) => ({
      subjectId: medication.id,
      threshold: summary.intervalDays - summary.lastDaysStart,
      comparison: summary.lastDaysComparison,
    }));
}

function compareRaisedHeartRate(input: TipInput): TipCandidate[] {
  const heartRateByDay = indexSamples(input, "rhr");
  const mean = calculateMean([...heartRateByDay.values()]) ?? 0;
  const threshold = Math.round(mean) + RAISED_HEART_RATE_BPM;
  const isExposed = createLaggedTest(heartRateByDay, 0, (bpm) => bpm >= threshold);
  return [{ metric: "rhr", threshold, comparison: compareCheckIns(input, "score", isExposed) }];
}

function compareActiveDays(input: TipInput): TipCandidate[] {
  const stepsByDay = indexSamples(input, "steps");
  const mean = calculateMean([...stepsByDay.values()]) ?? 0;
  const threshold = Math.round(mean / STEP_COUNT_ROUNDING) * STEP_COUNT_ROUNDING;
  const isExposed = createLaggedTest(stepsByDay, 1, (steps) => steps >= threshold);
  return [{ metric: "steps", threshold, comparison: compareCheckIns(input, "energy", isExposed) }];
}

function compareNightStools(input: TipInput): TipCandidate[] {
  return [{ comparison: compareCheckIns(input, "energy", ({ nightStools }) => nightStools > 0) }];
}

function compareWeekdays(input: TipInput): TipCandidate[] {
  const isWeekday: ExposureTest = ({ date }) => !WEEKEND_INDEXES.includes(getWeekdayIndex(date));
  return [{ comparison: compareCheckIns(input, "score", isWeekday) }];
}

function expectHigher(listCandidates: TipRule["listCandidates"]): TipRule {
  return { minDifference: MIN_DIFFERENCE, listCandidates };
}

function expectLower(listCandidates: TipRule["listCandidates"]): TipRule {
  return { minDifference: -MIN_DIFFERENCE, listCandidates };
}

/** Among tips that have never been shown, an earlier rule goes first. */
export const TIP_RULES = {
  doseCycleEnd: expectHigher(compareCycleEnds),
  missedDoseScore: expectHigher(compareMissedDoses),
  shortSleepStools: expectHigher((input) => compareShortSleep(input, "stools")),
  yesNoSymptomScore: expectHigher((input) => compareCustomSymptoms(input, "bool", 1)),
  scaleSymptomScore: expectHigher((input) =>
    compareCustomSymptoms(input, "scale", HIGH_SYMPTOM_RATING),
  ),
  shortSleepEnergy: expectLower((input) => compareShortSleep(input, "energy")),
  nightStoolsEnergy: expectLower(compareNightStools),
  restingHeartRateScore: expectHigher(compareRaisedHeartRate),
  activeDayEnergy: expectHigher(compareActiveDays),
  weekdayScore: expectHigher(compareWeekdays),
};

export type TipRuleKey = keyof typeof TIP_RULES;
export const TIP_RULE_KEYS = Object.keys(TIP_RULES) as TipRuleKey[];
