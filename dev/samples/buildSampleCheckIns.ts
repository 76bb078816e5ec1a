import type { CheckIn, CheckInAnswers, CustomSymptom, StoolEntry } from "@/lib/contracts/checkIn";
import type { Condition } from "@/lib/contracts/profile";
import { calculateClinicalScore } from "@/lib/domain/scoring/calculateClinicalScore";
import { toEpochMs, toInstant } from "@/lib/time/zonedTime";

import type { SampleContext, SampleDay } from "./SampleContext";

export const SAMPLE_SYMPTOMS: CustomSymptom[] = [
  { id: "symptom-stress", name: "Stress", type: "scale", archived: false, order: 0 },
  { id: "symptom-dairy", name: "Ate dairy", type: "bool", archived: false, order: 1 },
];

const NOTES = ["Cramping after lunch.", "Long day at work, very tired.", "Ate out, felt fine."];

function roundInto(value: number, max: number): number {
  return Math.min(Math.max(Math.round(value), 0), max);
}

function buildAnswers({ random }: SampleContext, day: SampleDay, isUc: boolean): CheckInAnswers {
  const level = (scale: number, max: number): number =>
    roundInto(random.nextNormal(day.activity * scale, 0.35), max);
  const liquidStools = level(isUc ? 9 : 7, 20) + (day.hadShortSleep ? 1 : 0);
  const nightStools = isUc ? Math.min(level(3, 5), liquidStools) : 0;
  const hasJointPain = random.nextBoolean(day.activity / 2);
  return {
    wellbeing: level(3, 4),
    energy: 9 - level(7, 9),
    pain: level(2.4, 3),
    stools: liquidStools + (isUc ? 3 : 1) + (day.hadShortSleep ? 1 : 0),
    liquidStools,
    nightStools,
    urgency: level(2.2, 3),
    blood: level(isUc ? 2 : 0.45, 3),
    complications: hasJointPain && !isUc ? ["arthralgia"] : [],
    extraIntestinal: hasJointPain && isUc ? ["arthritis"] : [],
  };
}

export function buildSampleCheckIn(
  context: SampleContext,
  day: SampleDay,
  condition: Condition,
): CheckIn {
  const { random, timeZone } = context;
  const answers = buildAnswers(context, day, condition === "uc");
  const { score, scoreType } = calculateClinicalScore(condition, answers);
  const note = NOTES[Math.floor(random.nextFraction() * NOTES.length * 8)];
  return {
    ...answers,
    id: random.nextId(),
    date: day.date,
    customValues: [
      { symptomId: "symptom-stress", value: roundInto(random.nextNormal(4, 2), 10) },
      { symptomId: "symptom-dairy", value: Number(random.nextBoolean(0.3)) },
    ],
    ...(note && { note }),
    source: "phone",
    score,
    scoreType,
    updatedAt: toInstant(toEpochMs({ date: day.date, time: "21:00" }, timeZone)),
  };
}

/** Entries three hours apart from 06:00, up to the current time. */
export function buildSampleStoolEntries(
  { random, timeZone, now }: SampleContext,
  { date, activity }: SampleDay,
  entryCount: number,
): StoolEntry[] {
  return Array.from({ length: entryCount }, (_, index) => {
    const time = `${String(6 + 3 * index).padStart(2, "0")}:10`;
    return {
      id: random.nextId(),
      date,
      time,
      loggedAt: toInstant(toEpochMs({ date, time }, timeZone)),
      isLiquid: random.nextBoolean(activity),
      isNocturnal: false,
      blood: 0,
      urgency: 0,
    };
  }).filter((entry) => Date.parse(entry.loggedAt) <= now);
}
