import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";

import type { BackupFiles } from "@/lib/ports/BackupFiles";

import { copyFile } from "../media/fileOperations";

const IDLE_DELAY_MS = 5000;
const MAX_BLOCKING_MS = 24;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function withHandle<Result>(
  file: File,
  mode: FileMode,
  accessFile: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return accessFile(handle);
  } finally {
    handle.close();
  }
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ idempotent: true, intermediates: true });
}

export function createExpoBackupFiles(): BackupFiles {
  let lastYieldAt = performance.now();

  /** File handles are synchronous, so a loop over chunks would otherwise block every touch. */
  async function yieldToEventLoop(): Promise<void> {
    if (performance.now() - lastYieldAt < MAX_BLOCKING_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldAt = performance.now();
  }

  return {
    async pickFile() {
      // The picker's own copy runs on the main thread, and before the size can be checked.
      const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;
      return {
        byteCount: asset.size ?? null,
        copyTo: (path) => copyFile(new File(asset.uri), getFile(path)),
      };
    },

    async getByteCount(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    async readBytes(path, offset, byteCount) {
      await yieldToEventLoop();
      return withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      });
    },

    readText: (path) => getFile(path).text(),

    async appendBytes(path, bytes) {
      await yieldToEventLoop();
      const file = getFile(path);
      if (!file.exists) file.create({ intermediates: true });
      // Unlike `File.write`, a handle repeats a short write, so a full disk throws.
      withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    },

    async moveFile(sourcePath, targetPath) {
      const target = getFile(targetPath);
      createParentDirectory(target);
      await getFile(sourcePath).move(target, { overwrite: true });
    },

    async listPaths(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      if (!directory.exists) return [];
      return directory.list().map(({ name }) => `${directoryPath}/${name}`);
    },

    async removePath(path) {
      // `exists` is false for a path of the other type.
      for (const entry of [getFile(path), new Directory(Paths.document, path)]) {
        if (entry.exists) entry.delete();
      }
    },

    async clearCache() {
      for (const entry of Paths.cache.list()) entry.delete();
    },

    scheduleIdleTask(task) {
      setTimeout(() => void task(), IDLE_DELAY_MS);
    },
  };
}
