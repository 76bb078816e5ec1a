import type { ClinicLink, ScheduleSnapshot, SyncQueue } from "@/lib/contracts/clinicLink";
import { hasScheduleEdit, listAdherenceChanges } from "@/lib/domain/sync/listAdherenceChanges";
import { addDates } from "@/lib/domain/sync/syncQueue";
import { listDates, type LocalDate } from "@/lib/time/localDate";
import { toLocalDate } from "@/lib/time/zonedTime";

import { readClock } from "../clock/clockSlice";
import { isDocumentUnreadable } from "../storage/storageSelectors";
import type { AppThunk } from "../store";
import { updateLinkedQueue } from "./linkTransactions";

/** Null when the queue already accounts for `snapshot`. */
function listUnqueuedDates(
  { linkDate }: ClinicLink,
  { scheduleSnapshot: previous }: SyncQueue,
  snapshot: ScheduleSnapshot,
): LocalDate[] | null {
  const range = { startDate: linkDate, endDate: toLocalDate(snapshot.now, snapshot.timeZone) };
  if (!previous) return listDates(range);
  const dates = listAdherenceChanges(previous, snapshot, range);
  return dates.length > 0 || hasScheduleEdit(previous, snapshot) ? dates : null;
}

/** Queues the days that changed with no record write, which `enqueueChangedDates` cannot see. */
export function enqueueAdherenceChanges(link: ClinicLink): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    if (isDocumentUnreadable(getState().storage, "medications")) return;
    const { documents } = getState().storage;
    const { now, timeZone } = readClock(clock);
    const scheduleSnapshot = { medications: documents.medications, now, timeZone };
    const dates = listUnqueuedDates(link, documents.syncQueue, scheduleSnapshot);
    if (!dates) return;
    await dispatch(
      updateLinkedQueue(link, (queue) => ({ ...addDates(queue, dates), scheduleSnapshot })),
    );
  };
}
