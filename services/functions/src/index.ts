import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { HttpsError, onCall, type CallableRequest } from "firebase-functions/https";
import { defineSecret } from "firebase-functions/params";
import { z } from "zod";

import {
  emptyRequestSchema,
  FUNCTIONS_REGION,
  redeemRequestSchema,
  type RedeemResponse,
} from "@/lib/contracts/clinicApi";
import { walletPassRequestSchema, type WalletPassResponse } from "@/lib/contracts/restroomCard";

import { buildWalletPassLink, serviceAccountKeySchema } from "./buildWalletPassLink";
import { deleteLink, deleteUserData } from "./deleteUserData";
import { redeemCode } from "./redeemCode";

initializeApp();

/** Anyone can sign in anonymously, so `maxInstances` limits what a flood of calls can cost. */
const OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 };

const walletKey = defineSecret("WALLET_SERVICE_ACCOUNT_KEY");

/** `onCall` has verified the ID token, if the request has one. */
function requireUid(request: CallableRequest): string {
  if (!request.auth) throw new HttpsError("unauthenticated", "The request has no ID token");
  return request.auth.uid;
}

function parseData<Data>(request: CallableRequest, schema: z.ZodType<Data>): Data {
  const result = schema.safeParse(request.data ?? {});
  if (!result.success) throw new HttpsError("invalid-argument", z.prettifyError(result.error));
  return result.data;
}

export const redeemReferralCode = onCall(OPTIONS, async (request): Promise<RedeemResponse> => {
  const uid = requireUid(request);
  const { data } = redeemRequestSchema.safeParse(request.data);
  if (!data) return { status: "invalid" };
  // An ID token outlives its deleted user by up to an hour, and nobody could remove that link.
  const { users } = await getAuth().getUsers([{ uid }]);
  if (users.length === 0) throw new HttpsError("unauthenticated", "The user has been deleted");
  return redeemCode({ uid, code: data.code, now: Date.now() });
});

export const unlinkClinic = onCall(OPTIONS, async (request) => {
  const uid = requireUid(request);
  parseData(request, emptyRequestSchema);
  await deleteLink(uid);
});

export const deleteAllRemote = onCall(OPTIONS, async (request) => {
  const uid = requireUid(request);
  parseData(request, emptyRequestSchema);
  await deleteUserData(uid);
});

export const createWalletPassLink = onCall(
  { ...OPTIONS, secrets: [walletKey] },
  (request): WalletPassResponse => {
    requireUid(request);
    const passRequest = parseData(request, walletPassRequestSchema);
    const issuerId = process.env.WALLET_ISSUER_ID;
    if (!issuerId) return { status: "notConfigured" };
    const key = serviceAccountKeySchema.parse(JSON.parse(walletKey.value()));
    return {
      status: "created",
      url: buildWalletPassLink(passRequest, { issuerId, key }, Date.now()),
    };
  },
);
