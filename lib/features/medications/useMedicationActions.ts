import type { Medication } from "@/lib/contracts/medication";
import {
  deleteMedication,
  pauseMedication,
  restoreMedication,
  stopMedication,
} from "@/lib/data/medications/medicationThunks";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";

export type MedicationActions = {
  onPause: (state: MedicationState) => void;
  onStop: (state: MedicationState) => void;
  /** Asks first, and offers Stop for a medication that is still in use. */
  onDelete: (state: MedicationState) => void;
};

export function isInUse({ status }: MedicationState): boolean {
  return status === "current" || status === "paused";
}

export function useMedicationActions(onDeleted?: () => void): MedicationActions {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const confirmSave = useSaveFeedback();
  const restore = useAction((medication: Medication) => dispatch(restoreMedication(medication)));

  function confirmWithUndo(key: "pausedMessage" | "stoppedMessage", medication: Medication): void {
    confirmSave({
      text: t(`medications.detail.${key}`, { name: medication.name }),
      actions: [{ label: t("common.undo"), onPress: () => restore.run(medication) }],
    });
  }

  const pause = useAction(async ({ medication }: MedicationState) => {
    await dispatch(pauseMedication(medication.id));
    confirmWithUndo("pausedMessage", medication);
  });

  const stop = useAction(async ({ medication }: MedicationState) => {
    await dispatch(stopMedication(medication.id));
    confirmWithUndo("stoppedMessage", medication);
  });

  const remove = useAction(async (state: MedicationState) => {
    const { id, name } = state.medication;
    const deleteAction = { id: "delete", label: t("common.delete"), isDestructive: true } as const;
    const stopAction = { id: "stop", label: t("medications.detail.stop") } as const;
    const actionId = await dialogs.chooseAction<"stop" | "delete">({
      title: t("medications.detail.deleteTitle", { name }),
      message: t(`medications.detail.${isInUse(state) ? "deleteOrStopMessage" : "deleteMessage"}`),
      cancelLabel: t("common.cancel"),
      actions: isInUse(state) ? [stopAction, deleteAction] : [deleteAction],
    });
    if (actionId === "stop") stop.run(state);
    if (actionId !== "delete") return;
    await dispatch(deleteMedication(id));
    confirmSave({ text: t("medications.detail.deletedMessage", { name }) });
    onDeleted?.();
  });

  return { onPause: pause.run, onStop: stop.run, onDelete: remove.run };
}
