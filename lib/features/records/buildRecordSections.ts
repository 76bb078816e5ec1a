import type { Appointment, LabReport } from "@/lib/contracts/records";
import type { StoredReport } from "@/lib/contracts/report";
import { buildAppointmentTimeline } from "@/lib/domain/appointments/appointmentTimeline";
import { sortLabReports } from "@/lib/domain/labs/searchLabReports";
import type { Translate } from "@/lib/i18n/translate";
import type { LocalDate } from "@/lib/time/localDate";

/** Each segment is named after the document that it lists. */
export const RECORD_SEGMENTS = ["labReports", "appointments", "reports"] as const;
export type RecordSegment = (typeof RECORD_SEGMENTS)[number];

export type RecordItem = LabReport | Appointment | StoredReport;
export type RecordSection = { key: string; title?: string; data: RecordItem[] };

export type RecordLists = {
  labReports: LabReport[];
  appointments: Appointment[];
  /** Newest first. */
  reports: StoredReport[];
};

/** The sections of one segment that have rows. */
export function buildRecordSections(
  segment: RecordSegment,
  { labReports, appointments, reports }: RecordLists,
  today: LocalDate,
  t: Translate,
): RecordSection[] {
  const { upcoming, past } = buildAppointmentTimeline(appointments, today);
  const sections: Record<RecordSegment, RecordSection[]> = {
    labReports: [{ key: "labReports", data: sortLabReports(labReports) }],
    appointments: [
      { key: "upcoming", data: upcoming },
      { key: "past", title: t("records.appointments.past"), data: past },
    ],
    reports: [{ key: "reports", data: reports }],
  };
  return sections[segment].filter(({ data }) => data.length > 0);
}
