import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import {
  addMedication,
  editMedication,
  type MedicationDraft,
} from "@/lib/data/medications/medicationThunks";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { requiresFrequencyConfirmation } from "@/lib/domain/medications/requiresFrequencyConfirmation";
import { requestReminderPermission } from "@/lib/features/reminders/requestReminderPermission";
import { useAppDispatch, useAppSelector } from "@/lib/features/shell/storeHooks";
import { useConfirmation } from "@/lib/features/shell/useConfirmation";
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
  const requestConfirmation = useConfirmation();
  const clock = useAppSelector((appState) => appState.clock);
  const [setup] = useState(() => buildEditorSetup(state, clock, isRestart));
  const form: MedicationForm = useForm({
    resolver: zodResolver(buildMedicationSchema(t, setup.hasSchedule)),
    defaultValues: setup.values,
  });

  async function confirmFrequency({ name, phases }: MedicationDraft): Promise<boolean> {
    const pausedPhases = state?.medication.pausedPhases ?? [];
    if (!requiresFrequencyConfirmation(name, [...phases, ...pausedPhases])) return true;
    return requestConfirmation({
      title: t("medications.methotrexate.title"),
      message: t("medications.methotrexate.message"),
      confirmLabel: t("medications.methotrexate.confirm"),
      cancelLabel: t("medications.methotrexate.cancel"),
    });
  }

  async function saveDraft(draft: MedicationDraft): Promise<boolean> {
    if (!(await confirmFrequency(draft))) return false;
    const { phases, ...details } = draft;
    const isScheduleChanged =
      JSON.stringify(form.getValues("schedule")) !== JSON.stringify(setup.values.schedule);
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
