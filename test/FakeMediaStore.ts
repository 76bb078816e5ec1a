import { randomUUID } from "node:crypto";
import { extname } from "node:path";

import type { MediaStore } from "@/lib/ports/MediaStore";

export class FakeMediaStore implements MediaStore {
  /** The document directory, keyed by relative path. */
  readonly files = new Map<string, Uint8Array>();
  /** `save` rejects once `files` holds this many, as on a full disk. */
  maxFileCount = Infinity;

  /** The content of the saved file is the text of `uri`. */
  async save(uri: string): Promise<string> {
    if (this.files.size >= this.maxFileCount) {
      throw new Error(`No space left: maxFileCount=${this.maxFileCount}`);
    }
    const path = `media/${randomUUID()}${extname(uri)}`;
    this.files.set(path, Uint8Array.from(Buffer.from(uri)));
    return path;
  }

  async read(path: string): Promise<Uint8Array> {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`File does not exist: path=${path}`);
    return bytes;
  }

  async remove(path: string): Promise<void> {
    this.files.delete(path);
  }

  async getUri(path: string): Promise<string | null> {
    return this.files.has(path) ? `file:///documents/${path}` : null;
  }
}
