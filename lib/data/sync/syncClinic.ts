import type { ClinicLink } from "@/lib/contracts/clinicLink";
import {
  clearRetry,
  isBackingOff,
  listWaitingDates,
  scheduleRetry,
} from "@/lib/domain/sync/syncQueue";
import type { LinkResult } from "@/lib/ports/ClinicBackend";
import type { LocalDate } from "@/lib/time/localDate";

import { readClock } from "../clock/clockSlice";
import { isDocumentUnreadable } from "../storage/storageSelectors";
import type { AppState, AppThunk } from "../store";
import { enqueueAdherenceChanges } from "./enqueueAdherenceChanges";
import { removeLocalLink, updateLink, updateLinkedQueue } from "./linkTransactions";
import { uploadWaitingDays } from "./uploadWaitingDays";

/** Null when there is no link, or none that sync can act on. */
function selectSyncableLink({ storage }: AppState): ClinicLink | null {
  const link = storage.documents.clinicLink;
  const isQueueReadable = !isDocumentUnreadable(storage, "syncQueue");
  return storage.status === "ready" && isQueueReadable && link?.endState !== "lost" ? link : null;
}

function hasPendingChanges(link: ClinicLink, state: AppState, today: LocalDate): boolean {
  if (link.endState === "unlinking" || link.isActiveChangePending) return true;
  return link.active && listWaitingDates(state.storage.documents.syncQueue, today).length > 0;
}

function sendPendingChanges(link: ClinicLink): AppThunk<Promise<LinkResult>> {
  return async (dispatch, _getState, { clinicBackend }) => {
    if (link.endState === "unlinking") {
      const result = await clinicBackend.unlinkClinic(link.uid);
      if (result.status === "succeeded") await dispatch(removeLocalLink(link));
      return result;
    }
    if (link.isActiveChangePending) {
      const result = await clinicBackend.setLinkActive(link.uid, link.active);
      if (result.status !== "succeeded") return result;
      await dispatch(
        updateLink(link, ({ active }) => ({ isActiveChangePending: active !== link.active })),
      );
    }
    return link.active ? dispatch(uploadWaitingDays(link)) : { status: "succeeded" };
  };
}

function storeOutcome(link: ClinicLink, { status }: LinkResult): AppThunk<Promise<unknown>> {
  return async (dispatch, _getState, { clock }) => {
    if (status === "succeeded") return dispatch(updateLinkedQueue(link, clearRetry));
    if (status === "linkLost") {
      return dispatch(updateLink(link, () => ({ active: false, endState: "lost" })));
    }
    await dispatch(updateLinkedQueue(link, (queue) => scheduleRetry(queue, clock.getNow())));
    // The server refuses uploads for a link that is missing or paused, so the retry checks it first.
    return dispatch(updateLink(link, () => ({ isActiveChangePending: true })));
  };
}

function runSync(ignoresBackoff: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clinicBackend, clock, connectivity }) => {
    const initialLink = selectSyncableLink(getState());
    if (!initialLink) return;
    const { now, today } = readClock(clock);
    if (!ignoresBackoff && isBackingOff(getState().storage.documents.syncQueue, now)) return;
    await dispatch(enqueueAdherenceChanges(initialLink));
    if (!clinicBackend.isConfigured() || !(await connectivity.isOnline())) return;

    const link = selectSyncableLink(getState());
    if (!link || !hasPendingChanges(link, getState(), today)) return;
    await dispatch(storeOutcome(link, await dispatch(sendPendingChanges(link))));
  };
}

/**
 * Brings the server up to date with the phone: an unlink, the sync toggle, then the waiting days.
 * It stores a failed request as a retry, and changes nothing when nothing is pending.
 */
export function syncClinic({ ignoresBackoff = false } = {}): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clinicQueue }) =>
    clinicQueue.enqueue(() => dispatch(runSync(ignoresBackoff)));
}
