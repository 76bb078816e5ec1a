import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join } from "node:path";

// expo-file-system on a temporary directory. Each call throws where the Android module throws.

export const rootPath = fs.mkdtempSync(join(tmpdir(), "ebbline-"));
export const openDescriptors = new Set<number>();
export const FileMode = { ReadOnly: "r", Append: "a" };

class Entry {
  readonly uri: string;

  constructor(base: string | Entry, ...segments: string[]) {
    this.uri = join(typeof base === "string" ? base : base.uri, ...segments);
  }

  get name() {
    return basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(dirname(this.uri));
  }

  protected readStats() {
    return fs.existsSync(this.uri) ? fs.statSync(this.uri) : undefined;
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return this.readStats()?.isDirectory() ?? false;
  }

  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.uri, { recursive: idempotent });
  }

  list(): (File | Directory)[] {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return this.readStats()?.isFile() ?? false;
  }

  get size() {
    return this.readStats()?.size ?? 0;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, "", { flag: "wx" });
  }

  async text() {
    return fs.readFileSync(this.uri, "utf8");
  }

  async copy(target: File) {
    fs.copyFileSync(this.uri, target.uri, fs.constants.COPYFILE_EXCL);
  }

  async move(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error("DestinationAlreadyExistsException");
    fs.renameSync(this.uri, target.uri);
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.uri, mode);
    openDescriptors.add(descriptor);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close() {
        fs.closeSync(descriptor);
        openDescriptors.delete(descriptor);
      },
    };
  }
}

export const Paths = {
  document: new Directory(rootPath, "files"),
  cache: new Directory(rootPath, "cache"),
};
