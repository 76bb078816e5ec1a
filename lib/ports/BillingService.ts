export type BillingService = object;
