import type { Appointment, LabReport, LabValue } from "@/lib/contracts/records";
import { addDays } from "@/lib/time/localDate";

import type { SampleContext } from "./SampleContext";

const VISIT_INTERVAL_DAYS = 91;
const CALPROTECTIN_VALUES = [142, 310, 420, 640];

/** The day offsets of a visit each quarter, going back `dayCount` days from `latestOffset`. */
function listVisitOffsets(latestOffset: number, dayCount: number): number[] {
  const length = Math.ceil(dayCount / VISIT_INTERVAL_DAYS);
  return Array.from({ length }, (_, index) => latestOffset - index * VISIT_INTERVAL_DAYS);
}

export function buildSampleLabReports(
  { random, today }: SampleContext,
  dayCount: number,
): LabReport[] {
  const buildReport = (dayOffset: number, title: string, values: LabValue[]): LabReport => ({
    id: random.nextId(),
    date: addDays(today, dayOffset),
    title,
    tags: [title === "Stool test" ? "stool" : "blood"],
    filePaths: [],
    notes: "",
    values,
  });
  return listVisitOffsets(-23, dayCount).flatMap((dayOffset, index) => [
    buildReport(dayOffset, "Stool test", [
      { test: "calprotectin", value: CALPROTECTIN_VALUES[index] ?? 180 },
    ]),
    buildReport(dayOffset - 16, "Blood work", [
      index === 0 ? { test: "crp", value: 5, comparator: "<" } : { test: "crp", value: 14 },
      { test: "hemoglobin", value: index === 0 ? 12.4 : 11.8 },
    ]),
  ]);
}

export function buildSampleAppointments(
  { random, today }: SampleContext,
  dayCount: number,
): Appointment[] {
  const questions = [
    "Could the dose be wearing off in the second week?",
    "What should I do if symptoms return during the taper?",
    "Do I need my iron checked again?",
  ];
  return listVisitOffsets(9, dayCount).map((dayOffset, index) => ({
    id: random.nextId(),
    date: addDays(today, dayOffset),
    time: "10:30",
    clinicianRole: "Gastroenterologist",
    notes: index === 0 ? "" : "Continue the current treatment. Repeat calprotectin in 3 months.",
    questions: index === 0 ? questions : [],
    photoPaths: [],
    hasReminder: true,
  }));
}
