import { createHash, sign } from "node:crypto";

import { z } from "zod";

import { WALLET_SAVE_URL_PREFIX, type WalletPassRequest } from "@/lib/contracts/restroomCard";
import { CARD_TEXT } from "@/lib/contracts/restroomCardText";

const PASS_BACKGROUND_COLOR = "#3554D1";

/** The fields that are used from a service account's JSON key file. */
export const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

type WalletIssuer = { issuerId: string; key: z.infer<typeof serviceAccountKeySchema> };

function signJwt(claims: object, privateKey: string): string {
  const content = [{ alg: "RS256", typ: "JWT" }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
    .join(".");
  return `${content}.${sign("RSA-SHA256", Buffer.from(content), privateKey).toString("base64url")}`;
}

/**
 * Everyone with the same language and role gets the same pass, so that it identifies nobody. It
 * holds only the label and the headline, because a link's JWT must stay under 1,800 characters.
 */
export function buildWalletPassLink(
  { language, role }: WalletPassRequest,
  { issuerId, key }: WalletIssuer,
  now: number,
): string {
  const text = CARD_TEXT[language];
  const headline = role === "caregiver" ? text.headline_caregiver : text.headline;
  // Wallet never updates an existing object from a link, so new wording needs a new id.
  const textHash = createHash("sha256").update(`${text.label}\n${headline}`).digest("hex");
  const classId = `${issuerId}.restroom`;
  const pass = {
    id: `${classId}-${language}-${textHash.slice(0, 8)}`,
    classId,
    hexBackgroundColor: PASS_BACKGROUND_COLOR,
    cardTitle: { defaultValue: { language, value: text.label } },
    header: { defaultValue: { language, value: headline } },
  };
  const claims = {
    iss: key.client_email,
    aud: "google",
    typ: "savetowallet",
    iat: Math.floor(now / 1000),
    origins: [],
    payload: {
      genericClasses: [{ id: classId, multipleDevicesAndHoldersAllowedStatus: "MULTIPLE_HOLDERS" }],
      genericObjects: [pass],
    },
  };
  return WALLET_SAVE_URL_PREFIX + signJwt(claims, key.private_key);
}
