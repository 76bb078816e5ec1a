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
    getAppVersion: () => Constants.expoConfig?.version ?? "",
  };
}
