import { addDates } from "@/lib/domain/sync/syncQueue";

import { UnreadableDataError } from "../storage/storageErrors";
import type { Transaction } from "../storage/Transaction";

/** Adds the changed dates to the upload queue, in the transaction that changes them. */
export async function enqueueChangedDates(transaction: Transaction): Promise<void> {
  if (transaction.changedDates.size === 0) return;
  try {
    const link = await transaction.readDocument("clinicLink");
    if (!link || link.endState) return;
    const dates = [...transaction.changedDates].filter((date) => date >= link.linkDate);
    if (dates.length === 0) return;
    await transaction.updateDocument("syncQueue", (queue) => addDates(queue, dates));
  } catch (error) {
    // An unreadable queue stops clinic sync, which its screen says. It must not stop a check-in.
    if (!(error instanceof UnreadableDataError)) throw error;
  }
}
