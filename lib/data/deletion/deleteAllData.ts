import type { PendingDeletion } from "@/lib/contracts/dataManagement";
import { toInstant } from "@/lib/time/zonedTime";

import {
  listStoredAttachments,
  removeUnreferencedFiles,
  selectAreReferencesKnown,
} from "../backup/attachmentCleanup";
import { EXPORT_DIRECTORY, RECOVERY_DIRECTORY, STAGING_DIRECTORY } from "../backup/directories";
import { listAppKeys, replaceStorage } from "../backup/replaceStorage";
import { reloadStorage } from "../storage/loadStorage";
import { DEFAULT_DOCUMENTS, getDocumentKey, SCHEMA_VERSION_KEY } from "../storage/registry";
import { runTransaction } from "../storage/runTransaction";
import type { AppThunk } from "../store";

const RETAINED_KEYS = [SCHEMA_VERSION_KEY, getDocumentKey("pendingDeletion")];

function storePendingDeletion(value: PendingDeletion | null): AppThunk<Promise<void>> {
  return runTransaction(
    (transaction) => transaction.updateDocument("pendingDeletion", () => value),
    { allowsMissingProfile: true },
  );
}

/** After a failed attempt the user may have started again, so it spares whatever is in use. */
function removeLocalRemnants(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { backupFiles, keyValueStore, notifications, storageQueue } = context;
    const hasProfile = (): boolean => getState().storage.documents.profile !== null;
    if (!hasProfile()) await notifications.clearAll();
    for (const directory of [RECOVERY_DIRECTORY, EXPORT_DIRECTORY, STAGING_DIRECTORY]) {
      await backupFiles.removePath(directory);
    }
    await dispatch(removeUnreferencedFiles(await listStoredAttachments(backupFiles)));
    await backupFiles.clearCache();
    await storageQueue.enqueue(async () => {
      if (hasProfile()) return;
      const keys = await listAppKeys(keyValueStore);
      await keyValueStore.multiRemove(keys.filter((key) => !RETAINED_KEYS.includes(key)));
    });
  };
}

/** Resolves to false when it has to be repeated. */
function completeLocalDeletion({ requestedAt }: PendingDeletion): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { crashReporter }) => {
    if (!selectAreReferencesKnown(getState())) return false;
    try {
      await dispatch(removeLocalRemnants());
      await dispatch(storePendingDeletion({ requestedAt }));
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    }
  };
}

/** Does what remains of a pending deletion. It stays pending until both parts have succeeded. */
export function resumeDeletion(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clinicBackend, transferQueue }) => {
    if (!getState().storage.documents.pendingDeletion) return;
    await transferQueue.enqueue(async () => {
      const { pendingDeletion } = getState().storage.documents;
      if (!pendingDeletion) return;
      const isLocalComplete =
        !pendingDeletion.isLocalPending || (await dispatch(completeLocalDeletion(pendingDeletion)));
      const { status } = await clinicBackend.deleteAllRemote();
      if (isLocalComplete && status === "succeeded") await dispatch(storePendingDeletion(null));
    });
  };
}

/**
 * One atomic write empties every stored value and stores `pendingDeletion`, so no later start can
 * show an old record. A rejection means that nothing was deleted. Files, reminders and remote data
 * follow, and `pendingDeletion` stays until they are gone. It also works on unreadable storage.
 * Resolves to whether everything is gone.
 */
export function deleteAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    const { clock, crashReporter, keyValueStore, storageQueue, transferQueue } = context;
    await transferQueue.enqueue(() =>
      storageQueue.enqueue(async () => {
        const pendingDeletion = { requestedAt: toInstant(clock.getNow()), isLocalPending: true };
        await replaceStorage(keyValueStore, { ...DEFAULT_DOCUMENTS, pendingDeletion }, []);
        await dispatch(reloadStorage());
      }),
    );
    await dispatch(resumeDeletion()).catch((error: unknown) => crashReporter.reportError(error));
    return getState().storage.documents.pendingDeletion === null;
  };
}
