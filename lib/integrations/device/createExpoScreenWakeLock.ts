import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { ScreenWakeLock } from "@/lib/ports/ScreenWakeLock";

const WAKE_LOCK_TAG = "ebbline";

export function createExpoScreenWakeLock(): ScreenWakeLock {
  return {
    // Both calls reject when the activity is gone, and then there is no screen to keep on.
    acquire() {
      activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
      return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
    },
  };
}
