import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { Haptics } from "@/lib/ports/Haptics";

export function createExpoHaptics(): Haptics {
  return {
    playSuccess() {
      // The save has succeeded, so a phone that cannot vibrate is no error.
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    },
  };
}
