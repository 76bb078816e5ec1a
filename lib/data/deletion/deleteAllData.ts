import type { PendingDeletion } from "@/lib/contracts/dataManagement";
import type { LinkResult } from "@/lib/ports/ClinicBackend";
import { toInstant } from "@/lib/time/zonedTime";

import {
  listStoredAttachments,
  removeUnreferencedFiles,
  selectAreReferencesKnown,
} from "../backup/attachmentCleanup";
import { EXPORT_DIRECTORY, RECOVERY_DIRECTORY, STAGING_DIRECTORY } from "../backup/directories";
import { listAppKeys, replaceStorage } from "../backup/replaceStorage";
import { reloadStorage } from "../storage/loadStorage";
import {
  DEFAULT_DOCUMENTS,
  getDocumentKey,
  SCHEMA_VERSION_KEY,
  type Documents,
} from "../storage/registry";
import type { AppThunk } from "../store";
import { isDeletionRunning, updatePendingDeletion } from "./pendingDeletion";

const RETAINED_KEYS = [SCHEMA_VERSION_KEY, getDocumentKey("pendingDeletion")];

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
function completeLocalDeletion(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { crashReporter }) => {
    if (!selectAreReferencesKnown(getState())) return false;
    try {
      await dispatch(removeLocalRemnants());
      await dispatch(
        updatePendingDeletion(({ isLocalPending: _isPending, ...deletion }) => deletion),
      );
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    }
  };
}

/**
 * A missing credential means either that the user is deleted or that Firebase Auth discarded it.
 * So the link is removed, and that is stored, before the request that deletes the user.
 */
function completeRemoteDeletion({ link }: PendingDeletion): AppThunk<Promise<LinkResult>> {
  return async (dispatch, _getState, { clinicBackend }) => {
    if (!link) return clinicBackend.deleteAllRemote();
    const linkResult = await clinicBackend.unlinkClinic(link.uid);
    if (linkResult.status === "succeeded") {
      await dispatch(updatePendingDeletion(({ link: _link, ...deletion }) => deletion));
    } else if (linkResult.status !== "linkLost") return linkResult;
    const userResult = await clinicBackend.deleteAllRemote();
    return userResult.status === "succeeded" ? linkResult : userResult;
  };
}

/** Does what remains of a pending deletion. It stays pending until both parts have succeeded. */
export function resumeDeletion(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { transferQueue }) => {
    if (!isDeletionRunning(getState().storage.documents.pendingDeletion)) return;
    await transferQueue.enqueue(async () => {
      const { pendingDeletion } = getState().storage.documents;
      if (!isDeletionRunning(pendingDeletion)) return;
      const isLocalComplete =
        !pendingDeletion.isLocalPending || (await dispatch(completeLocalDeletion()));
      const { status } = await dispatch(completeRemoteDeletion(pendingDeletion));
      if (!isLocalComplete) return;
      if (status === "succeeded") await dispatch(updatePendingDeletion(() => null));
      if (status === "linkLost") {
        await dispatch(
          updatePendingDeletion((deletion) => ({ ...deletion, isLinkOrphaned: true })),
        );
      }
    });
  };
}

function buildPendingDeletion(
  { clinicLink, pendingDeletion }: Documents,
  now: number,
): PendingDeletion {
  const link = clinicLink ? { uid: clinicLink.uid, code: clinicLink.code } : pendingDeletion?.link;
  return { requestedAt: toInstant(now), isLocalPending: true, link };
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
        const pendingDeletion = buildPendingDeletion(getState().storage.documents, clock.getNow());
        await replaceStorage(keyValueStore, { ...DEFAULT_DOCUMENTS, pendingDeletion }, []);
        await dispatch(reloadStorage());
      }),
    );
    await dispatch(resumeDeletion()).catch((error: unknown) => crashReporter.reportError(error));
    return getState().storage.documents.pendingDeletion === null;
  };
}
