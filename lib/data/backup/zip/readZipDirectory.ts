import { strFromU8 } from "fflate";

import { MAX_ARCHIVE_BYTE_COUNT, MAX_ARCHIVE_ENTRY_COUNT } from "@/lib/contracts/exportFile";
import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";
import type { BackupFiles } from "@/lib/ports/BackupFiles";

import { assertWithinLimit, BackupError } from "../backupErrors";

// fflate reads the central directory only from an archive that is wholly in memory. Its streaming
// reader searches for signatures instead, which also occur by chance inside photos.

export type ZipEntry = {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
};

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_LENGTH = 46;
const MAX_DIRECTORY_BYTE_COUNT = MAX_ARCHIVE_ENTRY_COUNT * 512;

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export async function hasZipSignature(files: BackupFiles, path: string): Promise<boolean> {
  return strFromU8(await files.readBytes(path, 0, 2), true) === "PK";
}

function parseEndRecord(tail: DataView): { entryCount: number; length: number; offset: number } {
  for (let position = tail.byteLength - END_RECORD_LENGTH; position >= 0; position--) {
    if (tail.getUint32(position, true) !== END_RECORD_SIGNATURE) continue;
    return {
      entryCount: tail.getUint16(position + 10, true),
      length: tail.getUint32(position + 12, true),
      offset: tail.getUint32(position + 16, true),
    };
  }
  throw new BackupError("damaged", "endRecord=missing");
}

function parseEntries(directory: Uint8Array, entryCount: number): ZipEntry[] {
  const view = toDataView(directory);
  const entries: ZipEntry[] = [];
  let position = 0;
  while (entries.length < entryCount) {
    const nameOffset = position + ENTRY_LENGTH;
    if (nameOffset > directory.length || view.getUint32(position, true) !== ENTRY_SIGNATURE) {
      throw new BackupError("damaged", `entryIndex=${entries.length}`);
    }
    const nameEnd = nameOffset + view.getUint16(position + 28, true);
    entries.push({
      name: strFromU8(directory.subarray(nameOffset, nameEnd), true),
      isEncrypted: (view.getUint16(position + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(position + 10, true),
      checksum: view.getUint32(position + 16, true),
      compressedByteCount: view.getUint32(position + 20, true),
      byteCount: view.getUint32(position + 24, true),
      headerOffset: view.getUint32(position + 42, true),
    });
    const extraFieldLength = view.getUint16(position + 30, true);
    const commentLength = view.getUint16(position + 32, true);
    position = nameEnd + extraFieldLength + commentLength;
  }
  return entries;
}

/** Lists the entries and checks the limits, without extracting anything. */
export async function readZipDirectory(
  files: BackupFiles,
  path: string,
  byteCount: number,
): Promise<ZipEntry[]> {
  const tailLength = Math.min(byteCount, END_RECORD_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await files.readBytes(path, byteCount - tailLength, tailLength);
  const { entryCount, length, offset } = parseEndRecord(toDataView(tail));
  assertWithinLimit("tooManyEntries", entryCount, MAX_ARCHIVE_ENTRY_COUNT);
  assertWithinLimit("damaged", length, MAX_DIRECTORY_BYTE_COUNT);

  const entries = parseEntries(await files.readBytes(path, offset, length), entryCount);
  const extractedByteCount = calculateSum(entries.map((entry) => entry.byteCount));
  assertWithinLimit("archiveTooLarge", extractedByteCount, MAX_ARCHIVE_BYTE_COUNT);
  return entries;
}
