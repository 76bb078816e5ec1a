import { ATTACHMENT_DIRECTORIES } from "@/lib/domain/backup/attachmentPaths";
import type { BackupFiles, PickedFile } from "@/lib/ports/BackupFiles";

import type { FakeMediaStore } from "./FakeMediaStore";

/** Attachments and reports are in the map of the media store, and every other file in `files`. */
export class FakeBackupFiles implements BackupFiles {
  readonly files = new Map<string, Uint8Array>();
  readonly cachedPaths = new Set<string>();
  /** The content of the file that the user picks, or null to cancel. */
  pickedBytes: Uint8Array | null = null;
  /** Runs before each change. Throw in it to fail the change, or await in it to delay it. */
  beforeWrite: () => Promise<void> | void = () => undefined;
  private readonly idleTasks: (() => Promise<void>)[] = [];

  constructor(private readonly mediaStore: FakeMediaStore) {}

  async pickFile(): Promise<PickedFile | null> {
    const bytes = this.pickedBytes;
    return bytes && { byteCount: bytes.length, copyTo: (path) => this.appendBytes(path, bytes) };
  }

  async getByteCount(path: string): Promise<number | null> {
    return this.getMap(path).get(path)?.length ?? null;
  }

  async readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
    return this.getBytes(path).slice(offset, offset + byteCount);
  }

  async readText(path: string): Promise<string> {
    return Buffer.from(this.getBytes(path)).toString();
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.beforeWrite();
    const storedBytes = this.getMap(path).get(path) ?? new Uint8Array();
    this.getMap(path).set(path, new Uint8Array(Buffer.concat([storedBytes, bytes])));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.beforeWrite();
    this.getMap(targetPath).set(targetPath, this.getBytes(sourcePath));
    this.getMap(sourcePath).delete(sourcePath);
  }

  async listPaths(directory: string): Promise<string[]> {
    return [...this.getMap(directory).keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async removePath(path: string): Promise<void> {
    await this.beforeWrite();
    for (const removedPath of [path, ...(await this.listPaths(path))]) {
      this.getMap(path).delete(removedPath);
    }
  }

  async clearCache(): Promise<void> {
    await this.beforeWrite();
    this.cachedPaths.clear();
  }

  scheduleIdleTask(task: () => Promise<void>): void {
    this.idleTasks.push(task);
  }

  async runIdleTasks(): Promise<void> {
    for (const task of this.idleTasks.splice(0)) await task();
  }

  getBytes(path: string): Uint8Array {
    const bytes = this.getMap(path).get(path);
    if (!bytes) throw new Error(`File does not exist: path=${path}`);
    return bytes;
  }

  private getMap(path: string): Map<string, Uint8Array> {
    const isAttachment = ATTACHMENT_DIRECTORIES.some((directory) => path.startsWith(directory));
    return isAttachment ? this.mediaStore.files : this.files;
  }
}
