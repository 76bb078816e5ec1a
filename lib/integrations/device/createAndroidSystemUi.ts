import { AccessibilityInfo, Appearance } from "react-native";

import type { SystemUi } from "@/lib/ports/SystemUi";

export function createAndroidSystemUi(): SystemUi {
  return {
    setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),

    async getMessageTimeoutMs(defaultTimeoutMs) {
      // The native module answers 0 on a device that has no accessibility manager.
      const timeoutMs = await AccessibilityInfo.getRecommendedTimeoutMillis(defaultTimeoutMs);
      return Math.max(timeoutMs, defaultTimeoutMs);
    },
  };
}
