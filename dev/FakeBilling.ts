import type { BillingService } from "@/lib/ports/BillingService";
import type { Clock } from "@/lib/ports/Clock";

export class FakeBilling implements BillingService {
  constructor(readonly clock: Clock) {}
}
