import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { compareChronologically, isInRange } from "@/lib/time/localDate";
import { toEpochMs, toInstant } from "@/lib/time/zonedTime";

import { getDoseKey, MISSED_AFTER_MS, type Dose } from "./Dose";
import { findPhaseOnDate } from "./findPhase";
import { getCreatedLocalTime } from "./getMedicationStatus";
import { listScheduledDoses, type ScheduleQuery } from "./listScheduledDoses";

export type DoseQuery = ScheduleQuery & { now: number };

function toStoredDose(medication: Medication, event: DoseEvent): Dose {
  const { medicationId, date, time, scheduledAt, dose, unit, status } = event;
  const scheduleType =
    event.scheduleType ?? findPhaseOnDate(medication, date)?.scheduleType ?? "daily";
  return { medicationId, date, time, scheduledAt, dose, unit, scheduleType, status, event };
}

function listMedicationDoses(
  medication: Medication,
  events: readonly DoseEvent[],
  query: DoseQuery,
): Dose[] {
  const eventsByKey = new Map(events.map((event) => [getDoseKey(event), event]));
  const missedCutoff = toInstant(query.now - MISSED_AFTER_MS);
  const createdAt = toInstant(
    toEpochMs(getCreatedLocalTime(medication, query.timeZone), query.timeZone),
  );
  const doses = events
    .filter((event) => event.status !== "pending")
    .map((event) => toStoredDose(medication, event));

  for (const scheduledDose of listScheduledDoses(medication, query)) {
    const identity = { ...scheduledDose, medicationId: medication.id };
    const event = eventsByKey.get(getDoseKey(identity));
    if (event && event.status !== "pending") continue;

    const phase = findPhaseOnDate(medication, scheduledDose.date);
    const isMissed = scheduledDose.scheduledAt <= missedCutoff;
    if (!phase || (isMissed && scheduledDose.scheduledAt < createdAt)) continue;
    doses.push({
      ...identity,
      unit: phase.unit,
      scheduleType: phase.scheduleType,
      status: isMissed ? "missed" : "pending",
      ...(event && { event }),
    });
  }
  return doses;
}

/**
 * The doses whose scheduled date is in the range, in time order. A recorded dose stays when the
 * schedule no longer has it. A dose that was scheduled before its medication was added is left
 * out where another would be missed.
 */
export function listDoses(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
  query: DoseQuery,
): Dose[] {
  const eventsByMedicationId = groupBy(
    doseEvents.filter((event) => isInRange(event.date, query)),
    (event) => event.medicationId,
  );
  return medications
    .flatMap((medication) =>
      listMedicationDoses(medication, eventsByMedicationId.get(medication.id) ?? [], query),
    )
    .sort((first, second) => compareChronologically(first.scheduledAt, second.scheduledAt));
}
