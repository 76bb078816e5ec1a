import type { BillingService } from "@/lib/ports/BillingService";
import type { Clock } from "@/lib/ports/Clock";

import { FakeBilling } from "./FakeBilling";

export function createDevBilling(clock: Clock): BillingService {
  return new FakeBilling(clock);
}
