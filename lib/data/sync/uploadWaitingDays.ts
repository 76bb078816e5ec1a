import type { ClinicLink } from "@/lib/contracts/clinicLink";
import type { DailyUpload } from "@/lib/contracts/dailyAggregate";
import { listDoses } from "@/lib/domain/doses/listDoses";
import { filterGrantedSamples } from "@/lib/domain/health/filterGrantedSamples";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { buildDailyUploads } from "@/lib/domain/sync/buildDailyUploads";
import { finishUpload, listWaitingDates, startUpload } from "@/lib/domain/sync/syncQueue";
import type { LinkResult } from "@/lib/ports/ClinicBackend";
import { getMonthKey, getMonthRange, type LocalDate, type MonthKey } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import { readClock, type ClockState } from "../clock/clockSlice";
import { UnreadableDataError } from "../storage/storageErrors";
import type { Transaction } from "../storage/Transaction";
import type { AppThunk } from "../store";
import { runLinkTransaction } from "./linkTransactions";

type Batch = { month: MonthKey; dates: LocalDate[] };

async function readUploads(
  transaction: Transaction,
  { month, dates }: Batch,
  { now, timeZone }: ClockState,
): Promise<DailyUpload[]> {
  return buildDailyUploads(dates, {
    checkIns: await transaction.readPartition("checkIns", month),
    doses: listDoses(
      await transaction.readDocument("medications"),
      await transaction.readPartition("doseEvents", month),
      { ...getMonthRange(month), now, timeZone },
    ),
    healthSamples: filterGrantedSamples(
      await transaction.readPartition("healthSamples", month),
      await transaction.readDocument("wearableLink"),
    ),
  });
}

function uploadBatch(link: ClinicLink, batch: Batch): AppThunk<Promise<LinkResult>> {
  return async (dispatch, _getState, { clinicBackend, clock }) => {
    const uploads = await dispatch(
      runLinkTransaction(link, async (transaction, { active }) => {
        if (!active) return null;
        await transaction.updateDocument("syncQueue", (queue) => startUpload(queue, batch.dates));
        return readUploads(transaction, batch, readClock(clock));
      }),
    );
    if (!uploads) return { status: "succeeded" };

    const result = await clinicBackend.uploadDays(link.uid, uploads);
    if (result.status !== "succeeded") return result;
    await dispatch(
      runLinkTransaction(link, async (transaction, storedLink) => {
        const lastSyncAt = toInstant(clock.getNow());
        await transaction.updateDocument("clinicLink", () => ({ ...storedLink, lastSyncAt }));
        await transaction.updateDocument("syncQueue", finishUpload);
      }),
    );
    return result;
  };
}

/** Sends one batch for each month, and stops at the first request that fails. */
export function uploadWaitingDays(link: ClinicLink): AppThunk<Promise<LinkResult>> {
  return async (dispatch, getState, { clock }) => {
    const { syncQueue } = getState().storage.documents;
    const waitingDates = listWaitingDates(syncQueue, readClock(clock).today);
    let hasUnreadableMonth = false;
    for (const [month, dates] of groupBy(waitingDates, getMonthKey)) {
      try {
        const result = await dispatch(uploadBatch(link, { month, dates }));
        if (result.status !== "succeeded") return result;
      } catch (error) {
        if (!(error instanceof UnreadableDataError)) throw error;
        // Its days stay queued, and do not hold up the later months.
        hasUnreadableMonth = true;
      }
    }
    return { status: hasUnreadableMonth ? "failed" : "succeeded" };
  };
}
