import type { CheckIn, CustomSymptom, StoolEntry } from "@/lib/contracts/checkIn";
import type { HealthSample } from "@/lib/contracts/health";
import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import type { Profile } from "@/lib/contracts/profile";
import type { Appointment, LabReport } from "@/lib/contracts/records";
import type { DateRange, LocalDate } from "@/lib/time/localDate";

/** The optional parts of a report. One that is not selected is also left off page one. */
export const REPORT_SECTIONS = [
  "questions",
  "symptoms",
  "customSymptoms",
  "medications",
  "adherence",
  "betweenDoses",
  "wearables",
  "labs",
  "dailyLog",
  "notes",
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export type ReportRequest = {
  range: DateRange;
  sections: readonly ReportSection[];
  /** The appointment whose questions are printed. It defaults to the next one. */
  appointmentId?: string | undefined;
};

/** Everything that a report is made from. The collections span `getSourceRanges`, oldest first. */
export type ReportSource = ReportRequest & {
  now: number;
  timeZone: string;
  today: LocalDate;
  profile: Profile;
  customSymptoms: readonly CustomSymptom[];
  medications: readonly Medication[];
  labReports: readonly LabReport[];
  appointments: readonly Appointment[];
  checkIns: readonly CheckIn[];
  stoolEntries: readonly StoolEntry[];
  doseEvents: readonly DoseEvent[];
  /** Granted metrics only. */
  healthSamples: readonly HealthSample[];
};

export function hasSection({ sections }: ReportRequest, ...candidates: ReportSection[]): boolean {
  return candidates.some((section) => sections.includes(section));
}
