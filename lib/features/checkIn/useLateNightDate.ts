import { isLateNight } from "@/lib/domain/checkIns/checkInDates";
import { useScoredDay } from "@/lib/features/scores/useScoredDays";
import { useAppSelector, useToday } from "@/lib/features/shell/storeHooks";
import { addDays, type LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime } from "@/lib/time/zonedTime";

/** Yesterday's date while it is shortly after midnight and yesterday has no check-in. */
export function useLateNightDate(): LocalDate | null {
  const { status, day } = useScoredDay(addDays(useToday(), -1));
  const isNight = useAppSelector(({ clock }) =>
    isLateNight(toLocalDateTime(clock.now, clock.timeZone).time),
  );
  return isNight && status === "ready" && !day.checkIn ? day.date : null;
}
