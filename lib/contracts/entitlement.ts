import { z } from "zod";

import { instantSchema } from "./primitives";

export const planSchema = z.enum(["monthly", "annual", "lifetime"]);
export type Plan = z.infer<typeof planSchema>;

export const trialSchema = z.object({ trialStart: instantSchema });
export type Trial = z.infer<typeof trialSchema>;

/** The last answer of `BillingService`, cached for offline use. Nothing else writes it. */
export const premiumGrantSchema = z.object({
  plan: planSchema,
  expiresAt: instantSchema.optional(),
});
export type PremiumGrant = z.infer<typeof premiumGrantSchema>;
