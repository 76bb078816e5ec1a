import {
  listObsoleteSnapshots,
  parseSnapshotFileName,
  sortSnapshots,
  toSnapshotFileName,
  type Snapshot,
} from "@/lib/domain/backup/snapshotRetention";
import type { BackupFiles } from "@/lib/ports/BackupFiles";

import { readClock } from "../clock/clockSlice";
import type { AppState, AppThunk } from "../store";
import { RECOVERY_DIRECTORY } from "./directories";
import { countRecords } from "./exportFile";
import { createJsonSource } from "./fileChunks";
import { readExportFile } from "./readExportFile";
import { writeFileAtomically } from "./writeFileAtomically";

export function getSnapshotPath(snapshot: Snapshot): string {
  return `${RECOVERY_DIRECTORY}/${toSnapshotFileName(snapshot)}`;
}

async function listStoredSnapshots(files: BackupFiles): Promise<Snapshot[]> {
  const paths = await files.listPaths(RECOVERY_DIRECTORY);
  return paths.flatMap(
    (path) => parseSnapshotFileName(path.slice(RECOVERY_DIRECTORY.length + 1)) ?? [],
  );
}

function selectIsDeletingFiles(state: AppState): boolean {
  return state.storage.documents.pendingDeletion?.isLocalPending === true;
}

/** The snapshots that can be restored, most records first. */
export function listSnapshots(): AppThunk<Promise<Snapshot[]>> {
  return async (_dispatch, getState, { backupFiles }) =>
    selectIsDeletingFiles(getState()) ? [] : sortSnapshots(await listStoredSnapshots(backupFiles));
}

/** Stores today's snapshot unless it exists. It changes nothing in Redux or in the database. */
export function refreshSnapshot(): AppThunk<Promise<void>> {
  return (_dispatch, getState, context) =>
    context.transferQueue.enqueue(async () => {
      const { backupFiles, clock } = context;
      const { status, documents } = getState().storage;
      if (status !== "ready" || !documents.profile || selectIsDeletingFiles(getState())) return;

      const date = readClock(clock).today;
      const historyId = documents.backupStatus.historyId ?? documents.profile.id;
      const earlier = await listStoredSnapshots(backupFiles);
      if (earlier.some((stored) => stored.date === date && stored.historyId === historyId)) return;

      const exportFile = await readExportFile(context);
      if (!exportFile) return;
      const recordCount = countRecords(exportFile.data);
      const isComplete = exportFile.unreadableKeys.length === 0;
      const newest = { date, historyId, recordCount, isComplete };
      await writeFileAtomically(backupFiles, getSnapshotPath(newest), createJsonSource(exportFile));
      for (const snapshot of listObsoleteSnapshots(newest, earlier)) {
        await backupFiles.removePath(getSnapshotPath(snapshot));
      }
    });
}
