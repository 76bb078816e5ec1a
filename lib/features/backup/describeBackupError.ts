import {
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_JSON_BYTE_COUNT,
  MEGABYTE,
} from "@/lib/contracts/exportFile";
import { BackupError } from "@/lib/data/backup/backupErrors";
import { ValueTooLargeError } from "@/lib/data/storage/storageErrors";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

const LIMITS = {
  jsonLimit: MAX_JSON_BYTE_COUNT / MEGABYTE,
  archiveLimit: MAX_ARCHIVE_BYTE_COUNT / MEGABYTE / 1000,
  entryLimit: formatNumber(MAX_ARCHIVE_ENTRY_COUNT),
};

export function describeRestoreError(error: unknown, t: Translate): string {
  if (error instanceof BackupError) {
    return t(`backup.restore.errors.${error.reason}`, { ...LIMITS, detail: error.detail });
  }
  const isValueTooLarge = error instanceof ValueTooLargeError;
  return t(`backup.restore.errors.${isValueTooLarge ? "valueTooLarge" : "unexpected"}`);
}

export function describeExportError(error: unknown, t: Translate): string {
  const isOverLimit = error instanceof BackupError && error.reason !== "damaged";
  return isOverLimit ? t("backup.export.tooLarge", LIMITS) : t("backup.export.failed");
}
