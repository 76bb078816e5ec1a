import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import {
  addDays,
  compareChronologically,
  type DateRange,
  type LocalDate,
} from "@/lib/time/localDate";

import { getChangeContextRange } from "./changeSchedule";
import { getTakenDate, type Dose } from "./Dose";
import { getMedicationStatus, type MedicationStatus } from "./getMedicationStatus";
import {
  findNextOpenDate,
  findOverdueDose,
  findRescheduleProposal,
  type RescheduleProposal,
} from "./intervalDoses";
import { listDoses } from "./listDoses";

/** Startup loads at least this many days of dose events. */
const RECENT_DAY_COUNT = 90;

export type DoseClock = { now: number; today: LocalDate; timeZone: string };

/** A medication as it stands now. */
export type MedicationState = {
  medication: Medication;
  status: MedicationStatus;
  /** In time order: yesterday to tomorrow, or `getRecentDoseRange` for an interval schedule. */
  doses: Dose[];
  overdueDose: Dose | undefined;
  nextOpenDate: LocalDate | undefined;
  proposal: RescheduleProposal | undefined;
};

export function getRecentDoseRange(today: LocalDate): DateRange {
  return { ...getChangeContextRange(today), startDate: addDays(today, 1 - RECENT_DAY_COUNT) };
}

/** `eventRange` is the range for which `doseEvents` is complete. */
export function buildMedicationStates(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
  clock: DoseClock,
  eventRange: DateRange = getRecentDoseRange(clock.today),
): MedicationState[] {
  const { today } = clock;
  const eventsByMedicationId = groupBy(doseEvents, (event) => event.medicationId);
  // Only an interval dose is overdue for days, or recorded days early.
  const dailyRange = { startDate: addDays(today, -1), endDate: addDays(today, 1) };
  return medications.map((medication) => {
    const hasInterval = medication.phases.some((phase) => phase.scheduleType === "interval");
    const range = hasInterval ? eventRange : dailyRange;
    const events = eventsByMedicationId.get(medication.id) ?? [];
    const doses = listDoses([medication], events, { ...range, ...clock });
    return {
      medication,
      status: getMedicationStatus(medication, today),
      doses,
      overdueDose: findOverdueDose(medication, doses, today),
      nextOpenDate: findNextOpenDate(medication, doses, today),
      proposal: findRescheduleProposal(medication, doses, today),
    };
  });
}

function belongsToToday(dose: Dose, today: LocalDate): boolean {
  if (dose.date === today) return true;
  if (dose.status === "pending") return dose.date < today;
  return dose.scheduleType === "interval" && !!dose.event && getTakenDate(dose.event) === today;
}

/** Today's doses, with earlier ones that are still open and interval doses recorded today. */
export function listTodayDoses(
  states: readonly MedicationState[],
  today: LocalDate,
): { state: MedicationState; dose: Dose }[] {
  return states
    .flatMap((state) =>
      state.doses
        .filter((dose) => dose === state.overdueDose || belongsToToday(dose, today))
        .map((dose) => ({ state, dose })),
    )
    .sort((first, second) =>
      compareChronologically(first.dose.scheduledAt, second.dose.scheduledAt),
    );
}
