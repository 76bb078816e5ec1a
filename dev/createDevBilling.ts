import type { PremiumGrant } from "@/lib/contracts/entitlement";
import type { BillingService } from "@/lib/ports/BillingService";
import type { Clock } from "@/lib/ports/Clock";

import { createDevSetting, type Observable } from "./createObservable";
import { isOffline } from "./devSettings";
import { FakeBilling, type BillingOutcome } from "./FakeBilling";

export const billingOutcome = createDevSetting<BillingOutcome>("billingOutcome", "succeed");
export const storeGrant = createDevSetting<PremiumGrant | null>("storeGrant", null);

export function createDevBilling(clock: Clock): BillingService {
  const outcome: Observable<BillingOutcome> = {
    ...billingOutcome,
    getValue: () => (isOffline.getValue() ? "fail" : billingOutcome.getValue()),
  };
  return new FakeBilling(clock, outcome, storeGrant);
}
