import { useEffect, useState } from "react";

import {
  createExport,
  recordBackup,
  type CreatedExport,
  type ExportKind,
} from "@/lib/data/backup/createExport";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { useAppDispatch } from "../shell/storeHooks";
import { useAction, type Action } from "../shell/useAction";
import { useSaveFeedback } from "../shell/useSaveFeedback";
import { useServices } from "../shell/useServices";

type ExportState =
  | { status: "preparing"; fraction: number }
  | { status: "ready"; createdExport: CreatedExport }
  | { status: "failed"; error: unknown };

const MIN_PROGRESS_STEP = 0.01;
const INITIAL_STATE: ExportState = { status: "preparing", fraction: 0 };

/** Creates the file when the screen opens, and stops when it closes. */
export function useExport(kind: ExportKind): { state: ExportState; retryExport: () => void } {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    let shownFraction = 0;
    function reportProgress(fraction: number): void {
      if (isCancelled) throw new Error(`Export cancelled: fraction=${fraction}`);
      // Thousands of reports would each render the screen.
      if (fraction - shownFraction < MIN_PROGRESS_STEP) return;
      shownFraction = fraction;
      setState({ status: "preparing", fraction });
    }
    dispatch(createExport(kind, reportProgress)).then(
      (createdExport) => setState({ status: "ready", createdExport }),
      (error: unknown) => {
        if (isCancelled) return;
        crashReporter.reportError(error);
        setState({ status: "failed", error });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [dispatch, crashReporter, kind, attemptCount]);

  function retryExport(): void {
    setState(INITIAL_STATE);
    setAttemptCount(attemptCount + 1);
  }

  return { state, retryExport };
}

type DeliveryMethod = "saveFile" | "shareFile";

/** Hands the file to a directory or another app, and calls `onSaved` when a save is certain. */
export function useExportDelivery(
  kind: ExportKind,
  onSaved: () => void,
): Action<[CreatedExport, DeliveryMethod]> {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { fileSharing } = useServices();
  const showSaveFeedback = useSaveFeedback();
  const [refusal, setRefusal] = useState<string>();

  const action = useAction(
    async ({ path, mimeType, exportFile }: CreatedExport, method: DeliveryMethod) => {
      setRefusal(undefined);
      const result = await fileSharing[method]({ path, mimeType });
      if (result === "cancelled") return;
      if (result === "alreadyExists" || result === "fileMissing") {
        setRefusal(t(`backup.export.${result}`));
        return;
      }
      if (kind === "backup") await dispatch(recordBackup(exportFile.exportedAt));
      if (result === "saved") {
        showSaveFeedback({ text: t(`backup.export.${kind}.saved`) });
        onSaved();
      }
    },
    { showsErrorInline: true, describeError: () => t("backup.export.deliveryFailed") },
  );
  return { ...action, errorMessage: action.errorMessage ?? refusal };
}
