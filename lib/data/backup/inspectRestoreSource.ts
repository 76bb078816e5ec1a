import {
  EXPORT_ENTRY_NAME,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_JSON_BYTE_COUNT,
} from "@/lib/contracts/exportFile";
import { listAttachmentPaths } from "@/lib/domain/backup/attachmentPaths";
import type { Snapshot } from "@/lib/domain/backup/snapshotRetention";
import type { BackupFiles, PickedFile } from "@/lib/ports/BackupFiles";
import type { LocalDate } from "@/lib/time/localDate";

import type { AppThunk, ThunkContext } from "../store";
import { listStoredAttachments } from "./attachmentCleanup";
import { assertWithinLimit, BackupError } from "./backupErrors";
import { STAGING_DIRECTORY } from "./directories";
import type { ExportFile } from "./exportFile";
import { findNewerEntryDate } from "./findNewerEntryDate";
import { parseExportFile } from "./parseExportFile";
import { getSnapshotPath } from "./recoverySnapshots";
import { writeFileAtomically } from "./writeFileAtomically";
import { createEntrySource } from "./zip/createEntrySource";
import { hasZipSignature, readZipDirectory, type ZipEntry } from "./zip/readZipDirectory";

const PICKED_PATH = `${STAGING_DIRECTORY}/picked`;
const EXTRACTED_JSON_PATH = `${STAGING_DIRECTORY}/extracted.json`;

const HEAD_BYTE_COUNT = 64;
/** A brace after any byte order mark. It refuses a video, say, without decoding it as text. */
const JSON_OBJECT_START = /^[\xEF\xBB\xBF\xFE\xFF\0\s]*(\{|$)/;

/** `entries` is keyed by attachment path, and holds only the files that a record refers to. */
export type RestoreArchive = { path: string; entries: Map<string, ZipEntry> };

type SourceContent = { exportFile: ExportFile; archive: RestoreArchive | null };

/** A validated file, which `restoreBackup` can apply. */
export type RestoreSource = SourceContent & {
  snapshot: Snapshot | null;
  /** Attachments that are neither in the file nor on this phone. */
  missingAttachmentCount: number;
  /** The last day with an entry on this phone that is later than the file's. */
  newerEntryDate: LocalDate | null;
};

async function readJson(files: BackupFiles, path: string): Promise<ExportFile> {
  const head = String.fromCharCode(...(await files.readBytes(path, 0, HEAD_BYTE_COUNT)));
  if (!JSON_OBJECT_START.test(head)) throw new BackupError("foreign", "expectedSyntax=JSON");
  assertWithinLimit("jsonTooLarge", (await files.getByteCount(path)) ?? 0, MAX_JSON_BYTE_COUNT);
  return parseExportFile(await files.readText(path));
}

async function readArchive(files: BackupFiles, path: string): Promise<SourceContent> {
  const byteCount = (await files.getByteCount(path)) ?? 0;
  assertWithinLimit("archiveTooLarge", byteCount, MAX_ARCHIVE_BYTE_COUNT);
  const allEntries = await readZipDirectory(files, path, byteCount);
  const jsonEntry = allEntries.find(({ name }) => `/${name}`.endsWith(`/${EXPORT_ENTRY_NAME}`));
  if (!jsonEntry) throw new BackupError("foreign", `expectedEntry=${EXPORT_ENTRY_NAME}`);
  assertWithinLimit("jsonTooLarge", jsonEntry.byteCount, MAX_JSON_BYTE_COUNT);
  await writeFileAtomically(files, EXTRACTED_JSON_PATH, createEntrySource(files, path, jsonEntry));
  const exportFile = await readJson(files, EXTRACTED_JSON_PATH);

  // Unpacking a backup and packing its directory again puts that directory before each name.
  const prefix = jsonEntry.name.slice(0, -EXPORT_ENTRY_NAME.length);
  const entriesByName = new Map(allEntries.map((entry) => [entry.name, entry]));
  const entries = new Map<string, ZipEntry>();
  for (const attachmentPath of listAttachmentPaths(exportFile.data)) {
    const entry = entriesByName.get(`${prefix}${attachmentPath}`);
    if (entry) entries.set(attachmentPath, entry);
  }
  return { exportFile, archive: { path, entries } };
}

async function inspectPath(
  context: ThunkContext,
  path: string,
  snapshot: Snapshot | null,
): Promise<RestoreSource> {
  const files = context.backupFiles;
  const { exportFile, archive } = (await hasZipSignature(files, path))
    ? await readArchive(files, path)
    : { exportFile: await readJson(files, path), archive: null };
  const storedPaths = new Set(await listStoredAttachments(files));
  const missingPaths = listAttachmentPaths(exportFile.data).filter(
    (attachmentPath) => !storedPaths.has(attachmentPath) && !archive?.entries.has(attachmentPath),
  );
  return {
    exportFile,
    archive,
    snapshot,
    missingAttachmentCount: missingPaths.length,
    newerEntryDate: await findNewerEntryDate(context, exportFile.data),
  };
}

/** Judges the file by its content. It keeps a private copy until `clearStagingDirectory`. */
export function inspectPickedFile(pickedFile: PickedFile): AppThunk<Promise<RestoreSource>> {
  return (_dispatch, _getState, context) =>
    context.transferQueue.enqueue(async () => {
      assertWithinLimit("archiveTooLarge", pickedFile.byteCount ?? 0, MAX_ARCHIVE_BYTE_COUNT);
      await context.backupFiles.removePath(STAGING_DIRECTORY);
      await pickedFile.copyTo(PICKED_PATH);
      return inspectPath(context, PICKED_PATH, null);
    });
}

export function inspectSnapshot(snapshot: Snapshot): AppThunk<Promise<RestoreSource>> {
  return (_dispatch, _getState, context) =>
    context.transferQueue.enqueue(() => inspectPath(context, getSnapshotPath(snapshot), snapshot));
}

export function clearStagingDirectory(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { backupFiles, transferQueue }) =>
    transferQueue.enqueue(() => backupFiles.removePath(STAGING_DIRECTORY));
}
