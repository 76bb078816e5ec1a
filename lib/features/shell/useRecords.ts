import { useEffect, useMemo } from "react";

import { loadRange } from "@/lib/data/storage/loadStorage";
import type { CollectionName, CollectionRecords } from "@/lib/data/storage/registry";
import {
  listLoadedRecords,
  selectRangeStatus,
  type RangeStatus,
} from "@/lib/data/storage/storageSelectors";
import type { DateRange } from "@/lib/time/localDate";

import { useAppDispatch, useAppSelector } from "./storeHooks";

/** `records` is incomplete unless `status` is `ready`. */
export type RecordsResult<Name extends CollectionName> = {
  status: RangeStatus;
  records: CollectionRecords[Name][];
};

/** The records of a date range, oldest first. Months that are not in Redux are loaded. */
export function useRecords<Name extends CollectionName>(
  name: Name,
  { startDate, endDate }: DateRange,
): RecordsResult<Name> {
  const dispatch = useAppDispatch();
  const loadedMonths = useAppSelector((state) => state.storage.collections[name]);
  const status = useAppSelector((state) =>
    selectRangeStatus(state, [name], { startDate, endDate }),
  );

  useEffect(() => {
    if (status === "loading") void dispatch(loadRange([name], { startDate, endDate }));
  }, [dispatch, status, name, startDate, endDate]);

  return useMemo(
    () => ({ status, records: listLoadedRecords<Name>(loadedMonths, { startDate, endDate }) }),
    [status, loadedMonths, startDate, endDate],
  );
}

export function combineStatuses(...results: { status: RangeStatus }[]): RangeStatus {
  if (results.some(({ status }) => status === "unreadable")) return "unreadable";
  return results.some(({ status }) => status === "loading") ? "loading" : "ready";
}
