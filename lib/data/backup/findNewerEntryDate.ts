import type { KeyValueStore } from "@/lib/ports/KeyValueStore";
import { getEarlierDate, getLaterDate, type LocalDate } from "@/lib/time/localDate";

import { readClock } from "../clock/clockSlice";
import type { CollectionName } from "../storage/registry";
import { listStoredMonths, readStoredPartition } from "../storage/storedValues";
import type { ThunkContext } from "../store";
import type { RestoredData } from "./exportFile";

/** Health samples are left out, because Health Connect supplies them again. */
const ENTERED_COLLECTION_NAMES = ["checkIns", "stoolEntries", "doseEvents"] as const;

/** Skips an unreadable month, because a restore must also work on damaged storage. */
async function readLatestDate(
  store: KeyValueStore,
  name: CollectionName,
): Promise<LocalDate | undefined> {
  const months = await listStoredMonths(store, name).catch(() => []);
  for (const month of months.reverse()) {
    const records = await readStoredPartition(store, name, month).catch(() => []);
    if (records.length > 0) return records.at(-1)?.date;
  }
  return undefined;
}

/** The date of the latest stored entry that is later than all of its collection in `data`. */
export async function findNewerEntryDate(
  { clock, keyValueStore, storageQueue }: ThunkContext,
  data: RestoredData,
): Promise<LocalDate | null> {
  const newerDates: LocalDate[] = [];
  for (const name of ENTERED_COLLECTION_NAMES) {
    const latestDate = await storageQueue.enqueue(() => readLatestDate(keyValueStore, name));
    if (latestDate && data[name].every(({ date }) => date < latestDate)) {
      newerDates.push(latestDate);
    }
  }
  if (newerDates.length === 0) return null;
  // A dose that was taken early keeps its scheduled date.
  return getEarlierDate(newerDates.reduce(getLaterDate), readClock(clock).today);
}
