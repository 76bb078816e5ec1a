import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import {
  addMedication,
  editMedication,
  type MedicationDraft,
} from "@/lib/data/medications/medicationThunks";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { replaceSchedule } from "@/lib/domain/doses/changeSchedule";
import { useMethotrexateConfirmation } from "@/lib/features/medications/useMethotrexateConfirmation";
import { requestReminderPermission } from "@/lib/features/reminders/requestReminderPermission";
import { useAppDispatch, useAppSelector } from "@/lib/features/shell/storeHooks";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { buildEditorSetup, type EditorSetup } from "./buildEditorSetup";
import { buildMedicationSchema } from "./medicationSchemas";
import type { MedicationForm } from "./MedicationValues";

type MedicationEditor = {
  form: MedicationForm;
  setup: EditorSetup;
  /** Resolves to false when the user declines the methotrexate confirmation. */
  saveDraft: (draft: MedicationDraft) => Promise<boolean>;
};

export function useMedicationEditor(
  state: MedicationState | undefined,
  isRestart: boolean,
): MedicationEditor {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const confirmMethotrexate = useMethotrexateConfirmation();
  const clock = useAppSelector((appState) => appState.clock);
  const [setup] = useState(() => buildEditorSetup(state, clock, isRestart));
  const form: MedicationForm = useForm({
    resolver: zodResolver(buildMedicationSchema(t, setup.hasSchedule)),
    defaultValues: setup.values,
  });

  function confirmSchedule(
    { name, phases }: MedicationDraft,
    isScheduleChanged: boolean,
  ): Promise<boolean> {
    if (!state) {
      const medication = { name, phases };
      return confirmMethotrexate({ medicationId: undefined, medication, enteredPhases: phases });
    }
    const { medication, doses } = state;
    const changedMedication = isScheduleChanged
      ? replaceSchedule(medication, phases, { ...clock, doses })
      : medication;
    return confirmMethotrexate({
      medicationId: medication.id,
      medication: { ...changedMedication, name },
      enteredPhases: [...phases, ...(medication.pausedPhases ?? [])],
    });
  }

  async function saveDraft(draft: MedicationDraft): Promise<boolean> {
    const { phases, ...details } = draft;
    const isScheduleChanged =
      JSON.stringify(form.getValues("schedule")) !== JSON.stringify(setup.values.schedule);
    if (!(await confirmSchedule(draft, isScheduleChanged))) return false;
    await dispatch(
      state
        ? editMedication(state.medication.id, details, isScheduleChanged ? phases : undefined)
        : addMedication(draft),
    );
    confirmSave({ text: t("medications.editor.saved", { name: draft.name }) });
    if (isScheduleChanged && phases.some((phase) => phase.scheduleType !== "asNeeded")) {
      void dispatch(requestReminderPermission());
    }
    return true;
  }

  return { form, setup, saveDraft };
}
