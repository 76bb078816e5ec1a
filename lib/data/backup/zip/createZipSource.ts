import { Zip, ZipDeflate } from "fflate";

import type { ChunkSource } from "../fileChunks";

type ZipInput = { name: string; readChunks: ChunkSource };

/**
 * A zip archive of `inputs`. It holds one chunk in memory at a time. Nothing is compressed: with no
 * JIT, deflating the JSON takes longer than all the rest of a backup, and photos do not shrink.
 */
export function createZipSource(inputs: readonly ZipInput[]): ChunkSource {
  return async (consumeChunk) => {
    const outputChunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      outputChunks.push(chunk);
    });
    async function flushOutput(): Promise<void> {
      for (const chunk of outputChunks.splice(0)) await consumeChunk(chunk);
    }

    for (const { name, readChunks } of inputs) {
      // Level 0 rather than a stored entry, whose end a streaming unzip tool cannot find.
      const entry = new ZipDeflate(name, { level: 0 });
      zip.add(entry);
      await readChunks(async (chunk) => {
        entry.push(chunk);
        await flushOutput();
      });
      entry.push(new Uint8Array(), true);
      await flushOutput();
    }
    zip.end();
    await flushOutput();
  };
}
