import type { RestoreJournal } from "@/lib/contracts/dataManagement";
import { addFileNameSuffix } from "@/lib/domain/backup/attachmentPaths";
import type { BackupFiles } from "@/lib/ports/BackupFiles";

import { listStoredAttachments, writeRestoreJournal } from "./attachmentCleanup";
import { createFileSource } from "./fileChunks";
import type { RestoreArchive } from "./inspectRestoreSource";
import type { ProgressListener } from "./readExportFile";
import { writeFileAtomically } from "./writeFileAtomically";
import { calculateChecksum } from "./zip/calculateChecksum";
import { createEntrySource } from "./zip/createEntrySource";
import type { ZipEntry } from "./zip/readZipDirectory";

const SUFFIX_LENGTH = 8;

async function hasSameContent(files: BackupFiles, path: string, entry: ZipEntry): Promise<boolean> {
  const { byteCount, checksum } = entry;
  if ((await files.getByteCount(path)) !== byteCount) return false;
  return (await calculateChecksum(createFileSource(files, { path, byteCount }))) === checksum;
}

/**
 * Writes the restore journal, then adds the attachments that this phone lacks. It overwrites no
 * file: an attachment whose path holds other content gets a new name. Resolves to the new path of
 * each renamed attachment.
 */
export async function extractAttachments(
  files: BackupFiles,
  archive: RestoreArchive | null,
  { restoreId, previousPaths }: Omit<RestoreJournal, "addedPaths">,
  reportProgress: ProgressListener,
): Promise<Map<string, string>> {
  const occupiedPaths = new Set(await listStoredAttachments(files));
  const toFreePath = (path: string): string =>
    occupiedPaths.has(path) ? addFileNameSuffix(path, restoreId.slice(0, SUFFIX_LENGTH)) : path;
  const entries = [...(archive?.entries ?? [])];
  const addedPaths = entries.map(([path]) => toFreePath(path));
  await writeRestoreJournal(files, { restoreId, previousPaths, addedPaths });

  const renamedPaths = new Map<string, string>();
  if (!archive) return renamedPaths;
  for (const [index, [path, entry]] of entries.entries()) {
    reportProgress(index / entries.length);
    if (await hasSameContent(files, path, entry)) continue;
    const targetPath = toFreePath(path);
    await writeFileAtomically(files, targetPath, createEntrySource(files, archive.path, entry));
    if (targetPath !== path) renamedPaths.set(path, targetPath);
  }
  return renamedPaths;
}
