import type { CheckIn } from "@/lib/contracts/checkIn";
import { CheckInDateError, saveCheckIn } from "@/lib/data/checkIns/checkInThunks";
import { useAppDispatch, useToday } from "@/lib/features/shell/storeHooks";
import { describeSaveError, useAction, type Action } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";

import type { CheckInEditor } from "./useCheckInEditor";

export function useSaveCheckIn(
  { form, day, condition, openedDate }: CheckInEditor,
  source: CheckIn["source"],
  onSaved: () => void,
): Action<[]> {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const today = useToday();
  const confirmSave = useSaveFeedback();
  return useAction(
    form.handleSubmit(async (draft) => {
      const { scoreType, score } = await dispatch(
        saveCheckIn({ date: day.date, draft, condition, source, openedDate }),
      );
      form.reset(draft, { keepDirtyValues: false });
      const messageKey = day.date === today ? "checkIn.saved" : "checkIn.savedForDay";
      const dayText = formatWeekdayDate(day.date, today);
      confirmSave({ text: t(messageKey, { day: dayText, scoreType, score }) });
      onSaved();
    }),
    {
      showsErrorInline: source === "phone",
      describeError: (error) =>
        error instanceof CheckInDateError ? t("checkIn.dateRejected") : describeSaveError(error, t),
    },
  );
}
