import { basename, dirname, extname } from "node:path/posix";

/** The state behind this double of expo-file-system. Files are keyed by URI. */
export const disk = {
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  isFull: false,
};

export function resetDisk() {
  disk.files.clear();
  disk.directories.clear();
  disk.isFull = false;
}

/** An error as an Expo module rejects with it. */
export function createCodedError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}

export class Directory {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  constructor(readonly uri: string) {}

  create({ idempotent = false } = {}) {
    if (disk.directories.has(this.uri) && !idempotent) throw new Error("UnableToCreateException");
    disk.directories.add(this.uri);
  }
}

export const Paths = {
  document: new Directory("file:///app/files/"),
  cache: new Directory("file:///app/cache/"),
  basename,
};

export class File {
  readonly uri: string;

  constructor(base: string | Directory, ...segments: string[]) {
    this.uri = (typeof base === "string" ? base : base.uri) + segments.join("/");
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  get extension() {
    return extname(this.uri);
  }

  get parentDirectory() {
    return new Directory(dirname(this.uri));
  }

  get contentUri() {
    return this.uri.replace("file:///app/files/", "content://app.ebbline/expo_files/");
  }

  async bytes() {
    const bytes = disk.files.get(this.uri);
    if (!bytes) throw new Error("FileNotFoundException");
    return bytes;
  }

  async copy(target: File | Directory) {
    if (target instanceof Directory) return this.copyIntoDirectory(target);
    if (!disk.directories.has(target.parentDirectory.uri)) {
      throw new Error("DestinationDoesNotExistException");
    }
    const bytes = await this.bytes();
    disk.files.set(target.uri, disk.isFull ? bytes.slice(0, 1) : bytes);
    if (disk.isFull) throw new Error("ENOSPC");
  }

  private async copyIntoDirectory(directory: Directory) {
    const uri = `${directory.uri}/${basename(this.uri)}`;
    if (disk.files.has(uri)) throw createCodedError("ERR_DESTINATION_ALREADY_EXISTS");
    if (disk.isFull) throw createCodedError("ERR_UNEXPECTED", "ENOSPC");
    disk.files.set(uri, await this.bytes());
  }

  async move(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw createCodedError("ERR_DESTINATION_ALREADY_EXISTS");
    if (disk.isFull) throw createCodedError("ERR_UNEXPECTED", "ENOSPC");
    await this.copy(target);
    this.delete();
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error("UnableToDeleteException");
  }
}
