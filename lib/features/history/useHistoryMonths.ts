import { useEffect, useState } from "react";

import { listCheckInMonths } from "@/lib/data/checkIns/checkInThunks";
import { useAppDispatch, useAppSelector } from "@/lib/features/shell/storeHooks";
import type { MonthKey } from "@/lib/time/localDate";

export type HistoryMonths =
  { status: "loading" | "unreadable" } | { status: "ready"; months: MonthKey[] };

/** The months that have check-ins, newest first. */
export function useHistoryMonths(): HistoryMonths {
  const dispatch = useAppDispatch();
  const loadedMonths = useAppSelector((state) => state.storage.collections.checkIns);
  const [stored, setStored] = useState<HistoryMonths>({ status: "loading" });

  useEffect(() => {
    dispatch(listCheckInMonths()).then(
      (months) => setStored({ status: "ready", months }),
      () => setStored({ status: "unreadable" }),
    );
  }, [dispatch]);

  if (stored.status !== "ready") return stored;
  const months = [...new Set([...stored.months, ...Object.keys(loadedMonths)])]
    .filter((month) => loadedMonths[month]?.length !== 0)
    .sort()
    .reverse();
  return { status: "ready", months };
}
