import type { z } from "zod";

import type { KeyValueStore } from "@/lib/ports/KeyValueStore";
import type { MonthKey } from "@/lib/time/localDate";

import {
  COLLECTIONS,
  DEFAULT_DOCUMENTS,
  DOCUMENT_SCHEMAS,
  getDocumentKey,
  getPartitionKey,
  type CollectionName,
  type CollectionRecords,
  type DocumentName,
  type Documents,
} from "./registry";
import { UnreadableDataError, ValueTooLargeError } from "./storageErrors";

/** Android can write a row of over 2 MB, but cannot read it back. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;

async function readValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Promise<Value> {
  try {
    const json = await store.getItem(key);
    return json === null ? defaultValue : schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new UnreadableDataError(key, cause);
  }
}

export function readStoredDocument<Name extends DocumentName>(
  store: KeyValueStore,
  name: Name,
): Promise<Documents[Name]> {
  return readValue(store, getDocumentKey(name), DOCUMENT_SCHEMAS[name], DEFAULT_DOCUMENTS[name]);
}

export function readStoredPartition<Name extends CollectionName>(
  store: KeyValueStore,
  name: Name,
  month: MonthKey,
): Promise<CollectionRecords[Name][]> {
  return readValue(store, getPartitionKey(name, month), COLLECTIONS[name].partitionSchema, []);
}

/** The months that have a partition of the collection, oldest first. */
export async function listStoredMonths(
  store: KeyValueStore,
  name: CollectionName,
): Promise<MonthKey[]> {
  const prefix = getPartitionKey(name, "");
  const keys = await store.getAllKeys();
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length))
    .sort();
}

export function serializeEntry(key: string, value: unknown): [key: string, json: string] {
  const json = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new ValueTooLargeError(key, byteCount, MAX_VALUE_BYTE_COUNT);
  }
  return [key, json];
}
