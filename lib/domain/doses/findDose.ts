import type { DoseEvent, Medication } from "@/lib/contracts/medication";

import { getDoseKey, type Dose, type DoseIdentity } from "./Dose";
import { listDoses } from "./listDoses";

/** Undefined when the medication is gone, or the dose is neither scheduled nor recorded. */
export function findDose(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
  identity: DoseIdentity,
  { now, timeZone }: { now: number; timeZone: string },
): Dose | undefined {
  const query = { startDate: identity.date, endDate: identity.date, timeZone, now };
  const doseKey = getDoseKey(identity);
  return listDoses(medications, doseEvents, query).find((dose) => getDoseKey(dose) === doseKey);
}
