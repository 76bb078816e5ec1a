import fc from "fast-check";

import { addDays } from "@/lib/time/localDate";
import { buildDailyPhase, buildIntervalPhase } from "@/test/medicationBuilders";

import { listNextDoseDates } from "../listNextDoseDates";
import { listScheduledDoses } from "../listScheduledDoses";

const timeZone = "Europe/Berlin";

function listInstants(
  phase: ReturnType<typeof buildDailyPhase>,
  startDate: string,
  endDate = startDate,
) {
  return listScheduledDoses({ phases: [phase] }, { startDate, endDate, timeZone }).map(
    (dose) => dose.scheduledAt,
  );
}

test("keeps Mondays at 20:00 local time across the start of daylight saving", () => {
  expect(listInstants(buildIntervalPhase({ intervalDays: 7 }), "2027-03-22", "2027-03-29")).toEqual(
    ["2027-03-22T19:00:00.000Z", "2027-03-29T18:00:00.000Z"],
  );
});

test("moves a 02:30 dose that daylight saving skips to 03:30", () => {
  expect(listInstants(buildDailyPhase({ times: ["02:30"] }), "2027-03-28")).toEqual([
    "2027-03-28T01:30:00.000Z",
  ]);
});

test("schedules a 02:30 dose that daylight saving repeats once, the first time", () => {
  expect(listInstants(buildDailyPhase({ times: ["02:30"] }), "2027-10-31")).toEqual([
    "2027-10-31T00:30:00.000Z",
  ]);
});

test("includes the end date of a phase and nothing after it", () => {
  const phase = buildDailyPhase({ endDate: "2027-01-02" });
  expect(listInstants(phase, "2026-12-30", "2027-01-05")).toHaveLength(2);
});

test("schedules nothing for an as-needed phase", () => {
  expect(listInstants(buildDailyPhase({ scheduleType: "asNeeded" }), "2027-01-05")).toEqual([]);
});

test("finds the next doses of a 12-week interval, however far ahead", () => {
  const phases = [buildIntervalPhase({ intervalDays: 84 })];
  expect(listNextDoseDates({ phases }, "2027-01-05", 3)).toEqual([
    "2027-03-29",
    "2027-06-21",
    "2027-09-13",
  ]);
});

describe("for any phases, even overlapping ones", () => {
  const dates = fc.nat(330).map((dayCount) => addDays("2027-01-01", dayCount));
  const phaseArbitrary = fc
    .record({
      startDate: dates,
      dayCount: fc.nat(90),
      scheduleType: fc.constantFrom("daily" as const, "interval" as const),
      intervalDays: fc.integer({ min: 1, max: 30 }),
      times: fc.array(fc.constantFrom("00:00", "02:30", "03:30", "23:30"), { maxLength: 4 }),
    })
    .map(({ dayCount, ...phase }) =>
      buildDailyPhase({ ...phase, endDate: addDays(phase.startDate, dayCount) }),
    );
  const medications = fc.record({ phases: fc.array(phaseArbitrary, { maxLength: 4 }) });
  const year = { startDate: "2027-01-01", endDate: "2027-12-31", timeZone };

  test("no two doses share an identity", () => {
    fc.assert(
      fc.property(medications, (medication) => {
        const keys = listScheduledDoses(medication, year).map(({ date, time }) => date + time);
        expect(new Set(keys).size).toBe(keys.length);
      }),
      { seed: 1 },
    );
  });

  test("two adjacent ranges hold the same doses as their union", () => {
    fc.assert(
      fc.property(medications, dates, (medication, date) => {
        expect([
          ...listScheduledDoses(medication, { ...year, endDate: date }),
          ...listScheduledDoses(medication, { ...year, startDate: addDays(date, 1) }),
        ]).toEqual(listScheduledDoses(medication, year));
      }),
      { seed: 1 },
    );
  });
});
