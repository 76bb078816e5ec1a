import type { PremiumGrant, Trial } from "@/lib/contracts/entitlement";
import { DAY_MS } from "@/lib/time/localDate";

export const TRIAL_DAY_COUNT = 21;

export type Entitlement =
  | { status: "trial"; daysLeft: number }
  | { status: "free" }
  | ({ status: "premium" } & PremiumGrant);

export type EntitlementInput = {
  trial: Trial | null;
  premiumGrant: PremiumGrant | null;
  /** Epoch milliseconds. */
  now: number;
};

/** `daysLeft` rounds up, so it is 1 during the last 24 hours of the trial. */
export function getEntitlement({ trial, premiumGrant, now }: EntitlementInput): Entitlement {
  if (premiumGrant && (!premiumGrant.expiresAt || now < Date.parse(premiumGrant.expiresAt))) {
    return { status: "premium", ...premiumGrant };
  }
  const remainingMs = trial ? Date.parse(trial.trialStart) + TRIAL_DAY_COUNT * DAY_MS - now : 0;
  if (remainingMs <= 0) return { status: "free" };
  return { status: "trial", daysLeft: Math.min(Math.ceil(remainingMs / DAY_MS), TRIAL_DAY_COUNT) };
}
