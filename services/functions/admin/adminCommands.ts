import { randomInt } from "node:crypto";

import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { z } from "zod";

import {
  LINKS_COLLECTION,
  REFERRAL_CODE_LENGTH,
  referralCodeSchema,
} from "@/lib/contracts/clinicApi";
import { idSchema } from "@/lib/contracts/primitives";
import { DAY_MS } from "@/lib/time/localDate";

import { deleteLink } from "../src/deleteUserData";
import { getClinicReference, getCodeReference } from "../src/documents";

/** It has no 0, O, 1, I or L, which are misread on paper. */
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Takes the command line's options, and resolves to the text to print. */
type AdminCommand = (options: unknown) => Promise<string>;

function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: REFERRAL_CODE_LENGTH }, pickCharacter).join("");
}

async function requireClinic(clinicId: string): Promise<void> {
  const { exists } = await getClinicReference(clinicId).get();
  if (!exists) throw new Error(`Clinic does not exist: clinic=${clinicId}`);
}

async function setClinicClaim(email: string, clinicId: string | undefined): Promise<void> {
  const { uid, customClaims } = await getAuth().getUserByEmail(email);
  await getAuth().setCustomUserClaims(uid, { ...customClaims, clinicId });
  await getAuth().revokeRefreshTokens(uid);
}

export const createClinic: AdminCommand = async (options) => {
  const { clinic, name } = z
    .strictObject({ clinic: idSchema, name: z.string().trim().min(1).max(80) })
    .parse(options);
  await getClinicReference(clinic).create({ name });
  return `Created clinic=${clinic}`;
};

export const issueCodes: AdminCommand = async (options) => {
  const { clinic, count, days } = z
    .strictObject({
      clinic: idSchema,
      count: z.coerce.number().int().min(1).max(500).default(1),
      days: z.coerce.number().int().min(1).max(365).default(30),
    })
    .parse(options);
  await requireClinic(clinic);

  const expiresAt = Timestamp.fromMillis(Date.now() + days * DAY_MS);
  const codes = Array.from({ length: count }, generateCode);
  const batch = getFirestore().batch();
  // `create` fails the whole batch on a collision, so that no issued code is ever replaced.
  for (const code of codes) {
    batch.create(getCodeReference(code), { clinicId: clinic, expiresAt, isUsed: false });
  }
  await batch.commit();
  return codes.join("\n");
};

export const grantStaffRole: AdminCommand = async (options) => {
  const { clinic, email } = z.strictObject({ clinic: idSchema, email: z.email() }).parse(options);
  await requireClinic(clinic);
  // Anyone can register an address that they do not own.
  const { emailVerified } = await getAuth().getUserByEmail(email);
  if (!emailVerified) throw new Error(`The address is not verified: email=${email}`);
  await setClinicClaim(email, clinic);
  return `Granted clinic=${clinic} to email=${email}`;
};

export const revokeStaffRole: AdminCommand = async (options) => {
  const { email } = z.strictObject({ email: z.email() }).parse(options);
  await setClinicClaim(email, undefined);
  return `Revoked the clinic role of email=${email}`;
};

/** For a patient who has lost the phone, and with it the means to unlink. */
export const removeLink: AdminCommand = async (options) => {
  const { code } = z.strictObject({ code: referralCodeSchema }).parse(options);
  const links = await getFirestore().collection(LINKS_COLLECTION).where("code", "==", code).get();
  const [link] = links.docs;
  if (!link) throw new Error(`No link was made with code=${code}`);
  await deleteLink(link.id);
  return `Removed the link and the daily documents of code=${code}`;
};
