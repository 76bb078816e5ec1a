import type { Profile } from "@/lib/contracts/profile";
import { toInstant } from "@/lib/time/zonedTime";

import { runTransaction, updateDocument } from "../storage/runTransaction";
import type { AppThunk } from "../store";

export type ProfileDetails = Pick<
  Profile,
  "condition" | "role" | "careeName" | "diagnosisYear" | "careTeamPhone"
>;

/** Creates the profile with its device ID, and starts the trial. */
export function completeOnboarding(details: ProfileDetails): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock, deviceInfo, idGenerator }) => {
    const createdAt = toInstant(clock.getNow());
    const profile: Profile = {
      ...details,
      id: idGenerator.createId(),
      deviceId: idGenerator.createId(),
      locale: deviceInfo.getLocale().languageTag,
      createdAt,
      onboardingTipsSeen: [],
    };
    return dispatch(
      runTransaction(
        async (transaction) => {
          await transaction.updateDocument("profile", (stored) => stored ?? profile);
          await transaction.updateDocument(
            "trial",
            (stored) => stored ?? { trialStart: createdAt },
          );
        },
        { allowsMissingProfile: true },
      ),
    );
  };
}

export function updateProfile(changes: Partial<Profile>): AppThunk<Promise<void>> {
  return updateDocument("profile", (profile) => profile && { ...profile, ...changes });
}
