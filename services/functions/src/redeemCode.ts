import { getFirestore, Timestamp, type Transaction } from "firebase-admin/firestore";

import type { RedeemResponse, RemoteLink } from "@/lib/contracts/clinicApi";
import { MINUTE_MS } from "@/lib/time/localDate";

import {
  getAttemptsReference,
  getClinicReference,
  getCodeReference,
  getLinkReference,
  type AttemptsDocument,
} from "./documents";

export const MAX_FAILURE_COUNT = 5;
const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;

type Redemption = { uid: string; code: string; now: number };

async function addClinicName(
  transaction: Transaction,
  link: Omit<RemoteLink, "clinicName">,
): Promise<RemoteLink> {
  const clinic = (await transaction.get(getClinicReference(link.clinicId))).data();
  if (!clinic) throw new Error(`Clinic does not exist: clinicId=${link.clinicId}`);
  return { ...link, clinicName: clinic.name };
}

async function readAttempts(
  transaction: Transaction,
  { uid, now }: Redemption,
): Promise<AttemptsDocument> {
  const attempts = (await transaction.get(getAttemptsReference(uid))).data();
  if (attempts && attempts.windowEndsAt.toMillis() > now) return attempts;
  return { failureCount: 0, windowEndsAt: Timestamp.fromMillis(now + ATTEMPT_WINDOW_MS) };
}

async function createLink(
  transaction: Transaction,
  { uid, code, now }: Redemption,
): Promise<RedeemResponse> {
  const referral = (await transaction.get(getCodeReference(code))).data();
  if (!referral) return { status: "invalid" };
  if (referral.isUsed) return { status: "alreadyLinked" };
  if (referral.expiresAt.toMillis() <= now) return { status: "expired" };

  const { clinicId } = referral;
  const link = await addClinicName(transaction, { uid, code, clinicId });
  const linkedAt = Timestamp.fromMillis(now);
  transaction.update(getCodeReference(code), { isUsed: true });
  transaction.create(getLinkReference(uid), { code, clinicId, active: true, linkedAt });
  return { status: "linked", link };
}

/** A repeat of the caller's own code succeeds, because its first response may have been lost. */
export function redeemCode(redemption: Redemption): Promise<RedeemResponse> {
  const { uid, code, now } = redemption;
  return getFirestore().runTransaction(async (transaction): Promise<RedeemResponse> => {
    const existingLink = (await transaction.get(getLinkReference(uid))).data();
    if (existingLink) {
      const { code: linkedCode, clinicId } = existingLink;
      const link = await addClinicName(transaction, { uid, code: linkedCode, clinicId });
      return linkedCode === code ? { status: "linked", link } : { status: "alreadyLinked", link };
    }

    const { failureCount, windowEndsAt } = await readAttempts(transaction, redemption);
    if (failureCount >= MAX_FAILURE_COUNT) {
      const retryAfterMinutes = Math.ceil((windowEndsAt.toMillis() - now) / MINUTE_MS);
      return { status: "rateLimited", retryAfterMinutes };
    }

    const response = await createLink(transaction, redemption);
    if (response.status !== "linked") {
      transaction.set(getAttemptsReference(uid), { failureCount: failureCount + 1, windowEndsAt });
    }
    return response;
  });
}
