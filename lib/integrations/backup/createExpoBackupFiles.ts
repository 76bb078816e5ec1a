import type { BackupFiles } from "@/lib/ports/BackupFiles";

export function createExpoBackupFiles(): BackupFiles {
  return {};
}
