import type { HealthMetric, WearableLink } from "@/lib/contracts/health";
import { getBackfillReadRange, getRecentReadRange } from "@/lib/domain/health/importRanges";
import type { HealthAccess, HealthData } from "@/lib/ports/HealthData";
import { toInstant } from "@/lib/time/zonedTime";

import { readClock } from "../clock/clockSlice";
import { runTransaction } from "../storage/runTransaction";
import { SerialQueue } from "../storage/SerialQueue";
import { WriteRefusedError } from "../storage/storageErrors";
import type { AppThunk } from "../store";
import { readMetrics } from "./readMetrics";
import { storeReadings, type MetricRead } from "./storeReadings";

/** Concurrent imports would repeat the same reads, and Health Connect has a read quota. */
const importQueues = new WeakMap<HealthData, SerialQueue>();

/**
 * Stores `reads` and `linkChanges` atomically, and resolves to the updated link. Stores nothing and
 * resolves to null when `link` was removed or replaced while the reads were in flight.
 */
function commitImport(
  link: WearableLink,
  reads: readonly MetricRead[],
  linkChanges: Partial<WearableLink> = {},
): AppThunk<Promise<WearableLink | null>> {
  return async (dispatch, _getState, { idGenerator }) => {
    try {
      return await dispatch(
        runTransaction(async (transaction) => {
          const storedLink = await transaction.readDocument("wearableLink");
          if (storedLink?.linkedAt !== link.linkedAt) return null;
          await transaction.updateDocument("wearableLink", () => ({
            ...storedLink,
            ...linkChanges,
          }));
          for (const read of reads) await storeReadings(transaction, read, idGenerator);
          return transaction.readDocument("wearableLink");
        }),
      );
    } catch (error) {
      if (error instanceof WriteRefusedError) return null;
      throw error;
    }
  };
}

/** Stores the current permissions before any read, so that a denied metric disappears at once. */
function refreshAccess(link: WearableLink): AppThunk<Promise<WearableLink | null>> {
  return async (dispatch, _getState, { healthData, crashReporter }) => {
    let access: HealthAccess;
    try {
      if ((await healthData.getAvailability()) !== "available") return null;
      access = await healthData.getAccess();
    } catch (error) {
      // A failed permission query is not a revocation, so `grantedMetrics` stays as it is.
      crashReporter.reportError(error);
      await dispatch(commitImport(link, [], { hasReadError: true }));
      return null;
    }
    const isUnchanged =
      access.canReadInBackground === link.canReadInBackground &&
      access.grantedMetrics.join() === link.grantedMetrics.join();
    return isUnchanged ? link : dispatch(commitImport(link, [], access));
  };
}

function importRecentDays(link: WearableLink): AppThunk<Promise<WearableLink | null>> {
  return async (dispatch, _getState, { clock }) => {
    const { today, now } = readClock(clock);
    const requests = link.grantedMetrics.map((metric) => ({
      metric,
      range: getRecentReadRange(link.importedRanges?.[metric], today),
    }));
    const reads = await dispatch(readMetrics(requests));
    return dispatch(
      commitImport(link, reads, {
        hasReadError: reads.length < requests.length,
        ...(reads.length > 0 && { lastReadAt: toInstant(now) }),
      }),
    );
  };
}

/** Reads backward a month at a time. A metric stops at its first failure, until the next import. */
function importHistory(
  link: WearableLink,
  metrics: readonly HealthMetric[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock }) => {
    const { today } = readClock(clock);
    const requests = metrics.flatMap((metric) => {
      const importedRange = link.importedRanges?.[metric];
      const range = importedRange && getBackfillReadRange(importedRange, today);
      return range ? [{ metric, range }] : [];
    });
    const reads = await dispatch(readMetrics(requests));
    if (reads.length === 0) return;
    const updatedLink = await dispatch(commitImport(link, reads));
    const remainingMetrics = reads.map(({ metric }) => metric);
    if (updatedLink) await dispatch(importHistory(updatedLink, remainingMetrics));
  };
}

function runImport(isBackground: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const storedLink = getState().storage.documents.wearableLink;
    const link = storedLink && (await dispatch(refreshAccess(storedLink)));
    if (!link || (isBackground && !link.canReadInBackground)) return;
    const updatedLink = await dispatch(importRecentDays(link));
    // The background quota is lower, so only the foreground reads history.
    if (updatedLink && !isBackground) {
      await dispatch(importHistory(updatedLink, updatedLink.grantedMetrics));
    }
  };
}

/**
 * Refreshes the granted metrics and imports what Health Connect has. Does nothing without a link.
 * A failed read sets `hasReadError` on the link; only a failed write rejects.
 */
export function importHealthData({ isBackground = false } = {}): AppThunk<Promise<void>> {
  return (dispatch, _getState, { healthData }) => {
    const queue = importQueues.get(healthData) ?? new SerialQueue();
    importQueues.set(healthData, queue);
    return queue.enqueue(() => dispatch(runImport(isBackground)));
  };
}
