import { createRandom } from "@/dev/samples/createRandom";
import type { CheckIn, CustomSymptom } from "@/lib/contracts/checkIn";
import type { HealthSample } from "@/lib/contracts/health";
import { getWeekdayIndex, isInRange, listDates, type LocalDate } from "@/lib/time/localDate";
import { buildCheckIn } from "@/test/checkInBuilders";
import { buildHealthSample } from "@/test/healthBuilders";
import { buildBiologic, buildDoseEvent } from "@/test/medicationBuilders";

import { getTipRange } from "../evaluateTipRules";
import type { TipInput } from "../TipRule";
import type { TipRuleKey } from "../tipRules";

/** 90 days from the first dose of `buildBiologic`. */
export const DATES = listDates({ startDate: "2027-01-04", endDate: "2027-04-03" });

const biologic = buildBiologic();
const doseEvents = DATES.filter((_, index) => index % 14 === 0).map((date) =>
  buildDoseEvent(biologic, date),
);
const customSymptoms: CustomSymptom[] = [
  { id: "dairy", name: "Ate dairy", type: "bool", archived: false, order: 0 },
  { id: "stress", name: "Stress", type: "scale", archived: false, order: 1 },
];
const EFFECT_SIZE = 3;

/**
 * Returns the tip input of any date for one random history. Every answer is independent noise,
 * except that the exposure of `effectRuleKey` moves the outcome of that rule by `EFFECT_SIZE`.
 */
export function simulateHistory(seed: number, effectRuleKey?: TipRuleKey) {
  const random = createRandom(seed);
  const drawInteger = (mean: number, deviation: number, max: number) =>
    Math.min(Math.max(Math.round(random.nextNormal(mean, deviation)), 0), max);
  const days = DATES.map((date) => ({
    date,
    sleepMin: drawInteger(420, 60, 720),
    rhr: drawInteger(62, 3, 120),
    steps: drawInteger(7000, 2500, 30_000),
    dairy: Number(random.nextBoolean(0.3)),
    stress: drawInteger(4, 2.5, 10),
    nightStools: Number(random.nextBoolean(0.2)),
    hasMissedDose: random.nextBoolean(0.15),
  }));

  const checkIns: CheckIn[] = days.flatMap((day, index) => {
    const getEffect = (exposures: Partial<Record<TipRuleKey, boolean | undefined>>) =>
      effectRuleKey && exposures[effectRuleKey] ? EFFECT_SIZE : 0;
    const scoreEffect = getEffect({
      doseCycleEnd: index % 14 >= 10,
      missedDoseScore: days[index - 1]?.hasMissedDose,
      yesNoSymptomScore: day.dairy === 1,
      scaleSymptomScore: day.stress >= 6,
      restingHeartRateScore: day.rhr >= 65,
      weekdayScore: getWeekdayIndex(day.date) % 6 !== 0,
    });
    const energyEffect =
      getEffect({ activeDayEnergy: (days[index - 1]?.steps ?? 0) >= 7000 }) -
      getEffect({ shortSleepEnergy: day.sleepMin < 360, nightStoolsEnergy: day.nightStools > 0 });
    const checkIn = buildCheckIn({
      date: day.date,
      energy: drawInteger(5 + energyEffect, 2, 10),
      stools: drawInteger(4 + getEffect({ shortSleepStools: day.sleepMin < 360 }), 1.8, 20),
      nightStools: day.nightStools,
      customValues: [
        { symptomId: "dairy", value: day.dairy },
        { symptomId: "stress", value: day.stress },
      ],
    });
    const score = drawInteger(4 + scoreEffect, 2, 30);
    return random.nextBoolean(0.9) ? [{ ...checkIn, score }] : [];
  });
  const healthSamples: HealthSample[] = days.flatMap((day) =>
    (["sleepMin", "rhr", "steps"] as const).map((metric) =>
      buildHealthSample({ metric, date: day.date, value: day[metric] }),
    ),
  );
  const doses: TipInput["doses"] = days.map(({ date, hasMissedDose }) => ({
    date,
    status: hasMissedDose ? "missed" : "taken",
    scheduleType: "daily",
  }));

  return (date: LocalDate): TipInput => {
    const range = getTipRange(date);
    const isInWindow = (record: { date: LocalDate }) => isInRange(record.date, range);
    return {
      date,
      scoreType: "HBI",
      customSymptoms,
      medications: [biologic],
      checkIns: checkIns.filter(isInWindow),
      healthSamples: healthSamples.filter(isInWindow),
      doses: doses.filter(isInWindow),
      cycleRecords: { checkIns, doseEvents },
    };
  };
}
