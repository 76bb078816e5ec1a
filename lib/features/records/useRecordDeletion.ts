import type { AppThunk } from "@/lib/data/store";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { useAppDispatch } from "../shell/storeHooks";
import { useAction, type Action } from "../shell/useAction";
import { useConfirmation } from "../shell/useConfirmation";
import { useSaveFeedback } from "../shell/useSaveFeedback";

/** `onConfirmed` closes the record's screen before the record is gone, so it never shows empty. */
export function useRecordDeletion(
  textGroup: "labs" | "appointments",
  deleteRecord: AppThunk<Promise<void>>,
  onConfirmed: () => void,
): Action<[]> {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const confirmSave = useSaveFeedback();
  return useAction(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: t(`records.${textGroup}.deleteTitle`),
        message: t(`records.${textGroup}.deleteMessage`),
        confirmLabel: t("common.delete"),
      });
      if (!isConfirmed) return;
      onConfirmed();
      await dispatch(deleteRecord);
      confirmSave({ text: t(`records.${textGroup}.deleted`) });
    },
    { describeError: () => t("records.deleteFailed") },
  );
}
