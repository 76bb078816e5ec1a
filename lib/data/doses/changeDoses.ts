import type { DoseEvent } from "@/lib/contracts/medication";
import type { Dose, DoseIdentity } from "@/lib/domain/doses/Dose";
import { findDose } from "@/lib/domain/doses/findDose";
import { getMonthKey } from "@/lib/time/localDate";

import { readClock, type ClockState } from "../clock/clockSlice";
import { runTransaction } from "../storage/runTransaction";
import type { AppThunk } from "../store";

/** What `undoDoseChanges` needs. `previousEvent` is undefined when the dose had no event. */
export type DoseChange = { event: DoseEvent; previousEvent: DoseEvent | undefined };

/** Returns the event to store, or null to leave the dose as it is. */
type EventUpdate = (event: DoseEvent, clock: ClockState) => DoseEvent | null;

/** The event that stores `dose` as it is now. `id` is used when the dose has no event yet. */
export function toDoseEvent({ event, ...dose }: Dose, id: string): DoseEvent {
  return { id, ...event, ...dose };
}

/** Updates the doses in one transaction, and ignores each one that no longer exists. */
export function changeDoses(
  identities: readonly DoseIdentity[],
  updateEvent: EventUpdate,
): AppThunk<Promise<DoseChange[]>> {
  return (dispatch, _getState, { clock, idGenerator }) =>
    dispatch(
      runTransaction(async (transaction) => {
        const clockState = readClock(clock);
        const medications = await transaction.readDocument("medications");
        const changes: DoseChange[] = [];
        for (const identity of identities) {
          const events = await transaction.readPartition("doseEvents", getMonthKey(identity.date));
          const dose = findDose(medications, events, identity, clockState);
          const event = dose && updateEvent(toDoseEvent(dose, idGenerator.createId()), clockState);
          if (!event) continue;
          await transaction.putRecords("doseEvents", [event]);
          changes.push({ event, previousEvent: dose.event });
        }
        return changes;
      }),
    );
}
