import { ZipPassThrough } from "fflate";

import type { ChunkConsumer, ChunkSource } from "../fileChunks";

/** The CRC-32 of a source, whose chunks also go to `consumeChunk`. */
export async function calculateChecksum(
  readChunks: ChunkSource,
  consumeChunk?: ChunkConsumer,
): Promise<number> {
  // fflate exposes its CRC-32 only through a zip entry.
  const entry = new ZipPassThrough("");
  entry.ondata = () => undefined;
  await readChunks((chunk) => {
    entry.push(chunk);
    return consumeChunk?.(chunk);
  });
  entry.push(new Uint8Array(), true);
  return entry.crc >>> 0;
}
