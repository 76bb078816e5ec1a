import {
  medicationClassSchema,
  type Medication,
  type MedicationPhase,
} from "@/lib/contracts/medication";
import { countDaysBetween, type LocalDate } from "@/lib/time/localDate";

import { calculateAdherence, type Adherence } from "../doses/calculateAdherence";
import { isRecorded, MAX_EARLY_DAY_COUNT, type Dose } from "../doses/Dose";
import { findCurrentPhase } from "../doses/findPhase";
import { findTaperProgress, type TaperProgress } from "../doses/findTaperProgress";
import { getMedicationStatus } from "../doses/getMedicationStatus";
import { listDoses } from "../doses/listDoses";
import { listNextDoseDates } from "../doses/listNextDoseDates";
import { listTakenDates } from "./listTakenDates";
import { listCourses, overlapsRange, type Course } from "./medicationHistory";
import type { ReportSource } from "./ReportSource";
import { MAX_COURSE_GAP_DAYS } from "./summarizeSteroidUse";

const STATUS_ORDER = ["current", "planned", "paused", "ended"] as const;
export type TreatmentStatus = (typeof STATUS_ORDER)[number];

/** A medication as it stood on the last day of the report, with its doses in the range. */
export type Treatment = {
  medication: Medication;
  status: TreatmentStatus;
  phase: MedicationPhase | undefined;
  course: Course | undefined;
  /** For an ended medication, as of its last day. */
  taper: TaperProgress | null;
  doses: Dose[];
  adherence: Adherence | null;
  lastTakenDate: LocalDate | undefined;
  /** Only for a report that ends today. */
  nextDoseDate: LocalDate | undefined;
};

/** The doses that may already be recorded ahead of the next one, such as one taken early. */
const NEXT_DOSE_CANDIDATE_COUNT = 3;

function getStatus(
  medication: Medication,
  course: Course | undefined,
  lastTakenDate: LocalDate | undefined,
  { range, today }: ReportSource,
): TreatmentStatus {
  if (range.endDate < today) {
    return course && (course.endDate ?? range.endDate) >= range.endDate ? "current" : "ended";
  }
  const status = getMedicationStatus(medication, today);
  if (status !== "current") return status === "paused" ? "paused" : "ended";
  if (!course || course.startDate <= today) return "current";
  // An interval dose can be taken before its schedule starts.
  const isUnderWay =
    course.phases[0]?.scheduleType === "interval" &&
    lastTakenDate !== undefined &&
    countDaysBetween(lastTakenDate, course.startDate) <= MAX_EARLY_DAY_COUNT;
  return isUnderWay ? "current" : "planned";
}

function findNextDoseDate(medication: Medication, source: ReportSource): LocalDate | undefined {
  if (source.range.endDate < source.today) return undefined;
  return listNextDoseDates(medication, source.today, NEXT_DOSE_CANDIDATE_COUNT).find(
    (date) =>
      !source.doseEvents.some(
        (event) => event.medicationId === medication.id && event.date === date && isRecorded(event),
      ),
  );
}

function buildTreatment(medication: Medication, source: ReportSource): Treatment {
  const { range, today, doseEvents, now, timeZone } = source;
  const courses = listCourses(medication, MAX_COURSE_GAP_DAYS);
  const plannedCourse = courses.find(({ startDate }) => startDate > today);
  const latestCourse = courses.findLast(({ startDate }) => startDate <= range.endDate);
  const hasLatestEnded = !latestCourse || (latestCourse.endDate ?? today) < today;
  const course = (range.endDate === today && hasLatestEnded && plannedCourse) || latestCourse;
  const doses = listDoses([medication], doseEvents, { ...range, now, timeZone });
  const lastTakenDate = listTakenDates([medication], doseEvents).findLast(
    (date) => date <= range.endDate,
  );
  const status = getStatus(medication, course, lastTakenDate, source);
  const taperDates: Partial<Record<TreatmentStatus, LocalDate | undefined>> = {
    current: range.endDate,
    ended: course?.endDate,
  };
  const taperDate = taperDates[status];
  return {
    medication,
    status,
    phase: course ? findCurrentPhase(course, range.endDate) : medication.pausedPhases?.[0],
    course,
    taper: taperDate ? findTaperProgress(medication, taperDate) : null,
    doses,
    adherence: calculateAdherence(doses),
    lastTakenDate,
    nextDoseDate: findNextDoseDate(medication, source),
  };
}

function getSortRank({ status, medication }: Treatment): number {
  const classes = medicationClassSchema.options;
  return STATUS_ORDER.indexOf(status) * classes.length + classes.indexOf(medication.class);
}

/**
 * The medications that were scheduled or taken in the range. A report that ends today also lists
 * those that are paused or yet to start. Current ones come first, led by biologics.
 */
export function listTreatments(source: ReportSource): Treatment[] {
  const { range, today } = source;
  return source.medications
    .map((medication) => buildTreatment(medication, source))
    .filter(
      ({ medication, status, doses }) =>
        doses.length > 0 ||
        listCourses(medication).some((course) => overlapsRange(course, range)) ||
        (range.endDate === today && status !== "ended"),
    )
    .sort((first, second) => getSortRank(first) - getSortRank(second));
}
