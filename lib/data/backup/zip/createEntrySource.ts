import { Inflate } from "fflate";

import type { BackupFiles } from "@/lib/ports/BackupFiles";

import { assertWithinLimit, BackupError } from "../backupErrors";
import { createFileSource, type ChunkSource } from "../fileChunks";
import { calculateChecksum } from "./calculateChecksum";
import { toDataView, type ZipEntry } from "./readZipDirectory";

const LOCAL_HEADER_LENGTH = 30;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands by up to 1,032 times, so this bounds the memory that one chunk can take. */
const COMPRESSED_CHUNK_BYTE_COUNT = 64 * 1024;

function inflateSource(readChunks: ChunkSource): ChunkSource {
  return async (consumeChunk) => {
    const outputChunks: Uint8Array[] = [];
    const inflate = new Inflate((chunk) => outputChunks.push(chunk));
    async function pushChunk(chunk: Uint8Array, isFinal = false): Promise<void> {
      try {
        inflate.push(chunk, isFinal);
      } catch {
        throw new BackupError("damaged", "deflateStream=invalid");
      }
      for (const outputChunk of outputChunks.splice(0)) await consumeChunk(outputChunk);
    }
    await readChunks(pushChunk);
    await pushChunk(new Uint8Array(), true);
  };
}

async function openEntry(files: BackupFiles, path: string, entry: ZipEntry): Promise<ChunkSource> {
  const { compressionMethod, isEncrypted, headerOffset } = entry;
  if (isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    const detail = `isEncrypted=${isEncrypted}, compressionMethod=${compressionMethod}`;
    throw new BackupError("unsupportedArchive", detail);
  }
  const header = toDataView(await files.readBytes(path, headerOffset, LOCAL_HEADER_LENGTH));
  if (header.byteLength < LOCAL_HEADER_LENGTH) {
    throw new BackupError("damaged", `headerOffset=${headerOffset}`);
  }
  const nameLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  const offset = headerOffset + LOCAL_HEADER_LENGTH + nameLength + extraFieldLength;
  const range = { path, offset, byteCount: entry.compressedByteCount };
  return compressionMethod === STORED_METHOD
    ? createFileSource(files, range)
    : inflateSource(createFileSource(files, range, COMPRESSED_CHUNK_BYTE_COUNT));
}

/** The content of an entry. It rejects when that differs from the declared size or checksum. */
export function createEntrySource(files: BackupFiles, path: string, entry: ZipEntry): ChunkSource {
  return async (consumeChunk) => {
    let byteCount = 0;
    const checksum = await calculateChecksum(await openEntry(files, path, entry), (chunk) => {
      byteCount += chunk.length;
      assertWithinLimit("damaged", byteCount, entry.byteCount);
      return consumeChunk(chunk);
    });
    if (checksum !== entry.checksum) {
      throw new BackupError("damaged", `checksum=${checksum}, expectedChecksum=${entry.checksum}`);
    }
  };
}
