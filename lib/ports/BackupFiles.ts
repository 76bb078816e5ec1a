export type PickedFile = {
  /** Null when the app that provides the file does not report its size. */
  byteCount: number | null;
  copyTo(path: string): Promise<void>;
};

/**
 * Bulk access to the document directory. Each path is relative to it, and a write creates missing
 * directories. A long series of calls leaves the screen responsive.
 */
export type BackupFiles = {
  /** Offers files of every MIME type. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to null when `path` does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** Resolves to fewer than `byteCount` bytes at the end of the file. */
  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Decodes UTF-8. An invalid sequence becomes U+FFFD, and a byte order mark may remain. */
  readText(path: string): Promise<string>;
  /** Creates the file when `path` does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** A rename, so `targetPath` never holds part of the file. It replaces an existing target. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** The paths of the files in `directory`, which may not exist. */
  listPaths(directory: string): Promise<string[]>;
  /** Removes a file, or a directory with its content. Resolves when `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Empties the cache directory, where the camera, the pickers and the printer leave copies. */
  clearCache(): Promise<void>;
  /** Runs `task` after the screen that is opening has had time to load. */
  scheduleIdleTask(task: () => Promise<void>): void;
};
