import { useEffect, useState } from "react";

import {
  clearStagingDirectory,
  inspectPickedFile,
  inspectSnapshot,
  type RestoreSource,
} from "@/lib/data/backup/inspectRestoreSource";
import { restoreBackup } from "@/lib/data/backup/restoreBackup";
import type { AppThunk } from "@/lib/data/store";
import type { Snapshot } from "@/lib/domain/backup/snapshotRetention";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { reconcileReminders } from "../reminders/reconcileReminders";
import { requestReminderPermission } from "../reminders/requestReminderPermission";
import { useAppDispatch, useAppSelector } from "../shell/storeHooks";
import { useAction } from "../shell/useAction";
import { useConfirmation } from "../shell/useConfirmation";
import { useSaveFeedback } from "../shell/useSaveFeedback";
import { useServices } from "../shell/useServices";
import { describeRestoreError } from "./describeBackupError";

type RestoreState =
  | { status: "choosing" }
  | { status: "reading" }
  | { status: "reviewing"; source: RestoreSource }
  | { status: "restoring"; fraction: number }
  | { status: "restored" };

type Restore = {
  state: RestoreState;
  errorMessage: string | undefined;
  /** False on a phone with nothing to lose, where the review is the only question. */
  hasCurrentData: boolean;
  chooseFile: () => void;
  chooseSnapshot: (snapshot: Snapshot) => void;
  applySource: (source: RestoreSource) => void;
};

/** A new phone has not been asked yet, and would show none of the restored reminders. */
function enableRestoredReminders(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    await dispatch(reconcileReminders());
    const reminders = await notifications.listScheduled();
    if (reminders.length > 0) await dispatch(requestReminderPermission());
  };
}

export function useRestore(): Restore {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { backupFiles, crashReporter } = useServices();
  const requestConfirmation = useConfirmation();
  const showSaveFeedback = useSaveFeedback();
  const [state, setState] = useState<RestoreState>({ status: "choosing" });
  const hasCurrentData = useAppSelector(
    ({ storage }) => storage.status !== "ready" || storage.documents.profile !== null,
  );

  const step = useAction((runStep: () => Promise<void>) => runStep(), {
    showsErrorInline: true,
    describeError: (error) => describeRestoreError(error, t),
  });

  useEffect(
    () => () => {
      dispatch(clearStagingDirectory()).catch((error: unknown) => crashReporter.reportError(error));
    },
    [dispatch, crashReporter],
  );

  async function readSource(inspection: AppThunk<Promise<RestoreSource>>): Promise<void> {
    setState({ status: "reading" });
    try {
      setState({ status: "reviewing", source: await dispatch(inspection) });
    } catch (error) {
      setState({ status: "choosing" });
      throw error;
    }
  }

  async function chooseFile(): Promise<void> {
    const pickedFile = await backupFiles.pickFile();
    if (pickedFile) await readSource(inspectPickedFile(pickedFile));
  }

  async function applySource(source: RestoreSource): Promise<void> {
    const confirmation = {
      title: t("backup.restore.confirm.title"),
      message: t("backup.restore.confirm.message"),
      confirmLabel: t("backup.restore.confirm.action"),
    };
    if (hasCurrentData && !(await requestConfirmation(confirmation))) return;

    const reportProgress = (fraction: number): void => setState({ status: "restoring", fraction });
    reportProgress(0);
    try {
      await dispatch(restoreBackup(source, reportProgress));
    } catch (error) {
      setState({ status: "reviewing", source });
      throw error;
    }
    showSaveFeedback({ text: t("backup.restore.done") });
    setState({ status: "restored" });
    dispatch(enableRestoredReminders()).catch((error: unknown) => crashReporter.reportError(error));
  }

  return {
    state,
    errorMessage: step.errorMessage,
    hasCurrentData,
    chooseFile: () => step.run(chooseFile),
    chooseSnapshot: (snapshot) => step.run(() => readSource(inspectSnapshot(snapshot))),
    applySource: (source) => step.run(() => applySource(source)),
  };
}
