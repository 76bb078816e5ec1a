import { useState } from "react";

import { recordBackup, type CreatedExport, type ExportKind } from "@/lib/data/backup/createExport";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { useAppDispatch } from "../shell/storeHooks";
import { useAction, type Action } from "../shell/useAction";
import { useSaveFeedback } from "../shell/useSaveFeedback";
import { useServices } from "../shell/useServices";

type DeliveryMethod = "saveFile" | "shareFile";

/** Hands the file to a directory or another app, and calls `onSaved` when a save is certain. */
export function useExportDelivery(
  kind: ExportKind,
  onSaved: () => void,
): Action<[CreatedExport, DeliveryMethod]> {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { dialogs, fileSharing } = useServices();
  const showSaveFeedback = useSaveFeedback();
  const [refusal, setRefusal] = useState<string>();

  /** A dismissed share sheet resolves like a completed share, and must not count as a backup. */
  async function confirmBackupSent(): Promise<boolean> {
    const actionId = await dialogs.chooseAction({
      title: t("backup.export.shareQuestion.title"),
      message: t("backup.export.shareQuestion.message"),
      cancelLabel: t("backup.export.shareQuestion.cancel"),
      actions: [{ id: "sent", label: t("backup.export.shareQuestion.confirm") }],
    });
    return actionId === "sent";
  }

  const action = useAction(
    async ({ path, mimeType, exportFile }: CreatedExport, method: DeliveryMethod) => {
      setRefusal(undefined);
      const result = await fileSharing[method]({ path, mimeType });
      if (result === "cancelled") return;
      if (result === "alreadyExists" || result === "fileMissing") {
        setRefusal(t(`backup.export.${result}`));
        return;
      }
      const isSaved = result === "saved" || (kind === "backup" && (await confirmBackupSent()));
      if (!isSaved) return;
      if (kind === "backup") await dispatch(recordBackup(exportFile.exportedAt));
      showSaveFeedback({ text: t(`backup.export.${kind}.saved`) });
      onSaved();
    },
    { showsErrorInline: true, describeError: () => t("backup.export.deliveryFailed") },
  );
  return { ...action, errorMessage: action.errorMessage ?? refusal };
}
