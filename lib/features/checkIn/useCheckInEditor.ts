import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { CheckIn, CustomSymptom } from "@/lib/contracts/checkIn";
import type { Condition } from "@/lib/contracts/profile";
import type { CheckInDraft } from "@/lib/domain/checkIns/checkInDraft";
import { listActiveSymptoms } from "@/lib/domain/checkIns/listActiveSymptoms";
import { getScoredCondition } from "@/lib/domain/scoring/scoreBands";
import type { ScoredDay } from "@/lib/features/scores/buildScoredDays";
import { useScoredDay } from "@/lib/features/scores/useScoredDays";
import { useDocument, useProfile, useToday } from "@/lib/features/shell/storeHooks";
import { addDays, type LocalDate } from "@/lib/time/localDate";

import { buildInitialDraft, type Prefill } from "./buildInitialDraft";

export type CheckInRequest = { date?: LocalDate; prefill?: Prefill };

export type CheckInEditor = {
  form: UseFormReturn<CheckInDraft>;
  /** The day being edited. It does not change at midnight. */
  day: ScoredDay;
  openedDate: LocalDate;
  previousCheckIn: CheckIn | undefined;
  /** A saved check-in keeps the index that scored it, also after a change of condition. */
  condition: Condition;
  activeSymptoms: CustomSymptom[];
  setDate: (date: LocalDate) => void;
};

/** The state of the form on the phone and in watch mode. No answer renders its caller again. */
export function useCheckInEditor({
  date: requestedDate,
  prefill,
}: CheckInRequest = {}): CheckInEditor {
  const [openedDate] = useState(useToday());
  const [date, setDate] = useState(requestedDate ?? openedDate);
  const { day } = useScoredDay(date);
  const previousCheckIn = useScoredDay(addDays(date, -1)).day.checkIn;
  const activeSymptoms = listActiveSymptoms(useDocument("customSymptoms"));
  const profile = useProfile();

  const form = useForm<CheckInDraft>({
    values: buildInitialDraft({ day, previousCheckIn, activeSymptoms, prefill }),
    // A stool that is logged while the form is open updates the answers that were not edited.
    resetOptions: { keepDirtyValues: true },
  });

  const condition = day.checkIn ? getScoredCondition(day.checkIn.scoreType) : profile.condition;
  return { form, day, openedDate, previousCheckIn, condition, activeSymptoms, setDate };
}
