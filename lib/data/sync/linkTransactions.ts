import { EMPTY_SYNC_QUEUE, type ClinicLink, type SyncQueue } from "@/lib/contracts/clinicLink";

import { runTransaction } from "../storage/runTransaction";
import type { Transaction } from "../storage/Transaction";
import type { AppThunk } from "../store";

/** Resolves to null, and changes nothing, when `link` was removed or replaced in the meantime. */
export function runLinkTransaction<Result>(
  link: ClinicLink,
  applyChanges: (transaction: Transaction, storedLink: ClinicLink) => Promise<Result>,
): AppThunk<Promise<Result | null>> {
  return runTransaction(
    async (transaction) => {
      const storedLink = await transaction.readDocument("clinicLink");
      return storedLink?.code === link.code ? applyChanges(transaction, storedLink) : null;
    },
    // Delete All Data removes the link with the profile, so the check above covers it.
    { allowsMissingProfile: true },
  );
}

export function updateLink(
  link: ClinicLink,
  getChanges: (storedLink: ClinicLink) => Partial<ClinicLink>,
): AppThunk<Promise<unknown>> {
  return runLinkTransaction(link, (transaction, storedLink) =>
    transaction.updateDocument("clinicLink", () => ({ ...storedLink, ...getChanges(storedLink) })),
  );
}

export function updateLinkedQueue(
  link: ClinicLink,
  update: (queue: SyncQueue) => SyncQueue,
): AppThunk<Promise<unknown>> {
  return runLinkTransaction(link, (transaction) => transaction.updateDocument("syncQueue", update));
}

export function removeLocalLink(link: ClinicLink): AppThunk<Promise<unknown>> {
  return runLinkTransaction(link, async (transaction) => {
    await transaction.updateDocument("clinicLink", () => null);
    await transaction.updateDocument("syncQueue", () => EMPTY_SYNC_QUEUE);
  });
}
