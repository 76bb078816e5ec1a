import {
  HEALTH_METRICS,
  type HealthMetric,
  type HealthReading,
  type SleepSession,
} from "@/lib/contracts/health";
import {
  HealthPermissionError,
  type HealthAccess,
  type HealthAvailability,
  type HealthData,
  type MeasuredMetric,
} from "@/lib/ports/HealthData";
import { isInRange, type DateRange, type LocalDate } from "@/lib/time/localDate";

/** Starts as `notInstalled`, so that the import leaves a seeded link and its samples unchanged. */
export class FakeHealthData implements HealthData {
  availability: HealthAvailability = "notInstalled";
  /** Both what is granted now and what the user grants when asked. */
  access: HealthAccess = { grantedMetrics: HEALTH_METRICS, canReadInBackground: true };
  /** A read that starts before this date is refused, as it is without the history permission. */
  earliestReadableDate: LocalDate | null = null;
  readings: (HealthReading & { metric: HealthMetric })[] = [];
  sleepSessions: SleepSession[] = [];
  settingsOpenCount = 0;
  /** Runs before each read. Throw in it to fail the read, or await in it to delay the read. */
  beforeRead: (metric: HealthMetric, range: DateRange) => Promise<void> | void = () => undefined;

  async getAvailability(): Promise<HealthAvailability> {
    return this.availability;
  }

  async getAccess(): Promise<HealthAccess> {
    return this.access;
  }

  async requestAccess(): Promise<HealthAccess> {
    return this.access;
  }

  openSettings(): void {
    this.settingsOpenCount += 1;
  }

  async readMeasurements(metric: MeasuredMetric, range: DateRange): Promise<HealthReading[]> {
    await this.startRead(metric, range);
    return this.readings.filter(
      (reading) => reading.metric === metric && isInRange(reading.date, range),
    );
  }

  async readSleepSessions(range: DateRange): Promise<SleepSession[]> {
    await this.startRead("sleepMin", range);
    return this.sleepSessions;
  }

  denyMetrics(...metrics: HealthMetric[]): void {
    const grantedMetrics = HEALTH_METRICS.filter((metric) => !metrics.includes(metric));
    this.access = { ...this.access, grantedMetrics };
  }

  private async startRead(metric: HealthMetric, range: DateRange): Promise<void> {
    await this.beforeRead(metric, range);
    const isTooOld = range.startDate < (this.earliestReadableDate ?? range.startDate);
    if (isTooOld || !this.access.grantedMetrics.includes(metric)) throw new HealthPermissionError();
  }
}
