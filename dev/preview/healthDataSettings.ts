import type { HealthMetric } from "@/lib/contracts/health";
import type { HealthAvailability } from "@/lib/ports/HealthData";

import { createDevSetting } from "../createObservable";

/** What the watch reports for the last seven days. Null leaves the stored days as they are. */
export const RECENT_PATTERNS = [null, "steady", "one change", "three changes"] as const;

export const healthAvailability = createDevSetting<HealthAvailability>(
  "healthAvailability",
  "available",
);
export const deniedMetrics = createDevSetting<HealthMetric[]>("deniedMetrics", []);
export const isHistoryDenied = createDevSetting("isHistoryDenied", false);
export const isBackgroundDenied = createDevSetting("isBackgroundDenied", false);
export const isHealthReadFailing = createDevSetting("isHealthReadFailing", false);
export const recentPattern = createDevSetting<(typeof RECENT_PATTERNS)[number]>(
  "recentPattern",
  null,
);
/** At most 90, which is fewer days than any sample history has, so that none is extended. */
export const watchHistoryDayCount = createDevSetting("watchHistoryDayCount", 90);
