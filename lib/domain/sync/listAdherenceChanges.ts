import type { ScheduleSnapshot } from "@/lib/contracts/clinicLink";
import type { Medication } from "@/lib/contracts/medication";
import { getLaterDate, type DateRange, type LocalDate } from "@/lib/time/localDate";
import { toLocalDate } from "@/lib/time/zonedTime";

import { getDoseKey, MISSED_AFTER_MS, type Dose } from "../doses/Dose";
import { listDoses } from "../doses/listDoses";

function getScheduleKey({ id, phases }: Medication): string {
  return JSON.stringify([id, phases]);
}

/** The medications of `snapshot` whose schedule `other` does not have. */
function listEditedMedications(snapshot: ScheduleSnapshot, other: ScheduleSnapshot): Medication[] {
  const otherKeys = new Set(other.medications.map(getScheduleKey));
  return snapshot.medications.filter((medication) => !otherKeys.has(getScheduleKey(medication)));
}

function listDifferingDates(
  before: ScheduleSnapshot,
  after: ScheduleSnapshot,
  range: DateRange,
): LocalDate[] {
  const indexDoses = ({ medications, now, timeZone }: ScheduleSnapshot): Map<string, Dose> => {
    const doses = listDoses(medications, [], { ...range, now, timeZone });
    return new Map(doses.map((dose) => [`${getDoseKey(dose)} ${dose.status}`, dose]));
  };
  const [dosesBefore, dosesAfter] = [indexDoses(before), indexDoses(after)];
  return [...dosesBefore, ...dosesAfter]
    .filter(([key]) => dosesBefore.has(key) !== dosesAfter.has(key))
    .map(([, dose]) => dose.date);
}

export function hasScheduleEdit(before: ScheduleSnapshot, after: ScheduleSnapshot): boolean {
  return (
    [...listEditedMedications(before, after), ...listEditedMedications(after, before)].length > 0
  );
}

/**
 * The dates of `range` whose adherence can have changed with no write of a dose event: a dose
 * passed its 12-hour limit, or a schedule was edited. It reads no events, so it also lists a day
 * whose dose was taken in time. Only an edited schedule is compared over the whole range.
 */
export function listAdherenceChanges(
  before: ScheduleSnapshot,
  after: ScheduleSnapshot,
  range: DateRange,
): LocalDate[] {
  const firstPendingDate = toLocalDate(before.now - MISSED_AFTER_MS, before.timeZone);
  const recentRange = { ...range, startDate: getLaterDate(range.startDate, firstPendingDate) };
  const editedDates = listDifferingDates(
    { ...before, medications: listEditedMedications(before, after) },
    { ...after, medications: listEditedMedications(after, before) },
    range,
  );
  return [...new Set([...editedDates, ...listDifferingDates(before, after, recentRange)])].sort();
}
