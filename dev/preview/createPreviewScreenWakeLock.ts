import type { ScreenWakeLock } from "@/lib/ports/ScreenWakeLock";

import { createObservable } from "../createObservable";

/** The dev panel shows it. The preview leaves the computer's screen alone. */
export const isWakeLockHeld = createObservable(false);

export function createPreviewScreenWakeLock(): ScreenWakeLock {
  return {
    acquire() {
      isWakeLockHeld.setValue(true);
      return () => isWakeLockHeld.setValue(false);
    },
  };
}
