import { useWatch } from "react-hook-form";

import { toAnswers, type CheckInDraft } from "@/lib/domain/checkIns/checkInDraft";
import {
  calculateClinicalScore,
  type ClinicalScore,
} from "@/lib/domain/scoring/calculateClinicalScore";
import { detectWarningSigns, type WarningSign } from "@/lib/domain/scoring/detectWarningSigns";

import type { CheckInEditor } from "./useCheckInEditor";

export type LiveScore = ClinicalScore & { warningSigns: WarningSign[] };

/** The current answers. The caller renders again on each change. */
export function useDraft({ form }: CheckInEditor): CheckInDraft {
  // `useWatch` types every field as optional, but the form starts with a complete draft.
  return useWatch({ control: form.control }) as CheckInDraft;
}

export function useLiveScore(editor: CheckInEditor): LiveScore {
  const answers = toAnswers(useDraft(editor), editor.condition);
  const warningSigns = detectWarningSigns(answers, editor.day.stoolEntries);
  return { ...calculateClinicalScore(editor.condition, answers), warningSigns };
}
