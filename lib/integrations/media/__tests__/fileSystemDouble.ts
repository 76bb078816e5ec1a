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

class Directory {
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

  async bytes() {
    const bytes = disk.files.get(this.uri);
    if (!bytes) throw new Error("FileNotFoundException");
    return bytes;
  }

  async copy(target: File) {
    if (!disk.directories.has(target.parentDirectory.uri)) {
      throw new Error("DestinationDoesNotExistException");
    }
    const bytes = await this.bytes();
    disk.files.set(target.uri, disk.isFull ? bytes.slice(0, 1) : bytes);
    if (disk.isFull) throw new Error("ENOSPC");
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error("UnableToDeleteException");
  }
}
