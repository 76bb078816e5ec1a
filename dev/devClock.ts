import { createSystemClock } from "@/lib/integrations/device/createSystemClock";
import type { Clock } from "@/lib/ports/Clock";

import { clockOffsetMs, timeZoneOverride } from "./devSettings";

const systemClock = createSystemClock();

/** The system clock, moved by the dev panel. */
export const devClock: Clock = {
  getNow: () => systemClock.getNow() + clockOffsetMs.getValue(),
  getTimeZone: () => timeZoneOverride.getValue() ?? systemClock.getTimeZone(),
};
