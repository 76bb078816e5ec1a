import type { KeyValueStore } from "@/lib/ports/KeyValueStore";

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  /** Runs before each write. Throw in it to fail the write, or await in it to delay the write. */
  beforeWrite: () => Promise<void> | void = () => undefined;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    await this.beforeWrite();
    for (const [key, value] of entries) this.items.set(key, value);
  }

  async multiRemove(keys: string[]): Promise<void> {
    await this.beforeWrite();
    for (const key of keys) this.items.delete(key);
  }

  failWrites(): void {
    this.beforeWrite = () => {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    };
  }

  allowWrites(): void {
    this.beforeWrite = () => undefined;
  }
}
