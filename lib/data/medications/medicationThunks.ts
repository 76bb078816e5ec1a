import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import {
  pauseSchedule,
  replaceSchedule,
  resumeSchedule,
  stopSchedule,
} from "@/lib/domain/doses/changeSchedule";
import { getDoseKey } from "@/lib/domain/doses/Dose";
import type { RescheduleProposal } from "@/lib/domain/doses/intervalDoses";
import { moveDose, type DoseMove } from "@/lib/domain/doses/phaseOperations";
import { findCatalogEntry } from "@/lib/domain/medications/searchCatalog";
import { getMonthKey, type LocalDate } from "@/lib/time/localDate";
import { toInstant, toLocalDateTime } from "@/lib/time/zonedTime";

import { runTransaction, updateDocument } from "../storage/runTransaction";
import type { AppThunk } from "../store";
import { changeMedication, readMedication, replaceMedication } from "./changeMedication";

export type MedicationDraft = Pick<Medication, "name" | "class" | "phases">;

export function addMedication(draft: MedicationDraft): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock, idGenerator }) => {
    const now = clock.getNow();
    const medication: Medication = {
      ...draft,
      id: idGenerator.createId(),
      externalRef: findCatalogEntry(draft.name)?.genericName,
      active: true,
      createdAt: toInstant(now),
      createdLocalTime: toLocalDateTime(now, clock.getTimeZone()),
    };
    return dispatch(updateDocument("medications", (medications) => [...medications, medication]));
  };
}

/** `newPhases` replace the future of the schedule. Without them, the schedule stays as it is. */
export function editMedication(
  medicationId: string,
  details: Pick<Medication, "name" | "class">,
  newPhases?: MedicationPhase[],
): AppThunk<Promise<void>> {
  return changeMedication(medicationId, (medication, context) => ({
    ...(newPhases ? replaceSchedule(medication, newPhases, context) : medication),
    ...details,
    externalRef: findCatalogEntry(details.name)?.genericName,
  }));
}

export function pauseMedication(medicationId: string): AppThunk<Promise<void>> {
  return changeMedication(medicationId, pauseSchedule);
}

export function resumeMedication(medicationId: string, date: LocalDate): AppThunk<Promise<void>> {
  return changeMedication(medicationId, (medication, context) =>
    resumeSchedule(medication, date, context),
  );
}

export function stopMedication(medicationId: string): AppThunk<Promise<void>> {
  return changeMedication(medicationId, stopSchedule);
}

export function moveIntervalDose(medicationId: string, move: DoseMove): AppThunk<Promise<void>> {
  return changeMedication(medicationId, (medication) => ({
    ...medication,
    phases: moveDose(medication.phases, move),
  }));
}

/** Undoes a pause or a stop. A medication that has been deleted since stays deleted. */
export function restoreMedication(medication: Medication): AppThunk<Promise<void>> {
  return runTransaction((transaction) => replaceMedication(transaction, medication));
}

export function answerRescheduleProposal(
  { dose, scheduledNextDate, movedNextDate }: RescheduleProposal,
  movesLaterDoses: boolean,
): AppThunk<Promise<void>> {
  return runTransaction(async (transaction) => {
    const medication = await readMedication(transaction, dose.medicationId);
    const events = await transaction.readPartition("doseEvents", getMonthKey(dose.date));
    const event = events.find((candidate) => getDoseKey(candidate) === getDoseKey(dose));
    if (!medication || !event || event.isScheduleReviewed) return;

    await transaction.putRecords("doseEvents", [{ ...event, isScheduleReviewed: true }]);
    if (!movesLaterDoses) return;
    const move = { date: scheduledNextDate, newDate: movedNextDate, movesLaterDoses };
    await replaceMedication(transaction, {
      ...medication,
      phases: moveDose(medication.phases, move),
    });
  });
}

/** Removes the medication and all of its dose events, or nothing when a month is unreadable. */
export function deleteMedication(medicationId: string): AppThunk<Promise<void>> {
  return runTransaction(async (transaction) => {
    await transaction.updateDocument("medications", (medications) =>
      medications.filter(({ id }) => id !== medicationId),
    );
    for (const month of await transaction.listMonths("doseEvents")) {
      const events = await transaction.readPartition("doseEvents", month);
      await transaction.removeRecords(
        "doseEvents",
        events.filter((event) => event.medicationId === medicationId),
      );
    }
  });
}
