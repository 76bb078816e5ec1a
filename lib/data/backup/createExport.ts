import {
  EXPORT_ENTRY_NAME,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_JSON_BYTE_COUNT,
} from "@/lib/contracts/exportFile";
import { listAttachmentPaths } from "@/lib/domain/backup/attachmentPaths";
import { buildDerivedValues } from "@/lib/domain/backup/buildDerivedValues";
import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";
import type { BackupFiles } from "@/lib/ports/BackupFiles";
import { addDays } from "@/lib/time/localDate";
import { toLocalDateTime, type Instant } from "@/lib/time/zonedTime";

import { readClock } from "../clock/clockSlice";
import { getDocumentKey } from "../storage/registry";
import { updateDocument } from "../storage/runTransaction";
import { UnreadableDataError } from "../storage/storageErrors";
import type { AppThunk } from "../store";
import { assertWithinLimit } from "./backupErrors";
import { EXPORT_DIRECTORY } from "./directories";
import { countRecords, type ExportFile } from "./exportFile";
import { createFileSource, createJsonSource, type ChunkSource, type FileRange } from "./fileChunks";
import { readExportFile, type ProgressListener } from "./readExportFile";
import { writeFileAtomically } from "./writeFileAtomically";
import { createZipSource } from "./zip/createZipSource";

/** `backup` is a zip of the JSON export and every attachment. */
export type ExportKind = "backup" | "json";

export type CreatedExport = {
  path: string;
  mimeType: string;
  byteCount: number;
  exportFile: ExportFile;
  attachmentCount: number;
  /** Attachments of a backup that are no longer on this phone. */
  missingAttachmentCount: number;
};

const FILE_TYPES = {
  backup: { stem: "Ebbline-backup", extension: "zip", mimeType: "application/zip" },
  json: { stem: "Ebbline-export", extension: "json", mimeType: "application/json" },
} as const;

/** The progress at the end of each step. Only a backup has a step after the JSON. */
const READ_END_FRACTION = 0.3;
const JSON_END_FRACTIONS = { backup: 0.6, json: 1 };
/** Only for the progress of the JSON step, whose size is unknown until it ends. */
const ESTIMATED_RECORD_BYTE_COUNT = 220;

function scaleProgress(listener: ProgressListener, start: number, end: number): ProgressListener {
  return (fraction) => listener(start + Math.min(fraction, 1) * (end - start));
}

function trackProgress(
  readChunks: ChunkSource,
  expectedByteCount: number,
  reportProgress: ProgressListener,
): ChunkSource {
  let byteCount = 0;
  return (consumeChunk) =>
    readChunks((chunk) => {
      byteCount += chunk.length;
      reportProgress(byteCount / expectedByteCount);
      return consumeChunk(chunk);
    });
}

async function measureFiles(files: BackupFiles, paths: readonly string[]): Promise<FileRange[]> {
  const ranges: FileRange[] = [];
  for (const path of paths) {
    const byteCount = await files.getByteCount(path);
    if (byteCount !== null) ranges.push({ path, byteCount });
  }
  return ranges;
}

function createArchiveSource(
  files: BackupFiles,
  jsonSource: ChunkSource,
  attachments: readonly FileRange[],
  reportProgress: ProgressListener,
): ChunkSource {
  // A backup that a restore would refuse is worse than an error now.
  const attachmentByteCount = calculateSum(attachments.map(({ byteCount }) => byteCount));
  const maxByteCount = MAX_ARCHIVE_BYTE_COUNT - MAX_JSON_BYTE_COUNT;
  assertWithinLimit("archiveTooLarge", attachmentByteCount, maxByteCount);
  assertWithinLimit("tooManyEntries", attachments.length + 1, MAX_ARCHIVE_ENTRY_COUNT);

  return createZipSource([
    { name: EXPORT_ENTRY_NAME, readChunks: jsonSource },
    ...attachments.map((attachment, index) => {
      const readChunks: ChunkSource = (consumeChunk) => {
        reportProgress((index + 1) / (attachments.length + 1));
        return createFileSource(files, attachment)(consumeChunk);
      };
      return { name: attachment.path, readChunks };
    }),
  ]);
}

/** Writes the file into the export directory, in place of the previous one. */
export function createExport(
  kind: ExportKind,
  reportProgress: ProgressListener = () => undefined,
): AppThunk<Promise<CreatedExport>> {
  return (_dispatch, getState, context) =>
    context.transferQueue.enqueue(async () => {
      const { backupFiles, clock } = context;
      const exportFile = await readExportFile(
        context,
        scaleProgress(reportProgress, 0, READ_END_FRACTION),
      );
      if (!exportFile) throw new UnreadableDataError(getDocumentKey("profile"), null);

      const { now, timeZone } = readClock(clock);
      const { premiumGrant } = getState().storage.documents;
      // With records missing, a dose that was taken would be derived as missed.
      const derived =
        exportFile.unreadableKeys.length > 0
          ? null
          : buildDerivedValues({ ...exportFile.data, premiumGrant, now, timeZone });
      const jsonSource = trackProgress(
        createJsonSource({ ...exportFile, derived }),
        (countRecords(exportFile.data) + 1) * ESTIMATED_RECORD_BYTE_COUNT,
        scaleProgress(reportProgress, READ_END_FRACTION, JSON_END_FRACTIONS[kind]),
      );

      const attachmentPaths = kind === "backup" ? listAttachmentPaths(exportFile.data) : [];
      const attachments = await measureFiles(backupFiles, attachmentPaths);
      const source =
        kind === "json"
          ? jsonSource
          : createArchiveSource(
              backupFiles,
              jsonSource,
              attachments,
              scaleProgress(reportProgress, JSON_END_FRACTIONS.backup, 1),
            );

      const { stem, extension, mimeType } = FILE_TYPES[kind];
      const { date, time } = toLocalDateTime(now, timeZone);
      const path = `${EXPORT_DIRECTORY}/${stem}-${date}-${time.replace(":", "")}.${extension}`;
      for (const earlierPath of await backupFiles.listPaths(EXPORT_DIRECTORY)) {
        if (earlierPath.includes(stem)) await backupFiles.removePath(earlierPath);
      }
      await writeFileAtomically(backupFiles, path, source);
      return {
        path,
        mimeType,
        byteCount: (await backupFiles.getByteCount(path)) ?? 0,
        exportFile,
        attachmentCount: attachments.length,
        missingAttachmentCount: attachmentPaths.length - attachments.length,
      };
    });
}

/** Call it once the backup has left the app, because until then it protects nothing. */
export function recordBackup(lastBackupAt: Instant): AppThunk<Promise<void>> {
  return updateDocument("backupStatus", (status) => ({ ...status, lastBackupAt }));
}

/** Keeps the files of today and yesterday, which an app that they were shared with may still read. */
export function removeExpiredExports(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { backupFiles, clock, transferQueue }) =>
    transferQueue.enqueue(async () => {
      const { today } = readClock(clock);
      const recentDates = [today, addDays(today, -1)];
      for (const path of await backupFiles.listPaths(EXPORT_DIRECTORY)) {
        if (!recentDates.some((date) => path.includes(date))) await backupFiles.removePath(path);
      }
    });
}
