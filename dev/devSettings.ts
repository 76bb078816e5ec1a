import { createDevSetting, createObservable } from "./createObservable";

export const clockOffsetMs = createDevSetting("clockOffsetMs", 0);
/** Null follows the device. */
export const timeZoneOverride = createDevSetting<string | null>("timeZone", null);
export const isStorageFailing = createDevSetting("isStorageFailing", false);
export const isOffline = createDevSetting("isOffline", false);
/** Raising it tells the app that it has returned to the foreground. */
export const foregroundEventCount = createObservable(0);

export function simulateForeground(): void {
  foregroundEventCount.setValue(foregroundEventCount.getValue() + 1);
}
