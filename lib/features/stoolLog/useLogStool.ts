import type { StoolEntry } from "@/lib/contracts/checkIn";
import { deleteStoolEntry, logStool } from "@/lib/data/checkIns/stoolEntryThunks";
import { refreshClock } from "@/lib/data/clock/refreshClock";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction, type Action } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";

/** Logs a stool with one tap, then offers Undo and the optional details. */
export function useLogStool(onOpenDetails: (entry: StoolEntry) => void): Action<[]> {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const undo = useAction((entry: StoolEntry) => dispatch(deleteStoolEntry(entry)));
  return useAction(async () => {
    const entry = await dispatch(logStool());
    // In the first minute of a day, the screen may still show the day before.
    await dispatch(refreshClock());
    confirmSave({
      text: t("checkIn.stoolLog.logged"),
      actions: [
        { label: t("common.undo"), onPress: () => undo.run(entry) },
        { label: t("checkIn.stoolLog.details"), onPress: () => onOpenDetails(entry) },
      ],
    });
  });
}
