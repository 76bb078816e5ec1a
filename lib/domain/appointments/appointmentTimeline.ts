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

export function findLastVisit(
  appointments: readonly Appointment[],
  today: LocalDate,
): Appointment | null {
  return buildAppointmentTimeline(appointments, today).past[0] ?? null;
}
