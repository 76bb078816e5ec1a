import type { HealthAccess } from "@/lib/ports/HealthData";
import { toInstant } from "@/lib/time/zonedTime";

import { runTransaction, updateDocument } from "../storage/runTransaction";
import type { AppThunk } from "../store";

/** Stores a link with no imported ranges, so that the next import reads the whole year. */
export function linkWearable(access: HealthAccess): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock }) => {
    const linkedAt = toInstant(clock.getNow());
    return dispatch(updateDocument("wearableLink", () => ({ ...access, linkedAt })));
  };
}

/**
 * Leaves the Android permissions granted: a revocation takes effect only at the next process start,
 * where it would cancel a link that was made again in the meantime.
 */
export function unlinkWearable({
  deletesSamples,
}: {
  deletesSamples: boolean;
}): AppThunk<Promise<void>> {
  return runTransaction(async (transaction) => {
    await transaction.updateDocument("wearableLink", () => null);
    if (!deletesSamples) return;
    for (const month of await transaction.listMonths("healthSamples")) {
      const samples = await transaction.readPartition("healthSamples", month);
      await transaction.removeRecords("healthSamples", samples);
    }
  });
}
