import type { ClockState } from "@/lib/data/clock/clockSlice";
import { addDays, countDaysBetween, getTrailingRange, listDates } from "@/lib/time/localDate";
import { toEpochMs, toInstant } from "@/lib/time/zonedTime";

import { buildSampleCheckIn, SAMPLE_SYMPTOMS } from "./buildSampleCheckIns";
import {
  buildIntervalPhase,
  buildSampleDoseEvents,
  buildSampleMedication,
} from "./buildSampleMedications";
import { createRandom } from "./createRandom";
import type { StorageSeed } from "./seedStorage";

const INTERVAL_DAYS = 56;
const DAY_COUNT = 3 * INTERVAL_DAYS + 10;
const DELAY_DAYS = 5;

/** Three 8-week cycles, of which the second began late, and a newer biologic in its second cycle. */
export function buildInfusionSample(clock: ClockState): StorageSeed {
  const context = { ...clock, random: createRandom(1) };
  const range = getTrailingRange(clock.today, DAY_COUNT);
  const infliximab = buildSampleMedication(context, "Infliximab", "biologic", [
    buildIntervalPhase(range.startDate, 400, INTERVAL_DAYS),
  ]);
  const ustekinumab = buildSampleMedication(context, "Ustekinumab", "biologic", [
    buildIntervalPhase(addDays(clock.today, -70), 90, INTERVAL_DAYS),
  ]);
  const infusions = buildSampleDoseEvents(context, infliximab).map((event, index) => {
    if (index !== 1) return event;
    const actedDate = addDays(event.date, DELAY_DAYS);
    const actedAt = toInstant(toEpochMs({ date: actedDate, time: event.time }, clock.timeZone));
    return { ...event, actedDate, actedAt };
  });
  const getActivity = (date: string): number => {
    const lastInfusion = infusions.findLast(({ actedDate = "" }) => actedDate <= date);
    const cycleDay = countDaysBetween(lastInfusion?.actedDate ?? date, date);
    return 0.1 + Math.max(cycleDay - 35, 0) / 60;
  };
  return {
    customSymptoms: SAMPLE_SYMPTOMS,
    medications: [infliximab, ustekinumab],
    doseEvents: [...infusions, ...buildSampleDoseEvents(context, ustekinumab)],
    checkIns: listDates(range)
      .filter(() => context.random.nextBoolean(0.7))
      .map((date) => {
        const day = { date, activity: getActivity(date), hadShortSleep: false };
        return buildSampleCheckIn(context, day, "crohns");
      }),
  };
}
