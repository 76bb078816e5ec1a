import { z } from "zod";

import { roleSchema } from "./profile";

/** BCP 47 tags, in the order of the language list. */
export const CARD_LANGUAGES = [
  "en",
  "cs",
  "da",
  "de",
  "es",
  "fr",
  "id",
  "it",
  "nl",
  "nb",
  "pl",
  "pt",
  "ro",
  "fi",
  "sv",
  "vi",
  "tr",
  "el",
  "ru",
  "uk",
  "he",
  "ar",
  "fa",
  "hi",
  "th",
  "ko",
  "ja",
  "zh-Hans",
  "zh-Hant",
] as const;
export type CardLanguage = (typeof CARD_LANGUAGES)[number];

export const restroomCardSettingsSchema = z.object({ language: z.string() });

/** It holds no text, so that the issuer's key signs only the bundled wording. */
export const walletPassRequestSchema = z.strictObject({
  language: z.enum(CARD_LANGUAGES),
  role: roleSchema,
});
export type WalletPassRequest = z.infer<typeof walletPassRequestSchema>;

export const WALLET_SAVE_URL_PREFIX = "https://pay.google.com/gp/v/save/";

export const walletPassResponseSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("created"), url: z.string().startsWith(WALLET_SAVE_URL_PREFIX) }),
  z.object({ status: z.literal("notConfigured") }),
]);
export type WalletPassResponse = z.infer<typeof walletPassResponseSchema>;
