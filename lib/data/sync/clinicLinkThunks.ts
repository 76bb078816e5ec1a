import type { RedeemResponse, RemoteLink } from "@/lib/contracts/clinicApi";
import { EMPTY_SYNC_QUEUE, type ClinicLink } from "@/lib/contracts/clinicLink";
import { clearRetry } from "@/lib/domain/sync/syncQueue";

import { readClock } from "../clock/clockSlice";
import { isDeletionRunning } from "../deletion/pendingDeletion";
import { runTransaction } from "../storage/runTransaction";
import type { AppThunk } from "../store";
import { runLinkTransaction } from "./linkTransactions";
import { runSignInRequest, type SignInFailure } from "./runSignInRequest";

type RedeemOutcome = RedeemResponse | SignInFailure;

function storeLink(remoteLink: RemoteLink, active: boolean): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      runTransaction(async (transaction) => {
        // Delete All Data began during the request, and is about to remove this link.
        if (isDeletionRunning(await transaction.readDocument("pendingDeletion"))) return;
        const linkDate = readClock(clock).today;
        const link = { ...remoteLink, active, isActiveChangePending: !active, linkDate };
        await transaction.updateDocument("clinicLink", () => link);
        await transaction.updateDocument("syncQueue", () => EMPTY_SYNC_QUEUE);
      }),
    );
}

export function redeemReferralCode(code: string): AppThunk<Promise<RedeemOutcome>> {
  return async (dispatch) => {
    const outcome = await dispatch(runSignInRequest((backend) => backend.redeemReferralCode(code)));
    if (outcome.status === "linked") await dispatch(storeLink(outcome.link, true));
    // The phone missed the answer to an earlier code. That link is shown paused, so that the user
    // can resume it or unlink it.
    if (outcome.status === "alreadyLinked" && outcome.link) {
      await dispatch(storeLink(outcome.link, false));
    }
    return outcome;
  };
}

/** The change applies on the phone at once. The sync that it starts tells the server. */
function changeLink(link: ClinicLink, changes: Partial<ClinicLink>): AppThunk<Promise<unknown>> {
  return runLinkTransaction(link, async (transaction, storedLink) => {
    if (storedLink.endState) return;
    await transaction.updateDocument("clinicLink", () => ({ ...storedLink, ...changes }));
    await transaction.updateDocument("syncQueue", clearRetry);
  });
}

export function setSyncActive(link: ClinicLink, active: boolean): AppThunk<Promise<unknown>> {
  return changeLink(link, { active, isActiveChangePending: true });
}

export function unlinkClinic(link: ClinicLink): AppThunk<Promise<unknown>> {
  return changeLink(link, { active: false, endState: "unlinking" });
}
