import {
  COLLECTION_NAMES,
  DOCUMENT_NAMES,
  type CollectionName,
  type CollectionRecords,
  type Documents,
} from "@/lib/data/storage/registry";
import { Transaction } from "@/lib/data/storage/Transaction";
import type { KeyValueStore } from "@/lib/ports/KeyValueStore";

export type StorageSeed = Partial<Documents> & {
  [Name in CollectionName]?: CollectionRecords[Name][];
};

/** Writes `seed` in the app's storage format. A store that is running has to hydrate again. */
export async function seedStorage(store: KeyValueStore, seed: StorageSeed): Promise<void> {
  const transaction = new Transaction(store);
  for (const name of DOCUMENT_NAMES) {
    const value = seed[name];
    if (value !== undefined) await transaction.updateDocument(name, () => value);
  }
  for (const name of COLLECTION_NAMES) await transaction.putRecords(name, seed[name] ?? []);
  await transaction.commit();
}
