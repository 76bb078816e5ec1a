import { toEpochMs } from "@/lib/time/zonedTime";
import { buildDailyPhase, buildIntervalPhase } from "@/test/medicationBuilders";

import { suggestResumeDate, type ChangeContext } from "../changeSchedule";

/** Wednesday 2027-02-03. */
function buildContext(time: string): ChangeContext {
  const [today, timeZone] = ["2027-02-03", "Europe/Berlin"];
  return { doses: [], today, timeZone, now: toEpochMs({ date: today, time }, timeZone) };
}

test("is today while today's dose can still be taken", () => {
  expect(suggestResumeDate([buildDailyPhase()], buildContext("09:30"))).toBe("2027-02-03");
});

test("is tomorrow when today's dose would be missed at once", () => {
  expect(suggestResumeDate([buildDailyPhase()], buildContext("21:00"))).toBe("2027-02-04");
});

test("keeps the weekday of a weekly dose", () => {
  const mondays = buildIntervalPhase({ intervalDays: 7 });
  expect(suggestResumeDate([mondays], buildContext("09:30"))).toBe("2027-02-08");
});

test("keeps the date of a dose that is still ahead", () => {
  const phase = buildIntervalPhase({ startDate: "2027-03-01", intervalDays: 56 });
  expect(suggestResumeDate([phase], buildContext("09:30"))).toBe("2027-03-01");
});
