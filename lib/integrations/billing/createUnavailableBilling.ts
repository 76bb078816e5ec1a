import type { BillingService } from "@/lib/ports/BillingService";

export function createUnavailableBilling(): BillingService {
  return {};
}
