import { getRecentEntryRange } from "@/lib/domain/checkIns/checkInDates";
import { findWarningDay, type WarningDay } from "@/lib/domain/scoring/findWarningDay";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useRecords } from "@/lib/features/shell/useRecords";

/** Uses whichever months are loaded, so that an unreadable one hides no other month's warning. */
export function useWarningDay(): WarningDay | null {
  const today = useToday();
  const range = getRecentEntryRange(today);
  const checkIns = useRecords("checkIns", range);
  const stoolEntries = useRecords("stoolEntries", range);
  return findWarningDay(today, checkIns.records, stoolEntries.records);
}
