import { useScoredDay } from "@/lib/features/scores/useScoredDays";
import { useToday } from "@/lib/features/shell/storeHooks";
import type { LocalDate } from "@/lib/time/localDate";

import { usePerceivedDate } from "./usePerceivedDate";

/** Yesterday's date while it is shortly after midnight and yesterday has no check-in. */
export function useLateNightDate(): LocalDate | null {
  const today = useToday();
  const { status, day } = useScoredDay(usePerceivedDate());
  return day.date !== today && status === "ready" && !day.checkIn ? day.date : null;
}
