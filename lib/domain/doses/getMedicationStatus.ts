import type { Medication } from "@/lib/contracts/medication";
import type { LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime, type LocalDateTime } from "@/lib/time/zonedTime";

import { endsOnOrAfter } from "./findPhase";

/** `current` includes a schedule that has not begun. `finished` means that its end has passed. */
export type MedicationStatus = "current" | "paused" | "stopped" | "finished";

export function getMedicationStatus(medication: Medication, date: LocalDate): MedicationStatus {
  if (!medication.active) return "stopped";
  if (medication.pausedPhases) return "paused";
  return medication.phases.some((phase) => endsOnOrAfter(phase, date)) ? "current" : "finished";
}

export function getCreatedLocalTime(medication: Medication, timeZone: string): LocalDateTime {
  return medication.createdLocalTime ?? toLocalDateTime(Date.parse(medication.createdAt), timeZone);
}

export function getCreatedDate(medication: Medication, timeZone: string): LocalDate {
  return getCreatedLocalTime(medication, timeZone).date;
}
