import { listAttachmentPaths } from "@/lib/domain/backup/attachmentPaths";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { compareChronologically, getMonthKey } from "@/lib/time/localDate";

import { reloadStorage } from "../storage/loadStorage";
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  getPartitionKey,
  type CollectionName,
  type CollectionRecords,
} from "../storage/registry";
import { serializeEntry } from "../storage/storedValues";
import type { AppThunk } from "../store";
import { settleRestoreJournal } from "./attachmentCleanup";
import { buildRestoredDocuments } from "./buildRestoredDocuments";
import { extractAttachments } from "./extractAttachments";
import type { RestoreSource } from "./inspectRestoreSource";
import type { ProgressListener } from "./readExportFile";
import { replaceStorage, type StorageEntry } from "./replaceStorage";

function serializePartitions<Name extends CollectionName>(
  name: Name,
  records: readonly CollectionRecords[Name][],
): StorageEntry[] {
  const { getRecordKey } = COLLECTIONS[name];
  const sortedRecords = records
    .map((record) => ({ record, key: getRecordKey(record) }))
    .sort((first, second) => compareChronologically(first.key, second.key))
    .map(({ record }) => record);
  return [...groupBy(sortedRecords, ({ date }) => getMonthKey(date))].map(([month, partition]) =>
    serializeEntry(getPartitionKey(name, month), partition),
  );
}

function applySource(
  source: RestoreSource,
  reportProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { backupFiles, clock, idGenerator, keyValueStore, storageQueue } = context;
    const { exportFile, archive } = source;
    const restoreId = idGenerator.createId();
    // Not a directory listing: after a lost database, a recovery snapshot still needs those files.
    const previousPaths = listAttachmentPaths(getState().storage.documents);
    const renamedPaths = await extractAttachments(
      backupFiles,
      archive,
      { restoreId, previousPaths },
      reportProgress,
    );
    reportProgress(1);
    const partitionEntries = COLLECTION_NAMES.flatMap((name) =>
      serializePartitions(name, exportFile.data[name]),
    );

    await storageQueue.enqueue(async () => {
      const documents = buildRestoredDocuments(source, getState().storage.documents, {
        restoreId,
        newDeviceId: idGenerator.createId(),
        now: clock.getNow(),
        renamedPaths,
      });
      await replaceStorage(keyValueStore, documents, partitionEntries);
      await dispatch(reloadStorage());
    });
  };
}

/**
 * Replaces the stored data with `source`, also when storage is unreadable. The attachments are
 * added first, and one atomic write then commits the restore. A rejection means that the old data
 * is unchanged.
 */
export function restoreBackup(
  source: RestoreSource,
  reportProgress: ProgressListener = () => undefined,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { crashReporter, transferQueue }) =>
    transferQueue.enqueue(async () => {
      try {
        await dispatch(applySource(source, reportProgress));
      } finally {
        // The next start repeats a cleanup that fails, and the outcome above stands either way.
        await dispatch(settleRestoreJournal()).catch((error: unknown) =>
          crashReporter.reportError(error),
        );
      }
    });
}
