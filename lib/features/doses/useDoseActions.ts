import type { Medication } from "@/lib/contracts/medication";
import type { DoseChange } from "@/lib/data/doses/changeDoses";
import { clearDose, correctDose, recordDoses, undoDoseChanges } from "@/lib/data/doses/doseThunks";
import type { Dose } from "@/lib/domain/doses/Dose";
import { canHaveInjectionSite } from "@/lib/domain/medications/injectionSites";
import { useAppDispatch, useToday } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useServices } from "@/lib/features/shell/useServices";
import { formatDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { SnackbarMessage } from "@/lib/ui/Snackbar";

type DoseActions = { takeDose: () => void; skipDose: () => void; clearRecord: () => void };

/** Returns the function that confirms stored dose changes, with Undo. */
export function useDoseFeedback(): (changes: DoseChange[], message: SnackbarMessage) => void {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const undo = useAction((changes: DoseChange[]) => dispatch(undoDoseChanges(changes)));
  return (changes, { text, actions = [] }) => {
    if (changes.length === 0) return;
    const undoAction = { label: t("common.undo"), onPress: () => undo.run(changes) };
    confirmSave({ text, actions: [...actions, undoAction] });
  };
}

/** Returns the function that removes what was recorded for `dose`, with Undo. */
export function useClearDose({ name }: Medication, dose: Dose): () => void {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmChanges = useDoseFeedback();
  const clear = useAction(async () => {
    const { event } = dose;
    if (!event) return;
    await dispatch(clearDose(event));
    const text = t("medications.dose.clearedMessage", { name });
    confirmChanges([{ event, previousEvent: event }], { text });
  });

  return clear.run;
}

/** The one-tap actions of a dose. `onOpen` opens its editor, where a site is added. */
export function useDoseActions(
  medication: Medication,
  dose: Dose,
  onOpen: () => void,
): DoseActions {
  const t = useTranslate();
  const today = useToday();
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const confirmChanges = useDoseFeedback();
  const clearRecord = useClearDose(medication, dose);
  const { name } = medication;

  /** A dose missed on an earlier day may only be recorded late, so "now" is not assumed. */
  async function resolveTakenTime(): Promise<"now" | "scheduled" | null> {
    if (dose.status !== "missed" || dose.date === today) return "now";
    if (dose.scheduleType !== "interval") return "scheduled";
    const date = formatDate(dose.date, today);
    return dialogs.chooseAction({
      title: t("medications.dose.whenTitle"),
      message: t("medications.dose.whenMessage", { name, date }),
      cancelLabel: t("common.cancel"),
      actions: [
        { id: "scheduled", label: t("medications.dose.onDate", { date }) },
        { id: "now", label: t("common.today") },
      ],
    });
  }

  const take = useAction(async () => {
    const takenTime = await resolveTakenTime();
    if (!takenTime) return;
    const changes = await dispatch(
      takenTime === "now"
        ? recordDoses({ doses: [dose], status: "taken" })
        : correctDose(dose, { status: "taken", takenAt: dose }),
    );
    const siteAction = { label: t("medications.dose.addSite"), onPress: onOpen };
    confirmChanges(changes, {
      text: t("medications.dose.takenMessage", { name }),
      actions: canHaveInjectionSite(medication, dose) ? [siteAction] : [],
    });
  });

  const skip = useAction(async () => {
    const changes = await dispatch(recordDoses({ doses: [dose], status: "skipped" }));
    confirmChanges(changes, { text: t("medications.dose.skippedMessage", { name }) });
  });

  return { takeDose: take.run, skipDose: skip.run, clearRecord };
}
