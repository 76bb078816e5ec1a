export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  /** Atomic: stores every entry or none. */
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  /** Atomic: removes every key or none. */
  multiRemove(keys: string[]): Promise<void>;
};
