import type { Appointment, LabReport } from "@/lib/contracts/records";

export function buildLabReport(overrides: Partial<LabReport> = {}): LabReport {
  const { date = "2026-12-18", title = "Stool test" } = overrides;
  const id = `${title.replace(/\W/g, "")}-${date}`;
  return { id, date, title, tags: [], filePaths: [], notes: "", values: [], ...overrides };
}

export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  const { date = "2027-01-19", time = "10:30" } = overrides;
  return {
    id: `appointment-${date}-${time.replace(":", "")}`,
    date,
    time,
    clinicianRole: "Gastroenterologist",
    notes: "",
    questions: [],
    photoPaths: [],
    hasReminder: false,
    ...overrides,
  };
}
