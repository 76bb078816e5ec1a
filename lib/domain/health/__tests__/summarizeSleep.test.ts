import type { SleepSession } from "@/lib/contracts/health";
import { buildSleepSession, buildTimeInterval } from "@/test/healthBuilders";

import { summarizeSleep } from "../summarizeSleep";

function listMinutes(...sessions: SleepSession[]) {
  return summarizeSleep(sessions).map(({ date, value }) => [date, value]);
}

test("23:00–03:40 and 23:00–06:00 give 420 minutes on the wake date", () => {
  const minutes = listMinutes(
    buildSleepSession("2027-01-09T23:00", "2027-01-10T03:40"),
    buildSleepSession("2027-01-09T23:00", "2027-01-10T06:00"),
  );
  expect(minutes).toEqual([["2027-01-10", 420]]);
});

test("awake stages are subtracted once, even when two sessions report them", () => {
  const awakeIntervals = [buildTimeInterval("2027-01-10T02:00", "2027-01-10T02:30")];
  const session = buildSleepSession("2027-01-09T23:00", "2027-01-10T06:00", { awakeIntervals });
  expect(listMinutes(session, session)).toEqual([["2027-01-10", 390]]);
});

test("a night that is interrupted before midnight belongs wholly to the wake date", () => {
  const minutes = listMinutes(
    buildSleepSession("2027-01-10T00:15", "2027-01-10T06:15"),
    buildSleepSession("2027-01-09T22:00", "2027-01-09T23:30"),
  );
  expect(minutes).toEqual([["2027-01-10", 450]]);
});

test("a nap adds to its own date", () => {
  const minutes = listMinutes(
    buildSleepSession("2027-01-08T23:00", "2027-01-09T05:00"),
    buildSleepSession("2027-01-09T14:00", "2027-01-09T15:00"),
    buildSleepSession("2027-01-09T23:00", "2027-01-10T07:00"),
  );
  expect(minutes).toEqual([
    ["2027-01-09", 420],
    ["2027-01-10", 480],
  ]);
});

test("a session that is awake throughout gives no reading", () => {
  const awakeIntervals = [buildTimeInterval("2027-01-10T01:00", "2027-01-10T02:00")];
  const session = buildSleepSession("2027-01-10T01:00", "2027-01-10T02:00", { awakeIntervals });
  expect(listMinutes(session)).toEqual([]);
});
