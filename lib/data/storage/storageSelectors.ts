import type { Profile } from "@/lib/contracts/profile";
import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";
import { isInRange, listMonths, type DateRange } from "@/lib/time/localDate";

import type { AppState } from "../store";
import {
  getDocumentKey,
  getPartitionKey,
  type CollectionName,
  type CollectionRecords,
  type DocumentName,
} from "./registry";
import type { LoadedMonths, StorageState } from "./storageSlice";

export type RangeStatus = "loading" | "ready" | "unreadable";

/** For code that only runs after onboarding. */
export function selectProfile(state: AppState): Profile {
  const { profile } = state.storage.documents;
  if (!profile) throw new Error("selectProfile requires a completed onboarding: profile=null");
  return profile;
}

/** While this is true, Redux holds the document's default value, which nothing may act on. */
export function isDocumentUnreadable(storage: StorageState, name: DocumentName): boolean {
  return storage.unreadableKeys.includes(getDocumentKey(name));
}

/** Exact below `BASELINE_CHECK_IN_COUNT`, because startup reads older months until that count. */
export function selectLoadedCheckInCount(state: AppState): number {
  const months = Object.values(state.storage.collections.checkIns);
  return calculateSum(months.map((checkIns) => checkIns.length));
}

export function selectRangeStatus(
  state: AppState,
  names: readonly CollectionName[],
  range: DateRange,
): RangeStatus {
  const { collections, unreadableKeys } = state.storage;
  const months = listMonths(range);
  const missingKeys = names.flatMap((name) =>
    months
      .filter((month) => !collections[name][month])
      .map((month) => getPartitionKey(name, month)),
  );
  if (missingKeys.length === 0) return "ready";
  return missingKeys.every((key) => unreadableKeys.includes(key)) ? "unreadable" : "loading";
}

/** The records of `range` in the loaded months, oldest first. */
export function listLoadedRecords<Name extends CollectionName>(
  loadedMonths: LoadedMonths<Name>,
  range: DateRange,
): CollectionRecords[Name][] {
  return listMonths(range).flatMap((month) => {
    const records = loadedMonths[month] ?? [];
    const isWholeMonth = `${month}-01` >= range.startDate && `${month}-31` <= range.endDate;
    return isWholeMonth ? records : records.filter(({ date }) => isInRange(date, range));
  });
}

/** Returns a new array on each call. Components use `useRecords`. */
export function selectRecords<Name extends CollectionName>(
  state: AppState,
  name: Name,
  range: DateRange,
): CollectionRecords[Name][] {
  return listLoadedRecords<Name>(state.storage.collections[name], range);
}
