import type { DoseEvent } from "@/lib/contracts/medication";
import {
  getTakenDateTime,
  isRecorded,
  SNOOZE_MINUTES,
  type DoseIdentity,
} from "@/lib/domain/doses/Dose";
import { MINUTE_MS } from "@/lib/time/localDate";
import { toEpochMs, toInstant, toLocalDateTime, type LocalDateTime } from "@/lib/time/zonedTime";

import type { ClockState } from "../clock/clockSlice";
import { runTransaction } from "../storage/runTransaction";
import type { AppThunk } from "../store";
import { changeDoses, type DoseChange } from "./changeDoses";

type RecordDosesRequest = {
  doses: readonly DoseIdentity[];
  status: "taken" | "skipped";
  /** Leaves a taken or skipped dose as it is, so that a stale reminder cannot overwrite it. */
  onlyIfUnrecorded?: boolean;
};

type ActionTime = Pick<DoseEvent, "actedAt" | "actedDate" | "actedTime">;

function getCurrentActionTime({ now, timeZone }: ClockState): ActionTime {
  const { date, time } = toLocalDateTime(now, timeZone);
  return { actedAt: toInstant(now), actedDate: date, actedTime: time };
}

/** Records the doses as of now. A repeated call changes nothing and resolves to no changes. */
export function recordDoses({
  doses,
  status,
  onlyIfUnrecorded = false,
}: RecordDosesRequest): AppThunk<Promise<DoseChange[]>> {
  return changeDoses(doses, (event, clock) => {
    if (event.status === status || (onlyIfUnrecorded && isRecorded(event))) return null;
    return { ...event, status, ...getCurrentActionTime(clock), snoozedUntil: undefined };
  });
}

/** Keeps the doses pending. It ignores a dose that is recorded or whose snooze is still running. */
export function snoozeDoses({
  doses,
}: {
  doses: readonly DoseIdentity[];
}): AppThunk<Promise<DoseChange[]>> {
  return changeDoses(doses, (event, { now }) => {
    const isSnoozed = event.snoozedUntil !== undefined && Date.parse(event.snoozedUntil) > now;
    if (isRecorded(event) || isSnoozed) return null;
    const snoozedUntil = toInstant(now + SNOOZE_MINUTES * MINUTE_MS);
    return { ...event, status: "pending", snoozedUntil };
  });
}

/** What the user says about a dose afterwards. `takenAt` is the real local date and time. */
export type DoseCorrection =
  | { status: "skipped" }
  | { status: "taken"; takenAt: LocalDateTime; dose?: number; injectionSite?: string | undefined };

export function correctDose(
  identity: DoseIdentity,
  correction: DoseCorrection,
): AppThunk<Promise<DoseChange[]>> {
  return changeDoses([identity], (storedEvent, clock) => {
    const event = { ...storedEvent, status: correction.status, snoozedUntil: undefined };
    if (correction.status === "skipped") {
      return { ...event, ...getCurrentActionTime(clock), injectionSite: undefined };
    }
    const { takenAt, dose = event.dose, injectionSite } = correction;
    const storedTakenAt = getTakenDateTime(storedEvent, clock.timeZone);
    const isSameDate = storedEvent.status === "taken" && storedTakenAt.date === takenAt.date;
    // The stored instant may be from another time zone, so an unchanged time must keep it.
    if (isSameDate && storedTakenAt.time === takenAt.time) return { ...event, dose, injectionSite };
    return {
      ...event,
      dose,
      injectionSite,
      actedAt: toInstant(toEpochMs(takenAt, clock.timeZone)),
      actedDate: takenAt.date,
      actedTime: takenAt.time,
      isScheduleReviewed: isSameDate ? event.isScheduleReviewed : undefined,
    };
  });
}

/** Removes what was recorded, so that a scheduled dose is pending or missed again. */
export function clearDose(event: DoseEvent): AppThunk<Promise<void>> {
  return runTransaction((transaction) => transaction.removeRecords("doseEvents", [event]));
}

export function undoDoseChanges(changes: readonly DoseChange[]): AppThunk<Promise<void>> {
  return runTransaction(async (transaction) => {
    const medications = await transaction.readDocument("medications");
    for (const { event, previousEvent } of changes) {
      if (!medications.some(({ id }) => id === event.medicationId)) continue;
      if (previousEvent) await transaction.putRecords("doseEvents", [previousEvent]);
      else await transaction.removeRecords("doseEvents", [event]);
    }
  });
}
