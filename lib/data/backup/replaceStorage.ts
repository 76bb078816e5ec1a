import type { KeyValueStore } from "@/lib/ports/KeyValueStore";

import {
  DOCUMENT_NAMES,
  getDocumentKey,
  KEY_PREFIX,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  type Documents,
} from "../storage/registry";
import { serializeEntry } from "../storage/storedValues";

export type StorageEntry = [key: string, json: string];

export async function listAppKeys(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/**
 * Replaces all stored values, readable or not, with one atomic write. A removal would be a second
 * write, so each partition that is not in `partitionEntries` is emptied instead. The caller is a
 * task of the storage queue, and reloads storage afterwards.
 */
export async function replaceStorage(
  store: KeyValueStore,
  documents: Documents,
  partitionEntries: readonly StorageEntry[],
): Promise<void> {
  const entries = new Map([
    ...(await listAppKeys(store)).map((key) => serializeEntry(key, [])),
    serializeEntry(SCHEMA_VERSION_KEY, SCHEMA_VERSION),
    ...DOCUMENT_NAMES.map((name) => serializeEntry(getDocumentKey(name), documents[name])),
    ...partitionEntries,
  ]);
  await store.multiSet([...entries]);
}
