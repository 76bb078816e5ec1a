import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { toEpochMs } from "@/lib/time/zonedTime";
import { buildDailyPhase, buildDoseEvent, buildMedication } from "@/test/medicationBuilders";

import { listDoses } from "../listDoses";

const date = "2027-01-10";

function listDayDoses(medication: Medication, events: DoseEvent[], time: string, timeZone = "UTC") {
  const now = toEpochMs({ date, time }, timeZone);
  return listDoses([medication], events, { startDate: date, endDate: date, timeZone, now });
}

test.each([
  ["19:59", "pending"],
  ["20:00", "missed"],
])("at %s, the 08:00 dose is %s", (time, status) => {
  expect(listDayDoses(buildMedication(), [], time)).toMatchObject([{ status }]);
});

test("a snooze does not move the 12-hour limit", () => {
  const medication = buildMedication();
  const event = buildDoseEvent(medication, date, {
    status: "pending",
    snoozedUntil: `${date}T20:20:00.000Z`,
  });
  expect(listDayDoses(medication, [event], "20:00")).toMatchObject([{ status: "missed" }]);
});

describe("a dose scheduled before the medication was added", () => {
  const medication = buildMedication({ createdAt: `${date}T09:00:00.000Z` });

  test("can still be recorded for 12 hours", () => {
    expect(listDayDoses(medication, [], "09:05")).toMatchObject([{ status: "pending" }]);
  });

  test("is never missed", () => {
    expect(listDayDoses(medication, [], "21:00")).toEqual([]);
  });

  test("is not missed after a flight west, where its time is later than createdAt", () => {
    const addedInUtc = { ...medication, createdLocalTime: { date, time: "09:00" } };
    expect(listDayDoses(addedInUtc, [], "21:00", "America/New_York")).toEqual([]);
  });
});

test("a recorded dose stays, with its amount, when the schedule no longer has it", () => {
  const event = buildDoseEvent(buildMedication(), date, { dose: 50 });
  expect(listDayDoses(buildMedication({ phases: [] }), [event], "09:00")).toMatchObject([
    { status: "taken", dose: 50 },
  ]);
});

test("a snoozed dose goes when the schedule no longer has it", () => {
  const event = buildDoseEvent(buildMedication(), date, { status: "pending" });
  expect(listDayDoses(buildMedication({ phases: [] }), [event], "09:00")).toEqual([]);
});

describe("after a flight from New York to Berlin", () => {
  const medication = buildMedication({ phases: [buildDailyPhase({ times: ["08:00"] })] });

  test("08:00 means 08:00 in Berlin", () => {
    expect(listDayDoses(medication, [], "07:00", "Europe/Berlin")).toMatchObject([
      { scheduledAt: `${date}T07:00:00.000Z` },
    ]);
  });

  test("the dose that was taken in New York is not due again", () => {
    const event = buildDoseEvent(medication, date, { scheduledAt: `${date}T13:00:00.000Z` });
    expect(listDayDoses(medication, [event], "23:30", "Europe/Berlin")).toMatchObject([
      { status: "taken" },
    ]);
  });
});
