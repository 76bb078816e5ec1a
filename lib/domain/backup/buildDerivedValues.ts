import type { CheckIn } from "@/lib/contracts/checkIn";
import type { PremiumGrant, Trial } from "@/lib/contracts/entitlement";
import type { HealthSample, WearableLink } from "@/lib/contracts/health";
import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { getEarlierDate } from "@/lib/time/localDate";
import { toLocalDate } from "@/lib/time/zonedTime";

import { isRecorded, type Dose } from "../doses/Dose";
import { listDoses } from "../doses/listDoses";
import { getEntitlement, type Entitlement } from "../entitlement/getEntitlement";
import { filterGrantedSamples } from "../health/filterGrantedSamples";
import { buildDailyInsights, type DailyInsight } from "../insights/buildDailyInsights";

type DerivedValuesInput = {
  checkIns: readonly CheckIn[];
  doseEvents: readonly DoseEvent[];
  healthSamples: readonly HealthSample[];
  medications: readonly Medication[];
  wearableLink: WearableLink | null;
  trial: Trial | null;
  premiumGrant: PremiumGrant | null;
  now: number;
  timeZone: string;
};

type DerivedValues = {
  /** Each missed dose, and each pending dose up to the end of today. */
  unrecordedDoses: Omit<Dose, "event">[];
  dailyInsights: DailyInsight[];
  entitlement: Entitlement & Partial<Trial>;
};

/** What the app computes from its records and the clock. An export shows it; nothing stores it. */
export function buildDerivedValues(input: DerivedValuesInput): DerivedValues {
  const { checkIns, doseEvents, healthSamples, medications, wearableLink, now, timeZone } = input;
  const endDate = toLocalDate(now, timeZone);
  const startDate = medications
    .flatMap(({ phases }) => phases.map((phase) => phase.startDate))
    .reduce(getEarlierDate, endDate);
  return {
    unrecordedDoses: listDoses(medications, doseEvents, { startDate, endDate, timeZone, now })
      .filter((dose) => !isRecorded(dose))
      .map(({ event: _event, ...dose }) => dose),
    dailyInsights: buildDailyInsights({
      checkIns,
      healthSamples: filterGrantedSamples(healthSamples, wearableLink),
    }),
    entitlement: { ...input.trial, ...getEntitlement(input) },
  };
}
