import type { CheckIn, CustomSymptom } from "@/lib/contracts/checkIn";
import {
  copyAnswers,
  prefillFromStoolLog,
  raiseToStoolLog,
  SYMPTOM_FREE_DRAFT,
  toDraft,
  type CheckInDraft,
} from "@/lib/domain/checkIns/checkInDraft";
import type { ScoredDay } from "@/lib/features/scores/buildScoredDays";

/** `previousDay` copies `previousCheckIn`. `stoolLog` raises a saved check-in to its stool entries. */
export type Prefill = "previousDay" | "stoolLog";

type DraftSources = {
  day: ScoredDay;
  previousCheckIn: CheckIn | undefined;
  activeSymptoms: CustomSymptom[];
  prefill: Prefill | undefined;
};

export function buildInitialDraft({
  day: { checkIn, stoolEntries },
  previousCheckIn,
  activeSymptoms,
  prefill,
}: DraftSources): CheckInDraft {
  if (checkIn) {
    const draft = toDraft(checkIn);
    return prefill === "stoolLog" ? raiseToStoolLog(draft, stoolEntries) : draft;
  }
  const draft =
    prefill === "previousDay" && previousCheckIn
      ? copyAnswers(previousCheckIn, activeSymptoms)
      : SYMPTOM_FREE_DRAFT;
  return prefillFromStoolLog(draft, stoolEntries);
}
