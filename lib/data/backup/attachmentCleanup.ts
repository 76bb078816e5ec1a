import { restoreJournalSchema, type RestoreJournal } from "@/lib/contracts/dataManagement";
import {
  ATTACHMENT_DIRECTORIES,
  ATTACHMENT_OWNER_NAMES,
  listAttachmentPaths,
} from "@/lib/domain/backup/attachmentPaths";
import type { BackupFiles } from "@/lib/ports/BackupFiles";

import { getDocumentKey } from "../storage/registry";
import type { AppState, AppThunk } from "../store";
import { RECOVERY_DIRECTORY } from "./directories";
import { createJsonSource } from "./fileChunks";
import { writeFileAtomically } from "./writeFileAtomically";

const JOURNAL_PATH = `${RECOVERY_DIRECTORY}/restore-journal.json`;

export async function listStoredAttachments(files: BackupFiles): Promise<string[]> {
  const directories = ATTACHMENT_DIRECTORIES.map((directory) => files.listPaths(directory));
  return (await Promise.all(directories)).flat();
}

/** False while a default value stands in for a document that decides which files are in use. */
export function selectAreReferencesKnown({ storage }: AppState): boolean {
  const keys = [...ATTACHMENT_OWNER_NAMES, "backupStatus" as const].map(getDocumentKey);
  return storage.status === "ready" && !keys.some((key) => storage.unreadableKeys.includes(key));
}

/** The caller has checked `selectAreReferencesKnown`. */
export function removeUnreferencedFiles(paths: readonly string[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { backupFiles }) => {
    const referencedPaths = new Set(listAttachmentPaths(getState().storage.documents));
    for (const path of paths) {
      if (!referencedPaths.has(path)) await backupFiles.removePath(path);
    }
  };
}

export function writeRestoreJournal(files: BackupFiles, journal: RestoreJournal): Promise<void> {
  return writeFileAtomically(files, JOURNAL_PATH, createJsonSource(journal));
}

/**
 * Removes the files that a committed restore replaced, or those that an uncommitted one added.
 * Only paths in the journal qualify, so the file of a save in flight is safe. The caller holds
 * the transfer queue.
 */
export function settleRestoreJournal(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backupFiles }) => {
    if ((await backupFiles.getByteCount(JOURNAL_PATH)) === null) return;
    const journal = restoreJournalSchema.parse(
      JSON.parse(await backupFiles.readText(JOURNAL_PATH)),
    );
    if (!selectAreReferencesKnown(getState())) return;
    const isCommitted = getState().storage.documents.backupStatus.restoreId === journal.restoreId;
    await dispatch(
      removeUnreferencedFiles(isCommitted ? journal.previousPaths : journal.addedPaths),
    );
    await backupFiles.removePath(JOURNAL_PATH);
  };
}
