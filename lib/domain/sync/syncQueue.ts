import type { SyncQueue } from "@/lib/contracts/clinicLink";
import { HOUR_MS, MINUTE_MS, type LocalDate } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

export function addDates(queue: SyncQueue, dates: readonly LocalDate[]): SyncQueue {
  return { ...queue, dates: [...new Set([...queue.dates, ...dates])] };
}

/** Oldest first. A later date, which a dose that was taken early has, waits for its day. */
export function listWaitingDates(queue: SyncQueue, today: LocalDate): LocalDate[] {
  const dates = new Set([...queue.dates, ...(queue.uploadingDates ?? [])]);
  return [...dates].filter((date) => date <= today).sort();
}

/** The dates of an earlier upload that never finished return to `dates`. */
export function startUpload(queue: SyncQueue, uploadingDates: LocalDate[]): SyncQueue {
  const { dates } = addDates(queue, queue.uploadingDates ?? []);
  return {
    ...queue,
    uploadingDates,
    dates: dates.filter((date) => !uploadingDates.includes(date)),
  };
}

export function finishUpload(queue: SyncQueue): SyncQueue {
  return { ...queue, uploadingDates: [] };
}

/** The delay doubles with each failure, from one minute to one hour. */
export function scheduleRetry(queue: SyncQueue, now: number): SyncQueue {
  const failureCount = (queue.retry?.failureCount ?? 0) + 1;
  const delayMs = Math.min(MINUTE_MS * 2 ** (failureCount - 1), HOUR_MS);
  return { ...queue, retry: { failureCount, nextAttemptAt: toInstant(now + delayMs) } };
}

export function clearRetry(queue: SyncQueue): SyncQueue {
  return { ...queue, retry: undefined };
}

export function isBackingOff({ retry }: SyncQueue, now: number): boolean {
  return retry !== undefined && toInstant(now) < retry.nextAttemptAt;
}
