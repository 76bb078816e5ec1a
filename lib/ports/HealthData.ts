import type { HealthMetric, HealthReading, SleepSession } from "@/lib/contracts/health";
import type { DateRange } from "@/lib/time/localDate";

/** `notInstalled` also covers a Health Connect app that needs an update. */
export type HealthAvailability = "available" | "notInstalled" | "unsupported";

export type HealthAccess = { grantedMetrics: HealthMetric[]; canReadInBackground: boolean };

/** Every metric but sleep, which arrives as sessions. */
export type MeasuredMetric = Exclude<HealthMetric, "sleepMin">;

/** A read lacks the permission for its metric, for dates that old, or for the background. */
export class HealthPermissionError extends Error {
  constructor(cause?: unknown) {
    super("Health Connect refused the read: a permission is missing", { cause });
    this.name = "HealthPermissionError";
  }
}

/** Read-only access to Health Connect. All but `getAvailability` require it to be `available`. */
export type HealthData = {
  getAvailability(): Promise<HealthAvailability>;
  getAccess(): Promise<HealthAccess>;
  /** Shows the system permission screen. Call it only in the foreground. */
  requestAccess(): Promise<HealthAccess>;
  openSettings(): void;
  /** The readings dated within `range`. A date without data has no reading, never a zero. */
  readMeasurements(
    metric: MeasuredMetric,
    range: DateRange,
    timeZone: string,
  ): Promise<HealthReading[]>;
  /** The sessions of `range` and of the day on each side, so that no night is cut in two. */
  readSleepSessions(range: DateRange, timeZone: string): Promise<SleepSession[]>;
};
