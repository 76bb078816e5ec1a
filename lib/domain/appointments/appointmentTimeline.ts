import type { Appointment } from "@/lib/contracts/records";
import { compareChronologically, type LocalDate } from "@/lib/time/localDate";

/** `upcoming` is soonest first and `past` is latest first. */
export type AppointmentTimeline = { upcoming: Appointment[]; past: Appointment[] };

/**
 * An appointment is upcoming until its day ends. Clinics run late, and a report made in the waiting
 * room must still cover the time since the previous visit.
 */
export function buildAppointmentTimeline(
  appointments: readonly Appointment[],
  today: LocalDate,
): AppointmentTimeline {
  const sorted = [...appointments].sort((first, second) =>
    compareChronologically(`${first.date} ${first.time}`, `${second.date} ${second.time}`),
  );
  return {
    upcoming: sorted.filter(({ date }) => date >= today),
    past: sorted.filter(({ date }) => date < today).reverse(),
  };
}

export function findNextAppointment(
  appointments: readonly Appointment[],
  today: LocalDate,
): Appointment | null {
  return buildAppointmentTimeline(appointments, today).upcoming[0] ?? null;
}

/**
 * The latest past appointment with the clinician of `nextVisit`, or else the latest of all. An
 * infusion last week must not shorten the report for a doctor who was last seen months ago.
 */
export function findLastVisit(
  appointments: readonly Appointment[],
  today: LocalDate,
  nextVisit: Appointment | null,
): Appointment | null {
  const { past } = buildAppointmentTimeline(appointments, today);
  const role = nextVisit?.clinicianRole.toLowerCase();
  return past.find(({ clinicianRole }) => clinicianRole.toLowerCase() === role) ?? past[0] ?? null;
}

/** The appointment that a report is for: the one with `appointmentId`, or else the next one. */
export function findReportAppointment(
  appointments: readonly Appointment[],
  today: LocalDate,
  appointmentId: string | undefined,
): Appointment | null {
  return (
    appointments.find(({ id }) => id === appointmentId) ?? findNextAppointment(appointments, today)
  );
}
