import type { Transaction } from "../storage/Transaction";

/** Adds the changed dates to the upload queue, in the transaction that changes them. */
export async function enqueueChangedDates(transaction: Transaction): Promise<void> {
  if (transaction.changedDates.size === 0) return;
  await transaction.updateDocument("syncQueue", (queue) => ({
    dates: [...new Set([...queue.dates, ...transaction.changedDates])],
  }));
}
