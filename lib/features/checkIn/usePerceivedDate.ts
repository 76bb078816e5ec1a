import { isLateNight } from "@/lib/domain/checkIns/checkInDates";
import { useAppSelector } from "@/lib/features/shell/storeHooks";
import { addDays, type LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime } from "@/lib/time/zonedTime";

/** Today, or yesterday while it is shortly after midnight. */
export function usePerceivedDate(): LocalDate {
  return useAppSelector(({ clock: { now, timeZone, today } }) =>
    isLateNight(toLocalDateTime(now, timeZone).time) ? addDays(today, -1) : today,
  );
}
