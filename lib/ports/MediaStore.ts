/**
 * The files in the document directory. A path is relative to it: `media/<id>.<extension>` for an
 * attachment and `reports/<name>.pdf` for a report.
 */
export type MediaStore = {
  /**
   * Copies the file at `uri` into `media/`, keeping its extension, and resolves to the new path.
   * A rejection leaves no file there.
   */
  save(uri: string): Promise<string>;
  /** Rejects when `path` does not exist. */
  read(path: string): Promise<Uint8Array>;
  /** Resolves when `path` does not exist. */
  remove(path: string): Promise<void>;
  /** A URI that `Image` can display, or null when `path` does not exist. */
  getUri(path: string): Promise<string | null>;
};
