import { settleRestoreJournal } from "@/lib/data/backup/attachmentCleanup";
import { removeExpiredExports } from "@/lib/data/backup/createExport";
import { clearStagingDirectory } from "@/lib/data/backup/inspectRestoreSource";
import { refreshSnapshot } from "@/lib/data/backup/recoverySnapshots";
import { resumeDeletion } from "@/lib/data/deletion/deleteAllData";
import type { AppThunk } from "@/lib/data/store";
import type { FeatureTasks } from "@/lib/features/shell/FeatureTasks";

function maintainFiles(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { transferQueue }) => {
    await Promise.all([
      dispatch(removeExpiredExports()),
      transferQueue.enqueue(() => dispatch(settleRestoreJournal())),
      dispatch(refreshSnapshot()),
    ]);
  };
}

export const privacyTasks: FeatureTasks = {
  registerHandlers({ store, services, hydration }) {
    const runTask = (task: AppThunk<Promise<void>>): void =>
      void hydration
        .then(() => store.dispatch(task))
        .catch((error: unknown) => services.crashReporter.reportError(error));

    // Only at the start, because later the directory can hold a file that the user is inspecting.
    runTask(clearStagingDirectory());
    services.connectivity.addChangeListener((isOnline) => {
      if (isOnline) runTask(resumeDeletion());
    });
  },

  runOnForeground:
    () =>
    (dispatch, _getState, { backupFiles, crashReporter }) => {
      backupFiles.scheduleIdleTask(() =>
        dispatch(maintainFiles()).catch((error: unknown) => crashReporter.reportError(error)),
      );
      return dispatch(resumeDeletion());
    },

  runPeriodically: () => (dispatch) =>
    Promise.all([dispatch(resumeDeletion()), dispatch(maintainFiles())]),
};
