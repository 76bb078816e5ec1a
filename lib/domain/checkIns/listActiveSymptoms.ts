import type { CustomSymptom } from "@/lib/contracts/checkIn";

/** The symptoms that a check-in asks about, in the order that the user chose. */
export function listActiveSymptoms(symptoms: readonly CustomSymptom[]): CustomSymptom[] {
  return symptoms
    .filter((symptom) => !symptom.archived)
    .sort((first, second) => first.order - second.order);
}
