import { planSchema, type Plan, type PremiumGrant } from "@/lib/contracts/entitlement";
import type {
  BillingService,
  PlanOffer,
  PurchaseResult,
  RestoreResult,
} from "@/lib/ports/BillingService";
import type { Clock } from "@/lib/ports/Clock";
import { DAY_MS } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import { createObservable } from "./createObservable";

export const BILLING_OUTCOMES = ["succeed", "cancel", "pending", "fail", "unavailable"] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const PRICES: Record<Plan, string> = { monthly: "$3.99", annual: "$24.99", lifetime: "$59.99" };
const DURATION_DAYS = { monthly: 30, annual: 365 };

/** An app store with one account, whose subscriptions do not renew. */
export class FakeBilling implements BillingService {
  constructor(
    private readonly clock: Clock,
    /** `fail` makes every call reject. */
    readonly outcome = createObservable<BillingOutcome>("succeed"),
    /** The purchase that the store holds for the account. */
    readonly grant = createObservable<PremiumGrant | null>(null),
  ) {}

  async getPlans(): Promise<PlanOffer[]> {
    const isOnSale = this.connectToStore() !== "unavailable";
    return planSchema.options.map((plan) => ({ plan, price: isOnSale ? PRICES[plan] : null }));
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    const outcome = this.connectToStore();
    if (outcome === "cancel") return { status: "cancelled" };
    if (outcome !== "succeed") return { status: outcome };
    const grant: PremiumGrant =
      plan === "lifetime"
        ? { plan }
        : { plan, expiresAt: toInstant(this.clock.getNow() + DURATION_DAYS[plan] * DAY_MS) };
    this.grant.setValue(grant);
    return { status: "purchased", grant };
  }

  async restore(): Promise<RestoreResult> {
    if (this.connectToStore() === "unavailable") return { status: "unavailable" };
    const grant = await this.getEntitlement();
    return grant ? { status: "restored", grant } : { status: "notFound" };
  }

  async getEntitlement(): Promise<PremiumGrant | null> {
    this.connectToStore();
    const grant = this.grant.getValue();
    return grant?.expiresAt && Date.parse(grant.expiresAt) <= this.clock.getNow() ? null : grant;
  }

  private connectToStore(): Exclude<BillingOutcome, "fail"> {
    const outcome = this.outcome.getValue();
    if (outcome === "fail") throw new Error("Store is unreachable: outcome=fail");
    return outcome;
  }
}
