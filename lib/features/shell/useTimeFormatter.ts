import { useMemo } from "react";

import { formatTime } from "@/lib/i18n/format";
import type { LocalTime } from "@/lib/time/zonedTime";

import { useServices } from "./useServices";

/** Formats a time on the 12-hour or 24-hour clock, as the phone is set. */
export function useTimeFormatter(): (time: LocalTime) => string {
  const { deviceInfo } = useServices();
  return useMemo(() => {
    const { uses24HourClock } = deviceInfo.getLocale();
    return (time) => formatTime(time, uses24HourClock);
  }, [deviceInfo]);
}
