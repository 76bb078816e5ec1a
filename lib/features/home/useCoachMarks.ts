import { updateProfile } from "@/lib/data/profile/profileThunks";
import { useAppDispatch, useProfile } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";

/** The cards of Home, in the order that first-run tips introduce them. */
export const COACH_MARK_IDS = ["today", "quickActions", "flareRisk", "nextDose"] as const;
export type CoachMarkId = (typeof COACH_MARK_IDS)[number];

export type CoachMarks = {
  /** Undefined once every one has been seen. */
  activeId: CoachMarkId | undefined;
  markSeen: (ids: readonly CoachMarkId[]) => void;
};

export function useCoachMarks(): CoachMarks {
  const dispatch = useAppDispatch();
  const { onboardingTipsSeen } = useProfile();
  const markSeen = useAction((ids: readonly CoachMarkId[]) =>
    dispatch(updateProfile({ onboardingTipsSeen: [...new Set([...onboardingTipsSeen, ...ids])] })),
  );
  const activeId = COACH_MARK_IDS.find((id) => !onboardingTipsSeen.includes(id));
  return { activeId, markSeen: markSeen.run };
}
