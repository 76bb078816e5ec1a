import { useEffect, useState } from "react";

import { listEntryMonths } from "@/lib/data/checkIns/checkInThunks";
import { useAppDispatch, useAppSelector } from "@/lib/features/shell/storeHooks";
import type { MonthKey } from "@/lib/time/localDate";

export type HistoryMonths =
  { status: "loading" | "unreadable" } | { status: "ready"; months: MonthKey[] };

/** The months that have check-ins or stool entries, newest first. */
export function useHistoryMonths(): HistoryMonths {
  const dispatch = useAppDispatch();
  const checkIns = useAppSelector((state) => state.storage.collections.checkIns);
  const stoolEntries = useAppSelector((state) => state.storage.collections.stoolEntries);
  const [stored, setStored] = useState<HistoryMonths>({ status: "loading" });

  useEffect(() => {
    dispatch(listEntryMonths()).then(
      (months) => setStored({ status: "ready", months }),
      () => setStored({ status: "unreadable" }),
    );
  }, [dispatch]);

  if (stored.status !== "ready") return stored;
  const candidateMonths = new Set([...stored.months, ...Object.keys(checkIns)]);
  // A month that is not loaded counts as having entries if it is stored.
  const hasEntries = (month: MonthKey): boolean =>
    [checkIns[month], stoolEntries[month]].some((records) =>
      records ? records.length > 0 : stored.months.includes(month),
    );
  const months = [...candidateMonths].filter(hasEntries).sort().reverse();
  return { status: "ready", months };
}
