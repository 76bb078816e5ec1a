import { planSchema } from "@/lib/contracts/entitlement";
import type { BillingService } from "@/lib/ports/BillingService";

/** Google Play sells only through its billing library, which this app does not include. */
export function createUnavailableBilling(): BillingService {
  return {
    getPlans: async () => planSchema.options.map((plan) => ({ plan, price: null })),
    purchase: async () => ({ status: "unavailable" }),
    restore: async () => ({ status: "unavailable" }),
    getEntitlement: async () => null,
  };
}
