import { useMemo } from "react";

import type { RangeStatus } from "@/lib/data/storage/storageSelectors";
import type { Dose } from "@/lib/domain/doses/Dose";
import { listDoses } from "@/lib/domain/doses/listDoses";
import { useDocument, useNow, useTimeZone } from "@/lib/features/shell/storeHooks";
import { useRecords } from "@/lib/features/shell/useRecords";
import type { DateRange } from "@/lib/time/localDate";

/** The doses of a range, of one medication or of all. Empty unless `status` is `ready`. */
export function useDoses(
  { startDate, endDate }: DateRange,
  medicationId?: string,
): { status: RangeStatus; doses: Dose[] } {
  const now = useNow();
  const timeZone = useTimeZone();
  const medications = useDocument("medications");
  const { status, records } = useRecords("doseEvents", { startDate, endDate });

  return useMemo(() => {
    if (status !== "ready") return { status, doses: [] };
    const selected = medications.filter(({ id }) => id === (medicationId ?? id));
    return { status, doses: listDoses(selected, records, { startDate, endDate, timeZone, now }) };
  }, [status, records, medications, medicationId, startDate, endDate, timeZone, now]);
}
