import { getCalendars } from "expo-localization";

import type { Clock } from "@/lib/ports/Clock";

export function createSystemClock(): Clock {
  return {
    getNow: () => Date.now(),
    // Hermes keeps the zone that it started in. expo-localization asks Android on each call.
    getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
  };
}
