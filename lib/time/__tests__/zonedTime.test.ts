import fc from "fast-check";

import { toEpochMs, toInstant, toLocalDate, toLocalDateTime } from "../zonedTime";

const BERLIN = "Europe/Berlin";

test("the local date is not the UTC date late in the evening", () => {
  expect(toLocalDate(Date.parse("2027-01-11T03:00:00Z"), "America/New_York")).toBe("2027-01-10");
});

test("a time that daylight saving skips moves forward by the gap", () => {
  const epochMs = toEpochMs({ date: "2027-03-28", time: "02:30" }, BERLIN);

  expect(toLocalDateTime(epochMs, BERLIN)).toEqual({ date: "2027-03-28", time: "03:30" });
});

test("a repeated time resolves to its first occurrence", () => {
  const epochMs = toEpochMs({ date: "2027-10-31", time: "02:30" }, BERLIN);

  expect(toInstant(epochMs)).toBe("2027-10-31T00:30:00.000Z");
});

test("the cached offsets give the wall clock that Intl gives", () => {
  const timeZones = [BERLIN, "America/Santiago", "Australia/Lord_Howe", "Asia/Kathmandu"];
  const instants = fc.integer({ min: Date.parse("2015-01-01"), max: Date.parse("2035-01-01") });
  fc.assert(
    fc.property(instants, fc.constantFrom(...timeZones), (epochMs, timeZone) => {
      const { date, time } = toLocalDateTime(epochMs, timeZone);
      const expected = new Date(epochMs).toLocaleString("sv-SE", { timeZone }).slice(0, 16);
      expect(`${date} ${time}`).toBe(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
