import { healthMetricSchema } from "@/lib/contracts/health";
import type { Medication } from "@/lib/contracts/medication";
import type { Profile } from "@/lib/contracts/profile";
import type { ClockState } from "@/lib/data/clock/clockSlice";
import { addDays, DAY_MS, getTrailingRange, listDates } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import { buildInfusionSample } from "./buildInfusionSample";
import {
  buildSampleCheckIn,
  buildSampleStoolEntries,
  SAMPLE_SYMPTOMS,
} from "./buildSampleCheckIns";
import { buildSampleHealth } from "./buildSampleHealth";
import {
  buildDailyPhase,
  buildIntervalPhase,
  buildPrednisonePhases,
  buildSampleDoseEvents,
  buildSampleMedication,
} from "./buildSampleMedications";
import { buildSampleAppointments, buildSampleLabReports } from "./buildSampleRecords";
import { createRandom } from "./createRandom";
import type { SampleContext } from "./SampleContext";
import type { StorageSeed } from "./seedStorage";

type HistoryOptions = {
  profile: Pick<Profile, "condition" | "role"> & Partial<Profile>;
  dayCount: number;
  getActivity: (daysAgo: number) => number;
  medications: Medication[];
  hasWearable: boolean;
  /** Logs this many stools on every day. Without it, only today has entries. */
  dailyStoolEntryCount?: number;
};

function buildAccount(
  context: SampleContext,
  profile: HistoryOptions["profile"],
  ageDays: number,
): StorageSeed {
  const createdAt = toInstant(context.now - ageDays * DAY_MS);
  return {
    profile: {
      id: context.random.nextId(),
      deviceId: context.random.nextId(),
      locale: "en-US",
      createdAt,
      onboardingTipsSeen: ["today", "quickActions", "flareRisk", "nextDose"],
      ...profile,
    },
    trial: { trialStart: createdAt },
  };
}

function buildHistory(context: SampleContext, options: HistoryOptions): StorageSeed {
  const { random, today, now } = context;
  const { profile, dayCount, medications, dailyStoolEntryCount } = options;
  const days = listDates(getTrailingRange(today, dayCount)).map((date, index) => ({
    date,
    activity: options.getActivity(dayCount - 1 - index),
    hadShortSleep: random.nextBoolean(0.2),
  }));
  const account = buildAccount(context, profile, dayCount);
  const yesterday = addDays(today, -1);
  return {
    ...account,
    customSymptoms: SAMPLE_SYMPTOMS,
    checkIns: days
      .filter(({ date }) => date === yesterday || (date < today && random.nextBoolean(0.95)))
      .map((day) => buildSampleCheckIn(context, day, profile.condition)),
    stoolEntries: days.flatMap((day) =>
      buildSampleStoolEntries(context, day, dailyStoolEntryCount ?? (day.date === today ? 2 : 0)),
    ),
    medications,
    doseEvents: medications.flatMap((medication) => buildSampleDoseEvents(context, medication)),
    labReports: buildSampleLabReports(context, dayCount),
    appointments: buildSampleAppointments(context, dayCount),
    ...(options.hasWearable && {
      healthSamples: days.flatMap((day) => buildSampleHealth(context, day)),
      wearableLink: {
        linkedAt: toInstant(now - dayCount * DAY_MS),
        grantedMetrics: healthMetricSchema.options,
        lastReadAt: toInstant(now),
      },
    }),
  };
}

function createContext(clock: ClockState, seed = 1): SampleContext {
  return { ...clock, random: createRandom(seed) };
}

/** An injection every 14 days, the last one 3 days ago, for at least `dayCount` days. */
function buildAdalimumab(context: SampleContext, dayCount: number): Medication {
  const startDate = addDays(context.today, -3 - 14 * Math.floor((dayCount - 4) / 14));
  return buildSampleMedication(context, "Adalimumab", "biologic", [
    buildIntervalPhase(startDate, 40, 14),
  ]);
}

