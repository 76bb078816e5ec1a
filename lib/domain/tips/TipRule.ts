import type { CheckIn, CustomSymptom, ScoreType } from "@/lib/contracts/checkIn";
import type { HealthMetric, HealthSample } from "@/lib/contracts/health";
import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import type { LocalDate } from "@/lib/time/localDate";

import type { Dose } from "../doses/Dose";
import type { GroupComparison } from "../statistics/compareGroups";

export type TipInput = {
  /** The day on which the tip would show. */
  date: LocalDate;
  scoreType: ScoreType;
  customSymptoms: readonly CustomSymptom[];
  medications: readonly Medication[];
  /** The records of `getTipRange`. */
  checkIns: readonly CheckIn[];
  /** Of granted metrics only. */
  healthSamples: readonly HealthSample[];
  doses: readonly Pick<Dose, "date" | "status" | "scheduleType">[];
  /** The records of `getDoseCycleRange`, which is longer for a long interval. */
  cycleRecords: { checkIns: readonly CheckIn[]; doseEvents: readonly DoseEvent[] };
};

export type TipCandidate = {
  subjectId?: string;
  metric?: HealthMetric;
  threshold?: number;
  comparison: GroupComparison | null;
};

export type TipRule = {
  /** The smallest difference that matters. It is negative when the rule expects a lower mean. */
  minDifference: number;
  listCandidates: (input: TipInput) => TipCandidate[];
};
