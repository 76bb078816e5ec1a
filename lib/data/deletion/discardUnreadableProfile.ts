import { reloadStorage } from "../storage/loadStorage";
import { getDocumentKey } from "../storage/registry";
import { isDocumentUnreadable } from "../storage/storageSelectors";
import type { AppState, AppThunk } from "../store";

const PROFILE_KEY = getDocumentKey("profile");

export function selectIsProfileUnreadable(state: AppState): boolean {
  return isDocumentUnreadable(state.storage, "profile");
}

/** Leads to onboarding, which creates a new profile beside the records that are still stored. */
export function discardUnreadableProfile(): AppThunk<Promise<void>> {
  return (dispatch, getState, { keyValueStore, storageQueue }) =>
    storageQueue.enqueue(async () => {
      if (!selectIsProfileUnreadable(getState())) return;
      await keyValueStore.multiRemove([PROFILE_KEY]);
      await dispatch(reloadStorage());
    });
}
