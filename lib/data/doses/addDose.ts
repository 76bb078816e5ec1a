import type { DoseEvent, Medication, ScheduleType } from "@/lib/contracts/medication";
import { getDoseKey, type DoseIdentity } from "@/lib/domain/doses/Dose";
import { listScheduledDoses } from "@/lib/domain/doses/listScheduledDoses";
import { getMonthKey } from "@/lib/time/localDate";
import { toEpochMs, toInstant, type LocalTime } from "@/lib/time/zonedTime";

import { runTransaction } from "../storage/runTransaction";
import type { AppThunk } from "../store";
import type { DoseChange } from "./changeDoses";

/** `date` and `time` are those at which the dose was taken. */
export type UnscheduledDose = DoseIdentity &
  Pick<DoseEvent, "dose" | "unit" | "injectionSite"> & { scheduleType: ScheduleType };

/** A date has at most one interval dose, so a new one takes the identity of the existing one. */
function getIdentityTime(
  medication: Medication,
  events: readonly DoseEvent[],
  { date, time, scheduleType }: UnscheduledDose,
  timeZone: string,
): LocalTime {
  if (scheduleType !== "interval") return time;
  const existingDose =
    events.find((event) => event.medicationId === medication.id && event.date === date) ??
    listScheduledDoses(medication, { startDate: date, endDate: date, timeZone })[0];
  return existingDose?.time ?? time;
}

/** Records an as-needed dose, or an interval dose from before the medication was added. */
export function addDose(dose: UnscheduledDose): AppThunk<Promise<DoseChange[]>> {
  return (dispatch, _getState, { clock, idGenerator }) =>
    dispatch(
      runTransaction(async (transaction) => {
        const medications = await transaction.readDocument("medications");
        const medication = medications.find(({ id }) => id === dose.medicationId);
        if (!medication) return [];

        const timeZone = clock.getTimeZone();
        const events = await transaction.readPartition("doseEvents", getMonthKey(dose.date));
        const identity = { ...dose, time: getIdentityTime(medication, events, dose, timeZone) };
        const previousEvent = events.find((event) => getDoseKey(event) === getDoseKey(identity));
        const event: DoseEvent = {
          ...identity,
          id: previousEvent?.id ?? idGenerator.createId(),
          status: "taken",
          scheduledAt: toInstant(toEpochMs(identity, timeZone)),
          actedAt: toInstant(toEpochMs(dose, timeZone)),
          actedDate: dose.date,
          actedTime: dose.time,
        };
        await transaction.putRecords("doseEvents", [event]);
        return [{ event, previousEvent }];
      }),
    );
}
