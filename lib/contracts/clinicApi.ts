import { z } from "zod";

export const FUNCTIONS_REGION = "us-central1";
export const LINKS_COLLECTION = "clinicLinks";
export const DAILY_COLLECTION = "daily";

export const REFERRAL_CODE_LENGTH = 8;

/** Accepts a code as people type or paste it: in any case or width, with spaces or dashes. */
export const referralCodeSchema = z
  .string()
  .max(100)
  .transform((text) =>
    text
      .normalize("NFKC")
      .replace(/[\s\-\u00AD\u200B-\u2015\u2212]/g, "")
      .toUpperCase(),
  )
  .pipe(z.string().regex(new RegExp(`^[A-Z0-9]{${REFERRAL_CODE_LENGTH}}$`)));

export const redeemRequestSchema = z.strictObject({ code: referralCodeSchema });
export const emptyRequestSchema = z.strictObject({});

export const remoteLinkSchema = z.object({
  uid: z.string(),
  code: z.string(),
  clinicId: z.string(),
  clinicName: z.string(),
});
export type RemoteLink = z.infer<typeof remoteLinkSchema>;

/** Refusals are data, because the SDK reports a network failure with an ordinary error code. */
export const redeemResponseSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("linked"), link: remoteLinkSchema }),
  // `link` is the caller's other link. It is absent when the code itself has been used.
  z.object({ status: z.literal("alreadyLinked"), link: remoteLinkSchema.optional() }),
  z.object({ status: z.literal("invalid") }),
  z.object({ status: z.literal("expired") }),
  z.object({ status: z.literal("rateLimited"), retryAfterMinutes: z.int().min(1) }),
]);
export type RedeemResponse = z.infer<typeof redeemResponseSchema>;
