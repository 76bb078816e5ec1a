import type { Medication } from "@/lib/contracts/medication";
import {
  buildBiologic,
  buildDailyPhase,
  buildIntervalPhase,
  buildMedication,
} from "@/test/medicationBuilders";

import { MAX_SCHEDULED_COUNT, planReminders } from "../planReminders";

const CLOCK = { now: Date.parse("2027-01-10T09:30:00Z"), timeZone: "UTC", today: "2027-01-10" };
const HOURLY_TIMES = Array.from({ length: 24 }, (_, hour) => `${hour}:00`.padStart(5, "0"));
const HOURLY_MEDICATION = buildMedication({ phases: [buildDailyPhase({ times: HOURLY_TIMES })] });

function planUpcoming(...medications: Medication[]) {
  const sources = {
    medications,
    doseEvents: [],
    appointments: [],
    checkInReminderTime: null,
    hasCheckInToday: false,
  };
  return planReminders(sources, CLOCK).filter(({ triggerAt }) => Date.parse(triggerAt) > CLOCK.now);
}

test("daily doses are planned for 30 days, and a notice replaces the next one", () => {
  expect(planUpcoming(buildMedication()).slice(-2)).toMatchObject([
    { kind: "dose", triggerAt: "2027-02-09T08:00:00.000Z" },
    { kind: "windowEnd", triggerAt: "2027-02-10T08:00:00.000Z" },
  ]);
});

test("a course that ends inside the window has no notice", () => {
  const course = buildMedication({ phases: [buildDailyPhase({ endDate: "2027-01-12" })] });
  expect(planUpcoming(course).map(({ kind }) => kind)).toEqual(["dose", "dose"]);
});

test("a daily medicine that starts after the window has a notice at its first dose", () => {
  const course = buildMedication({ phases: [buildDailyPhase({ startDate: "2027-06-01" })] });
  expect(planUpcoming(course)).toMatchObject([
    { kind: "windowEnd", triggerAt: "2027-06-01T08:00:00.000Z" },
  ]);
});

test("an as-needed medicine has no reminder", () => {
  const phases = [buildDailyPhase({ scheduleType: "asNeeded", times: [] })];
  expect(planUpcoming(buildMedication({ phases }))).toEqual([]);
});

test("an interval dose has its own reminder beside a daily dose at the same time", () => {
  const biologic = buildBiologic({ phases: [buildIntervalPhase({ times: ["08:00"] })] });
  const reminders = planUpcoming(buildMedication(), biologic);
  expect(reminders.filter(({ triggerAt }) => triggerAt.startsWith("2027-01-18"))).toMatchObject([
    { intervalDays: null },
    { intervalDays: 14 },
  ]);
});

test("the plan stops at the alarm limit, and ends with the notice", () => {
  const reminders = planUpcoming(HOURLY_MEDICATION);
  expect(reminders).toHaveLength(MAX_SCHEDULED_COUNT);
  expect(reminders.at(-1)?.kind).toBe("windowEnd");
});

test("a plan at the alarm limit still has the next three doses of an interval medicine", () => {
  const biologic = buildBiologic({ phases: [buildIntervalPhase({ intervalDays: 84 })] });
  const dates = planUpcoming(HOURLY_MEDICATION, biologic)
    .filter((reminder) => reminder.kind === "dose" && reminder.intervalDays === 84)
    .map(({ triggerAt }) => triggerAt.slice(0, 10));
  expect(dates).toEqual(["2027-03-29", "2027-06-21", "2027-09-13"]);
});
