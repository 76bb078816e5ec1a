import { getCalendars } from "expo-localization";

import type { Clock } from "@/lib/ports/Clock";
import { isSupportedTimeZone } from "@/lib/time/zonedTime";

/**
 * Hermes keeps the zone that it started in, so this asks Android on each call. Android can answer
 * with an id that `Intl` rejects, such as `GMT+01:00`, and then the engine's own zone is used.
 */
export function readDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  if (timeZone && isSupportedTimeZone(timeZone)) return timeZone;
  const engineTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return isSupportedTimeZone(engineTimeZone) ? engineTimeZone : "UTC";
}

export function createSystemClock(): Clock {
  return { getNow: () => Date.now(), getTimeZone: readDeviceTimeZone };
}
