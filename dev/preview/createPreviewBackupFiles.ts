import type { BackupFiles } from "@/lib/ports/BackupFiles";

export function createPreviewBackupFiles(): BackupFiles {
  return {};
}
