type BackupErrorReason =
  | "foreign"
  | "damaged"
  | "encoding"
  | "newerVersion"
  | "invalidRecord"
  | "unsupportedArchive"
  | "jsonTooLarge"
  | "archiveTooLarge"
  | "tooManyEntries";

/** A file that cannot be restored, or an export that a restore would refuse. Nothing was changed. */
export class BackupError extends Error {
  /** For `invalidRecord`, `detail` is the location in the file, such as `data.checkIns.3.pain`. */
  constructor(
    readonly reason: BackupErrorReason,
    readonly detail: string,
  ) {
    super(`Backup file refused: reason=${reason}, ${detail}`);
    this.name = "BackupError";
  }
}

export function assertWithinLimit(reason: BackupErrorReason, count: number, limit: number): void {
  if (count > limit) throw new BackupError(reason, `count=${count}, limit=${limit}`);
}
