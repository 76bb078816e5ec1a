import type { Plan, PremiumGrant } from "@/lib/contracts/entitlement";
import type { PurchaseResult, RestoreResult } from "@/lib/ports/BillingService";
import { withTimeout } from "@/lib/time/withTimeout";

import { runTransaction, updateDocument } from "../storage/runTransaction";
import type { AppThunk } from "../store";

/** Not applied to a purchase, which lasts as long as the user stays in the store's sheet. */
export const BILLING_TIMEOUT_MS = 20_000;

const UNREACHABLE = { status: "unreachable" } as const;

export type BillingStatus = (PurchaseResult | RestoreResult | typeof UNREACHABLE)["status"];

function isSameGrant(first: PremiumGrant | null, second: PremiumGrant | null): boolean {
  return first?.plan === second?.plan && first?.expiresAt === second?.expiresAt;
}

/** Rejects only when the store granted premium and the grant could not be cached. */
export function purchasePlan(plan: Plan): AppThunk<Promise<BillingStatus>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.purchase(plan).catch(() => UNREACHABLE);
    if (result.status === "purchased") {
      await dispatch(updateDocument("premiumGrant", () => result.grant));
    }
    return result.status;
  };
}

/** Rejects only when the store granted premium and the grant could not be cached. */
export function restorePurchase(): AppThunk<Promise<BillingStatus>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await withTimeout(billing.restore(), BILLING_TIMEOUT_MS).catch(
      () => UNREACHABLE,
    );
    if (result.status === "restored") {
      await dispatch(updateDocument("premiumGrant", () => result.grant));
    }
    return result.status;
  };
}

/** Picks up a renewal, a refund or a completed payment. An unreachable store changes nothing. */
export function refreshPremiumGrant(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const { profile, premiumGrant: cachedGrant } = getState().storage.documents;
    if (!profile) return;
    const grant = await withTimeout(billing.getEntitlement(), BILLING_TIMEOUT_MS).catch(
      () => cachedGrant,
    );
    if (isSameGrant(grant, cachedGrant)) return;
    await dispatch(
      runTransaction(async (transaction) => {
        // A purchase that completed during the request is newer than this answer.
        if (!isSameGrant(await transaction.readDocument("premiumGrant"), cachedGrant)) return;
        await transaction.updateDocument("premiumGrant", () => grant);
      }),
    );
  };
}
