import type { BackendFailure, ClinicBackend } from "@/lib/ports/ClinicBackend";

import { resumeDeletion } from "../deletion/deleteAllData";
import { isDeletionRunning } from "../deletion/pendingDeletion";
import { updateProfile } from "../profile/profileThunks";
import type { AppThunk } from "../store";

export type SignInFailure = BackendFailure | { status: "deletionPending" };

/**
 * Runs a request that can create the anonymous user, and makes the device ID match its uid. It
 * refuses while Delete All Data still needs the previous user's credential.
 */
export function runSignInRequest<Result>(
  sendRequest: (backend: ClinicBackend) => Promise<Result>,
): AppThunk<Promise<Result | SignInFailure>> {
  return async (dispatch, getState, { clinicBackend }) => {
    const isDeleting = (): boolean =>
      isDeletionRunning(getState().storage.documents.pendingDeletion);
    await dispatch(resumeDeletion());
    if (isDeleting()) return { status: "deletionPending" };
    const result = await sendRequest(clinicBackend);
    const uid = await clinicBackend.getStoredUid();
    const { profile } = getState().storage.documents;
    if (uid && profile && !isDeleting() && profile.deviceId !== uid) {
      await dispatch(updateProfile({ deviceId: uid }));
    }
    return result;
  };
}
