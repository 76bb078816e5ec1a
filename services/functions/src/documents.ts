import { getFirestore, type DocumentReference, type Timestamp } from "firebase-admin/firestore";

import { LINKS_COLLECTION } from "@/lib/contracts/clinicApi";

type ClinicDocument = { name: string };

/** It records that it was used, and not by whom, so it can outlive Delete All Data. */
type ReferralCodeDocument = { clinicId: string; expiresAt: Timestamp; isUsed: boolean };

type LinkDocument = { code: string; clinicId: string; active: boolean; linkedAt: Timestamp };

export type AttemptsDocument = { failureCount: number; windowEndsAt: Timestamp };

function getReference<Data>(collection: string, id: string): DocumentReference<Data> {
  return getFirestore().collection(collection).doc(id) as DocumentReference<Data>;
}

export function getClinicReference(clinicId: string): DocumentReference<ClinicDocument> {
  return getReference("clinics", clinicId);
}

export function getCodeReference(code: string): DocumentReference<ReferralCodeDocument> {
  return getReference("referralCodes", code);
}

export function getLinkReference(uid: string): DocumentReference<LinkDocument> {
  return getReference(LINKS_COLLECTION, uid);
}

export function getAttemptsReference(uid: string): DocumentReference<AttemptsDocument> {
  return getReference("redeemAttempts", uid);
}
