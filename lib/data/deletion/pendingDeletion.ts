import type { PendingDeletion } from "@/lib/contracts/dataManagement";

import { runTransaction } from "../storage/runTransaction";
import type { AppThunk } from "../store";

/** False once the link is orphaned, because the phone then has nothing left to retry. */
export function isDeletionRunning(deletion: PendingDeletion | null): deletion is PendingDeletion {
  return deletion !== null && !deletion.isLinkOrphaned;
}

export function updatePendingDeletion(
  update: (deletion: PendingDeletion) => PendingDeletion | null,
): AppThunk<Promise<void>> {
  return runTransaction(
    (transaction) =>
      transaction.updateDocument("pendingDeletion", (deletion) => deletion && update(deletion)),
    { allowsMissingProfile: true },
  );
}

export function dismissOrphanedLink(): AppThunk<Promise<void>> {
  return updatePendingDeletion((deletion) => (isDeletionRunning(deletion) ? deletion : null));
}
