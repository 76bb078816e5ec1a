import type { Clock } from "@/lib/ports/Clock";
import { toEpochMs } from "@/lib/time/zonedTime";

export const TODAY = "2027-01-10";

export class FakeClock implements Clock {
  timeZone = "Europe/Berlin";
  now = toEpochMs({ date: TODAY, time: "09:30" }, this.timeZone);

  getNow(): number {
    return this.now;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setLocalTime(date: string, time: string): void {
    this.now = toEpochMs({ date, time }, this.timeZone);
  }

  advance(durationMs: number): void {
    this.now += durationMs;
  }
}
