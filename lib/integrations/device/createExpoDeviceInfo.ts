import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";

import type { DeviceInfo } from "@/lib/ports/DeviceInfo";

export function createExpoDeviceInfo(): DeviceInfo {
  return {
    getLocale() {
      const [{ languageTag, regionCode }] = getLocales();
      const uses24HourClock = getCalendars()[0].uses24hourClock ?? true;
      return { languageTag, regionCode, uses24HourClock };
    },
    // The library counts from 1 for Sunday.
    getFirstWeekdayIndex: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
    getAppVersion: () => Constants.expoConfig?.version ?? "",
  };
}
