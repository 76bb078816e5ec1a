import type { BackupFiles, PickedFile } from "@/lib/ports/BackupFiles";

import { createDevSetting } from "../createObservable";
import { previewFiles } from "./previewFiles";

export const fileWriteMode = createDevSetting<"normal" | "slow" | "failing">(
  "fileWriteMode",
  "normal",
);

const IDLE_DELAY_MS = 5000;
const SLOW_WRITE_DELAY_MS = 500;

/** The media stand-in displays a file by the type of its blob. */
const MIME_TYPES: Record<string, string> = {
  jpg: "image/jpeg",
  png: "image/png",
  pdf: "application/pdf",
};

async function readBlob(path: string): Promise<Blob> {
  const blob = await previewFiles.readFile(path);
  if (!blob) throw new Error(`File does not exist: path=${path}`);
  return blob;
}

async function listPaths(directory: string): Promise<string[]> {
  return (await previewFiles.listPaths()).filter((path) => path.startsWith(`${directory}/`));
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { byteCount: file.size, copyTo: (path) => previewFiles.writeFile(path, file) }
          : null,
      );
    };
    input.click();
  });
}

export function createPreviewBackupFiles(): BackupFiles {
  return {
    pickFile,
    listPaths,
    getByteCount: async (path) => (await previewFiles.readFile(path))?.size ?? null,
    async readBytes(path, offset, byteCount) {
      const blob = await readBlob(path);
      return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
    },
    readText: async (path) => (await readBlob(path)).text(),
    async appendBytes(path, bytes) {
      const mode = fileWriteMode.getValue();
      if (mode === "failing") throw new Error("Write failed: fileWriteMode=failing");
      if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_DELAY_MS));
      const storedBlob = (await previewFiles.readFile(path)) ?? new Blob();
      await previewFiles.writeFile(path, new Blob([storedBlob, new Uint8Array(bytes)]));
    },
    async moveFile(sourcePath, targetPath) {
      const type = MIME_TYPES[targetPath.split(".").at(-1) ?? ""] ?? "";
      await previewFiles.writeFile(targetPath, new Blob([await readBlob(sourcePath)], { type }));
      await previewFiles.removeFile(sourcePath);
    },
    async removePath(path) {
      await Promise.all([path, ...(await listPaths(path))].map(previewFiles.removeFile));
    },
    clearCache: async () => undefined,
    scheduleIdleTask: (task) => void setTimeout(() => void task(), IDLE_DELAY_MS),
  };
}
