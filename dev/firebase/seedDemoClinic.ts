import { Timestamp } from "firebase-admin/firestore";

import { DAY_MS } from "@/lib/time/localDate";
import { getClinicReference, getCodeReference } from "@/services/functions/src/documents";

import { DEMO_CLINIC, DEMO_CODES } from "./demoClinic";

function writeCode(code: string, validDayCount: number, isUsed: boolean): Promise<unknown> {
  const expiresAt = Timestamp.fromMillis(Date.now() + validDayCount * DAY_MS);
  return getCodeReference(code).set({ clinicId: DEMO_CLINIC.id, expiresAt, isUsed });
}

/** The default Admin SDK app must point at the Firestore emulator. */
export async function seedDemoClinic(): Promise<void> {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error("seedDemoClinic requires FIRESTORE_EMULATOR_HOST");
  }
  await Promise.all([
    getClinicReference(DEMO_CLINIC.id).set({ name: DEMO_CLINIC.name }),
    ...DEMO_CODES.valid.map((code) => writeCode(code, 30, false)),
    writeCode(DEMO_CODES.expired, -1, false),
    writeCode(DEMO_CODES.used, 30, true),
  ]);
}
