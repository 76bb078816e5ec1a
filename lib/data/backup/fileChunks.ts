import { MAX_JSON_BYTE_COUNT } from "@/lib/contracts/exportFile";
import { serializeInChunks } from "@/lib/domain/backup/serializeInChunks";
import type { BackupFiles } from "@/lib/ports/BackupFiles";

import { assertWithinLimit, BackupError } from "./backupErrors";

export type ChunkConsumer = (chunk: Uint8Array) => Promise<void> | void;
/** Hands its content to the consumer in order, and awaits each call. */
export type ChunkSource = (consumeChunk: ChunkConsumer) => Promise<void>;

export type FileRange = { path: string; offset?: number; byteCount: number };

export const CHUNK_BYTE_COUNT = 256 * 1024;

export function createFileSource(
  files: BackupFiles,
  { path, offset = 0, byteCount }: FileRange,
  chunkByteCount = CHUNK_BYTE_COUNT,
): ChunkSource {
  return async (consumeChunk) => {
    for (let position = 0; position < byteCount; position += chunkByteCount) {
      const expectedLength = Math.min(chunkByteCount, byteCount - position);
      const chunk = await files.readBytes(path, offset + position, expectedLength);
      if (chunk.length < expectedLength) {
        throw new BackupError("damaged", `endOffset=${offset + position + chunk.length}`);
      }
      await consumeChunk(chunk);
    }
  };
}

export function createJsonSource(value: object): ChunkSource {
  return async (consumeChunk) => {
    const encoder = new TextEncoder();
    let byteCount = 0;
    for (const text of serializeInChunks(value)) {
      const chunk = encoder.encode(text);
      byteCount += chunk.length;
      assertWithinLimit("jsonTooLarge", byteCount, MAX_JSON_BYTE_COUNT);
      await consumeChunk(chunk);
    }
  };
}
