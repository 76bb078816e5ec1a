import type { BackupFiles } from "@/lib/ports/BackupFiles";

import { STAGING_DIRECTORY } from "./directories";
import type { ChunkSource } from "./fileChunks";

const PARTIAL_PATH = `${STAGING_DIRECTORY}/partial`;

/** `path` gets the whole content or stays as it was. The caller holds the transfer queue. */
export async function writeFileAtomically(
  files: BackupFiles,
  path: string,
  readChunks: ChunkSource,
): Promise<void> {
  await files.removePath(PARTIAL_PATH);
  try {
    // An empty source must also produce a file.
    await files.appendBytes(PARTIAL_PATH, new Uint8Array());
    await readChunks((chunk) => files.appendBytes(PARTIAL_PATH, chunk));
    await files.moveFile(PARTIAL_PATH, path);
  } catch (error) {
    await files.removePath(PARTIAL_PATH);
    throw error;
  }
}
