import { getRecentEntryRange } from "@/lib/domain/checkIns/checkInDates";
import { getRecentDoseRange } from "@/lib/domain/doses/buildMedicationStates";
import { getComparisonWindows } from "@/lib/domain/health/compareWithBaseline";
import { BASELINE_CHECK_IN_COUNT } from "@/lib/domain/scoring/calculateWellnessScore";
import {
  addMonths,
  getMonthKey,
  listMonths,
  type DateRange,
  type LocalDate,
  type MonthKey,
} from "@/lib/time/localDate";

import type { AppThunk } from "../store";
import {
  COLLECTION_NAMES,
  DOCUMENT_NAMES,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  type CollectionName,
} from "./registry";
import { UnreadableDataError } from "./storageErrors";
import { isDocumentUnreadable, selectLoadedCheckInCount } from "./storageSelectors";
import {
  storageReset,
  storageStatusChanged,
  unreadableKeyFound,
  valuesLoaded,
  type StorageStatus,
} from "./storageSlice";
import { listStoredMonths, readStoredDocument, readStoredPartition } from "./storedValues";

const PRECEDING_STARTUP_MONTH_COUNT = 3;

/** Resolves to the values that could be read, and reports the key of each one that could not. */
function collectReadable<Value>(reads: Promise<Value>[]): AppThunk<Promise<Value[]>> {
  return async (dispatch) => {
    const values: Value[] = [];
    for (const result of await Promise.allSettled(reads)) {
      if (result.status === "fulfilled") values.push(result.value);
      else if (result.reason instanceof UnreadableDataError) {
        dispatch(unreadableKeyFound(result.reason.key));
      } else throw result.reason;
    }
    return values;
  };
}

function readDocuments(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStore }) => {
    const reads = DOCUMENT_NAMES.map(async (name) => [
      name,
      await readStoredDocument(keyValueStore, name),
    ]);
    const documents = Object.fromEntries(await dispatch(collectReadable(reads)));
    dispatch(valuesLoaded({ documents, partitions: [] }));
  };
}

function readMissingMonths(
  names: readonly CollectionName[],
  getMonths: (name: CollectionName) => MonthKey[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStore }) => {
    const { collections } = getState().storage;
    const reads = names.flatMap((name) =>
      getMonths(name)
        .filter((month) => !collections[name][month])
        .map(async (month) => ({
          name,
          month,
          records: await readStoredPartition(keyValueStore, name, month),
        })),
    );
    const partitions = await dispatch(collectReadable(reads));
    if (partitions.length > 0) dispatch(valuesLoaded({ documents: {}, partitions }));
  };
}

/** What Home shows first. The splash screen waits for this and for nothing else. */
function getHomeRanges(today: LocalDate): Record<CollectionName, DateRange> {
  const comparisonRange = getComparisonWindows(today).whole;
  const entryRange = getRecentEntryRange(today);
  return {
    checkIns: { ...comparisonRange, endDate: entryRange.endDate },
    healthSamples: comparisonRange,
    stoolEntries: entryRange,
    doseEvents: getRecentDoseRange(today),
  };
}

/** Reads the months of Home, then older check-ins until it is known whether a baseline exists. */
function readHomeMonths(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStore }) => {
    const ranges = getHomeRanges(getState().clock.today);
    await dispatch(readMissingMonths(COLLECTION_NAMES, (name) => listMonths(ranges[name])));

    const hasBaseline = (): boolean =>
      selectLoadedCheckInCount(getState()) >= BASELINE_CHECK_IN_COUNT;
    if (hasBaseline()) return;
    for (const month of (await listStoredMonths(keyValueStore, "checkIns")).reverse()) {
      await dispatch(readMissingMonths(["checkIns"], () => [month]));
      if (hasBaseline()) return;
    }
  };
}

function readStorage(): AppThunk<Promise<StorageStatus>> {
  return async (dispatch, getState, { keyValueStore }) => {
    const version = Number((await keyValueStore.getItem(SCHEMA_VERSION_KEY)) ?? SCHEMA_VERSION);
    if (version > SCHEMA_VERSION) return "newerVersion";
    if (version !== SCHEMA_VERSION) return "unreadable";
    await Promise.all([dispatch(readDocuments()), dispatch(readHomeMonths())]);
    return isDocumentUnreadable(getState().storage, "profile") ? "unreadable" : "ready";
  };
}

/**
 * Replaces the Redux copy with what storage holds now. The caller must be a task of the storage
 * queue, such as a restore that has just replaced the keys. Other callers use `hydrateStorage`.
 */
export function reloadStorage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { crashReporter }) => {
    dispatch(storageReset());
    try {
      dispatch(storageStatusChanged(await dispatch(readStorage())));
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(storageStatusChanged("unreadable"));
    }
  };
}

export function hydrateStorage(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storageQueue }) =>
    storageQueue.enqueue(() => dispatch(reloadStorage()));
}

// Loads share the queue with writes, so that a slow read never replaces a newer value in Redux.

/** Loads what Home needs today, then the rest of the current month and the three before it. */
export function loadStartupMonths(): AppThunk<Promise<void>> {
  return (dispatch, getState, { storageQueue }) =>
    storageQueue.enqueue(async () => {
      await dispatch(readHomeMonths());
      const { today } = getState().clock;
      const firstMonth = addMonths(getMonthKey(today), -PRECEDING_STARTUP_MONTH_COUNT);
      const months = listMonths({ startDate: `${firstMonth}-01`, endDate: today });
      await dispatch(readMissingMonths(COLLECTION_NAMES, () => months));
    });
}

/** Loads the months of `range` that are not in Redux. An unreadable month stays unloaded. */
export function loadRange(
  names: readonly CollectionName[],
  range: DateRange,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storageQueue }) =>
    storageQueue.enqueue(() => dispatch(readMissingMonths(names, () => listMonths(range))));
}
