import type { Plan, PremiumGrant } from "@/lib/contracts/entitlement";

/** `price` is formatted by the store, and null when the plan is not on sale. */
export type PlanOffer = { plan: Plan; price: string | null };

/** `pending`: the store awaits the payment, and `getEntitlement` reports the grant afterwards. */
export type PurchaseResult =
  | { status: "purchased"; grant: PremiumGrant }
  | { status: "pending" | "cancelled" | "unavailable" };

export type RestoreResult =
  { status: "restored"; grant: PremiumGrant } | { status: "notFound" | "unavailable" };

/**
 * The app store's billing, and the only source of premium. Each call rejects when the store cannot
 * be reached. `unavailable` means that this build sells nothing, so a retry cannot help.
 */
export type BillingService = {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Resolves to null when the store account has no active purchase. */
  getEntitlement(): Promise<PremiumGrant | null>;
};
