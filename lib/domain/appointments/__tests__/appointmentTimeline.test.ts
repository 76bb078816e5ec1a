import { buildAppointment } from "@/test/recordBuilders";

import { findLastVisit, findNextAppointment } from "../appointmentTimeline";
import { isReminderTimeAhead } from "../isReminderTimeAhead";

const TODAY = "2027-01-10";
const buildOnDates = (...dates: string[]) => dates.map((date) => buildAppointment({ date }));

test("the next appointment is the soonest, in whatever order they were added", () => {
  const appointments = buildOnDates("2027-04-01", "2026-10-20", "2027-01-19");

  expect(findNextAppointment(appointments, TODAY)?.date).toBe("2027-01-19");
});

test("of two on one day, the earlier time is next", () => {
  const appointments = ["14:00", "08:15"].map((time) => buildAppointment({ time }));

  expect(findNextAppointment(appointments, TODAY)?.time).toBe("08:15");
});

test("on the day of a visit, the last visit is still the one before it", () => {
  const appointments = buildOnDates("2026-07-01", TODAY, "2026-10-20");

  expect(findLastVisit(appointments, TODAY, null)?.date).toBe("2026-10-20");
});

test.each([
  ["gastroenterologist", "2026-10-20"],
  ["Surgeon", "2027-01-04"],
])("before an appointment with a %s, the last visit is on %s", (clinicianRole, expectedDate) => {
  const appointments = [
    buildAppointment({ date: "2026-10-20", clinicianRole: "Gastroenterologist" }),
    buildAppointment({ date: "2027-01-04", clinicianRole: "Infusion clinic" }),
  ];
  const nextVisit = buildAppointment({ clinicianRole });

  expect(findLastVisit(appointments, TODAY, nextVisit)?.date).toBe(expectedDate);
});

test("past visits alone give no next appointment", () => {
  expect(findNextAppointment(buildOnDates("2027-01-09"), TODAY)).toBeNull();
});

test.each([
  ["2027-01-10T17:59:00+01:00", true],
  ["2027-01-10T18:00:00+01:00", false],
])("at %s, a reminder for tomorrow can still fire: %s", (instant, expected) => {
  expect(isReminderTimeAhead("2027-01-11", Date.parse(instant), "Europe/Berlin")).toBe(expected);
});
