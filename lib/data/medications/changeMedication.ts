import type { Medication } from "@/lib/contracts/medication";
import { getChangeContextRange, type ChangeContext } from "@/lib/domain/doses/changeSchedule";
import { listDoses } from "@/lib/domain/doses/listDoses";
import { listMonths } from "@/lib/time/localDate";

import { readClock } from "../clock/clockSlice";
import { toDoseEvent } from "../doses/changeDoses";
import { runTransaction } from "../storage/runTransaction";
import type { Transaction } from "../storage/Transaction";
import type { AppThunk } from "../store";

export async function readMedication(
  transaction: Transaction,
  medicationId: string,
): Promise<Medication | undefined> {
  return (await transaction.readDocument("medications")).find(({ id }) => id === medicationId);
}

export function replaceMedication(transaction: Transaction, medication: Medication): Promise<void> {
  return transaction.updateDocument("medications", (medications) =>
    medications.map((stored) => (stored.id === medication.id ? medication : stored)),
  );
}

/** Applies `update` to the stored medication. It does nothing when the medication is gone. */
export function changeMedication(
  medicationId: string,
  update: (medication: Medication, context: ChangeContext) => Medication,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock, idGenerator }) =>
    dispatch(
      runTransaction(async (transaction) => {
        const medication = await readMedication(transaction, medicationId);
        if (!medication) return;

        const clockState = readClock(clock);
        const range = getChangeContextRange(clockState.today);
        const partitions = await Promise.all(
          listMonths(range).map((month) => transaction.readPartition("doseEvents", month)),
        );
        const doses = listDoses([medication], partitions.flat(), { ...range, ...clockState });
        await replaceMedication(transaction, update(medication, { ...clockState, doses }));

        // A missed dose is derived from its phase, which a change from today on can remove.
        const missedEvents = doses
          .filter(({ date, status }) => date === clockState.today && status === "missed")
          .filter(({ scheduleType }) => scheduleType === "daily")
          .map((dose) => toDoseEvent(dose, idGenerator.createId()));
        await transaction.putRecords("doseEvents", missedEvents);
      }),
    );
}
