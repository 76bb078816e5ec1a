import { EXPORT_FORMAT, EXPORT_VERSION, type ExportHeader } from "@/lib/contracts/exportFile";
import { toInstant } from "@/lib/time/zonedTime";

import { readClock } from "../clock/clockSlice";
import { COLLECTION_NAMES, DEFAULT_DOCUMENTS } from "../storage/registry";
import { UnreadableDataError } from "../storage/storageErrors";
import { listStoredMonths, readStoredDocument, readStoredPartition } from "../storage/storedValues";
import type { ThunkContext } from "../store";
import { EXPORTED_DOCUMENT_NAMES, type ExportedData } from "./exportFile";

/** Receives a fraction from 0 to 1. It may throw, which stops the work. */
export type ProgressListener = (fraction: number) => void;

/**
 * Reads all of storage without loading it into Redux, or resolves to null when it has no readable
 * profile. Each key is its own task of the storage queue, so a save waits for one read at most.
 */
export async function readExportFile(
  { keyValueStore, storageQueue, clock, deviceInfo }: ThunkContext,
  reportProgress?: ProgressListener,
): Promise<(ExportHeader & { data: ExportedData }) | null> {
  const unreadableKeys: string[] = [];
  async function readOrRecord<Value>(readValue: () => Promise<Value>): Promise<Value | undefined> {
    try {
      return await storageQueue.enqueue(readValue);
    } catch (error) {
      if (!(error instanceof UnreadableDataError)) throw error;
      unreadableKeys.push(error.key);
      return undefined;
    }
  }

  const data: Record<string, unknown> = {};
  for (const name of EXPORTED_DOCUMENT_NAMES) {
    const value = await readOrRecord(() => readStoredDocument(keyValueStore, name));
    data[name] = value ?? DEFAULT_DOCUMENTS[name];
  }
  if (!data.profile) return null;

  for (const [nameIndex, name] of COLLECTION_NAMES.entries()) {
    const months = await storageQueue.enqueue(() => listStoredMonths(keyValueStore, name));
    const partitions = [];
    for (const [monthIndex, month] of months.entries()) {
      reportProgress?.((nameIndex + monthIndex / months.length) / COLLECTION_NAMES.length);
      partitions.push(await readOrRecord(() => readStoredPartition(keyValueStore, name, month)));
    }
    data[name] = partitions.flatMap((records) => records ?? []);
  }

  const { now, timeZone } = readClock(clock);
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: toInstant(now),
    appVersion: deviceInfo.getAppVersion(),
    timeZone,
    unreadableKeys,
    data: data as ExportedData,
  };
}
