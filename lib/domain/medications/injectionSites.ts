import type { Medication } from "@/lib/contracts/medication";
import type { Dose } from "@/lib/domain/doses/Dose";

import { findCatalogEntry } from "./searchCatalog";

export const INJECTION_SITES = [
  "leftAbdomen",
  "rightAbdomen",
  "leftThigh",
  "rightThigh",
  "leftArm",
  "rightArm",
] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

export function toInjectionSite(value: string | undefined): InjectionSite | undefined {
  return INJECTION_SITES.find((site) => site === value);
}

/** The route is not stored, so every interval dose qualifies unless it is a known infusion. */
export function canHaveInjectionSite(
  medication: Medication,
  { scheduleType }: Pick<Dose, "scheduleType">,
): boolean {
  return scheduleType === "interval" && !findCatalogEntry(medication.name)?.isInfusion;
}

/** The latest site among the earlier doses of the same medication. `doses` are in time order. */
export function findLastInjectionSite(
  doses: readonly Dose[],
  { medicationId, date }: Pick<Dose, "medicationId" | "date">,
): InjectionSite | undefined {
  const lastDose = doses.findLast(
    (dose) => dose.medicationId === medicationId && dose.date < date && dose.event?.injectionSite,
  );
  return toInjectionSite(lastDose?.event?.injectionSite);
}
