import type { Medication } from "@/lib/contracts/medication";
import type { DoseChange } from "@/lib/data/doses/changeDoses";
import { clearDose, correctDose, recordDoses, undoDoseChanges } from "@/lib/data/doses/doseThunks";
import { MAX_EARLY_DAY_COUNT, type Dose } from "@/lib/domain/doses/Dose";
import { canHaveInjectionSite } from "@/lib/domain/medications/injectionSites";
import { useAppDispatch, useToday } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useServices } from "@/lib/features/shell/useServices";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { addDays, type LocalDate } from "@/lib/time/localDate";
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

  /** A dose that was missed on an earlier day may only be recorded late, so today is not assumed. */
  async function resolveTakenDate(): Promise<LocalDate | null> {
    if (dose.status !== "missed" || dose.date === today) return today;
    if (dose.scheduleType !== "interval") return dose.date;
    const answer = await dialogs.chooseAction({
      title: t("medications.dose.whenTitle"),
      message: t("medications.dose.whenMessage", {
        name,
        date: formatWeekdayDate(dose.date, today),
      }),
      cancelLabel: t("common.cancel"),
      actions: [
        { id: "earlier", label: t("medications.dose.earlierDay") },
        { id: "today", label: t("common.today") },
      ],
    });
    if (answer !== "earlier") return answer && today;
    const minDate = addDays(dose.date, -MAX_EARLY_DAY_COUNT);
    return dialogs.pickDate({ value: dose.date, minDate, maxDate: today });
  }

  const take = useAction(async () => {
    const date = await resolveTakenDate();
    if (!date) return;
    const changes = await dispatch(
      date === today
        ? recordDoses({ doses: [dose], status: "taken" })
        : correctDose(dose, { status: "taken", takenAt: { date, time: dose.time } }),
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