/** Symptoms that return in the last four days before each injection, and a flare each year. */
function getWearingOffActivity(daysAgo: number): number {
  const cycleDay = (((3 - daysAgo) % 14) + 14) % 14;
  const flare = 0.5 * Math.exp(-((((daysAgo % 365) - 50) / 16) ** 2));
  return 0.12 + (cycleDay >= 10 ? 0.24 : 0) + flare;
}

function buildCrohnsSample(clock: ClockState): StorageSeed {
  const context = createContext(clock);
  const dayCount = 300;
  return buildHistory(context, {
    profile: { condition: "crohns", role: "patient", diagnosisYear: 2019 },
    dayCount,
    getActivity: getWearingOffActivity,
    hasWearable: true,
    medications: [
      buildAdalimumab(context, dayCount),
      buildSampleMedication(context, "Azathioprine", "immunomodulator", [
        buildDailyPhase(addDays(clock.today, 1 - dayCount), 100, ["08:00"]),
      ]),
      buildSampleMedication(
        context,
        "Prednisone",
        "steroid",
        buildPrednisonePhases(addDays(clock.today, -30)),
      ),
    ],
  });
}

function buildColitisSample(
  clock: ClockState,
  profile: HistoryOptions["profile"],
  peakActivity: number,
): StorageSeed {
  const context = createContext(clock);
  const dayCount = 100;
  return buildHistory(context, {
    profile,
    dayCount,
    getActivity: (daysAgo) => Math.max(0.08, peakActivity - daysAgo / 16),
    hasWearable: profile.role === "patient",
    medications: [
      buildSampleMedication(context, "Mesalamine", "supportive", [
        buildDailyPhase(addDays(clock.today, 1 - dayCount), 2400, ["08:00", "20:00"]),
      ]),
    ],
  });
}

/** Six doses, nine health samples and four stool entries a day, for `dayCount` days. */
export function buildDenseSample(clock: ClockState, dayCount: number, seed = 1): StorageSeed {
  const context = createContext(clock, seed);
  const startDate = addDays(clock.today, 1 - dayCount);
  const buildDaily = (name: string, dose: number, times: string[]): Medication =>
    buildSampleMedication(context, name, "supportive", [buildDailyPhase(startDate, dose, times)]);
  return buildHistory(context, {
    profile: { condition: "crohns", role: "patient", diagnosisYear: 2014 },
    dayCount,
    getActivity: getWearingOffActivity,
    hasWearable: true,
    dailyStoolEntryCount: 4,
    medications: [
      buildAdalimumab(context, dayCount),
      buildDaily("Mesalamine", 1000, ["08:00", "13:00", "20:00"]),
      buildDaily("Calcium", 500, ["08:00", "20:00"]),
      buildDaily("Ferrous sulfate", 200, ["13:00"]),
    ],
  });
}

/** Seeded histories that end today. The keys are the labels in the dev panel. */
export const SAMPLE_BUILDERS = {
  "Fresh install": (): StorageSeed => ({}),
  Empty: (clock) => buildAccount(createContext(clock), { condition: "crohns", role: "patient" }, 0),
  "Crohn’s on a biologic": buildCrohnsSample,
  "UC in a flare": (clock) =>
    buildColitisSample(
      clock,
      { condition: "uc", role: "patient", careTeamPhone: "555 0100" },
      0.95,
    ),
  Caregiver: (clock) => buildColitisSample(clock, { condition: "uc", role: "caregiver" }, 0.3),
  "8-week infusions": (clock) => ({
    ...buildAccount(createContext(clock), { condition: "crohns", role: "patient" }, 180),
    ...buildInfusionSample(clock),
  }),
  "Ten years": (clock) => buildDenseSample(clock, 3653),
} satisfies Record<string, (clock: ClockState) => StorageSeed>;

export type SampleName = keyof typeof SAMPLE_BUILDERS;
