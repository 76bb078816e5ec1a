import type { CheckIn } from "@/lib/contracts/checkIn";
import { CheckInDateError, saveCheckIn } from "@/lib/data/checkIns/checkInThunks";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { describeSaveError, useAction, type Action } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";

import type { CheckInEditor } from "./useCheckInEditor";

export function useSaveCheckIn(
  { form, day, condition, openedDate }: CheckInEditor,
  source: CheckIn["source"],
  onSaved: () => void,
): Action<[]> {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  return useAction(
    form.handleSubmit(async (draft) => {
      const { scoreType, score } = await dispatch(
        saveCheckIn({ date: day.date, draft, condition, source, openedDate }),
      );
      form.reset(draft, { keepDirtyValues: false });
      confirmSave({ text: t("checkIn.saved", { scoreType, score }) });
      onSaved();
    }),
    {
      showsErrorInline: source === "phone",
      describeError: (error) =>
        error instanceof CheckInDateError ? t("checkIn.dateRejected") : describeSaveError(error, t),
    },
  );
}
