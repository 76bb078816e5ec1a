import { useEffect, useRef, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { CustomSymptom } from "@/lib/contracts/checkIn";
import type { Condition } from "@/lib/contracts/profile";
import type { RangeStatus } from "@/lib/data/storage/storageSelectors";
import type { CheckInDraft } from "@/lib/domain/checkIns/checkInDraft";
import { listActiveSymptoms } from "@/lib/domain/checkIns/listActiveSymptoms";
import { getScoredCondition } from "@/lib/domain/scoring/scoreBands";
import type { ScoredDay } from "@/lib/features/scores/buildScoredDays";
import { useScoredDay } from "@/lib/features/scores/useScoredDays";
import { useDocument, useProfile, useToday } from "@/lib/features/shell/storeHooks";
import { addDays, type LocalDate } from "@/lib/time/localDate";

import { buildInitialDraft, type Prefill } from "./buildInitialDraft";
import { setDraftValues } from "./setDraftValues";

export type CheckInRequest = {
  date?: LocalDate;
  prefill?: Prefill;
  /** The answers of the form that this one continues. */
  draft?: CheckInDraft;
};

export type CheckInEditor = {
  form: UseFormReturn<CheckInDraft>;
  /** The day being edited. It does not change at midnight. */
  day: ScoredDay;
  /** Unless it is `ready`, `day` may have a check-in that the form does not hold. */
  status: RangeStatus;
  openedDate: LocalDate;
  /** A saved check-in keeps the index that scored it, also after a change of condition. */
  condition: Condition;
  activeSymptoms: CustomSymptom[];
  setDate: (date: LocalDate) => void;
};

/** Replaces the edits with `savedDraft`, except a typed note, which stays as an unsaved edit. */
function resetToSavedDraft(form: UseFormReturn<CheckInDraft>, savedDraft: CheckInDraft): void {
  const note = form.getValues("note");
  const hasUnsavedNote = form.getFieldState("note").isDirty && note.trim() !== savedDraft.note;
  form.reset(savedDraft, { keepDirtyValues: false, keepFieldsRef: true });
  if (hasUnsavedNote) setDraftValues(form, { note });
}

/** The state of the form on the phone and in watch mode. No answer renders its caller again. */
export function useCheckInEditor({
  date: requestedDate,
  prefill,
  draft,
}: CheckInRequest = {}): CheckInEditor {
  const [openedDate] = useState(useToday());
  const initialDate = requestedDate ?? openedDate;
  const [date, setDate] = useState(initialDate);
  const { status, day } = useScoredDay(date);
  const previousCheckIn = useScoredDay(addDays(initialDate, -1)).day.checkIn;
  const activeSymptoms = listActiveSymptoms(useDocument("customSymptoms"));
  const profile = useProfile();

  const values = draft ?? buildInitialDraft({ day, previousCheckIn, activeSymptoms, prefill });
  const form = useForm<CheckInDraft>({
    values,
    // A stool that is logged while the form is open updates the answers that were not edited.
    resetOptions: { keepDirtyValues: true },
  });

  // A save of this day from another screen is newer than the edits here.
  const savedAt = day.checkIn?.updatedAt;
  const savedAtRef = useRef(savedAt);
  useEffect(() => {
    if (savedAt !== savedAtRef.current) resetToSavedDraft(form, values);
    savedAtRef.current = savedAt;
  }, [form, savedAt, values]);

  const condition = day.checkIn ? getScoredCondition(day.checkIn.scoreType) : profile.condition;
  return { form, day, status, openedDate, condition, activeSymptoms, setDate };
}
