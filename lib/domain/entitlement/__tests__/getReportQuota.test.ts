import type { Report } from "@/lib/contracts/report";
import { DAY_MS } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import { getReportQuota } from "../getReportQuota";

const NOW = Date.parse("2028-06-10T08:30:00Z");

function buildReport(ageDays: number, overrides: Partial<Report> = {}): Report {
  return {
    id: `report-${ageDays}`,
    createdAt: toInstant(NOW - ageDays * DAY_MS),
    rangeStart: "2027-01-01",
    rangeEnd: "2027-01-10",
    filePath: "reports/report.pdf",
    countedFree: true,
    ...overrides,
  };
}

const getFreeQuota = (reports: Report[], now = NOW) =>
  getReportQuota({ trial: null, premiumGrant: null, reports, now });

test("the free plan starts with two reports and no refill date", () => {
  expect(getFreeQuota([])).toMatchObject({ isAllowed: true, freeReportsLeft: 2, refillAt: null });
});

test("two counted reports block the next until the older one is 365 days old", () => {
  expect(getFreeQuota([buildReport(10), buildReport(300)])).toMatchObject({
    isAllowed: false,
    refillAt: toInstant(NOW + 65 * DAY_MS),
  });
});

test("a slot is still taken one millisecond before 365 days", () => {
  expect(getFreeQuota([buildReport(365), buildReport(10)], NOW - 1).isAllowed).toBe(false);
});

test("a slot refills at exactly 365 days, also across a leap day", () => {
  expect(getFreeQuota([buildReport(365), buildReport(10)])).toMatchObject({
    isAllowed: true,
    freeReportsLeft: 1,
  });
});

test("a report from the trial or from premium takes no slot", () => {
  expect(getFreeQuota([buildReport(1, { countedFree: false })]).freeReportsLeft).toBe(2);
});

test("a deleted report keeps its slot", () => {
  expect(getFreeQuota([buildReport(1, { filePath: null })]).freeReportsLeft).toBe(1);
});

test("with three counted reports, the refill date is when only one still counts", () => {
  expect(getFreeQuota([buildReport(300), buildReport(200), buildReport(100)])).toMatchObject({
    freeReportsLeft: 0,
    refillAt: toInstant(NOW + 165 * DAY_MS),
  });
});

test("setting the clock back frees no slot", () => {
  expect(getFreeQuota([buildReport(1), buildReport(2)], NOW - 400 * DAY_MS).isAllowed).toBe(false);
});

test.each([
  ["the trial", { trial: { trialStart: toInstant(NOW) }, premiumGrant: null }],
  ["premium", { trial: null, premiumGrant: { plan: "lifetime" } }],
] as const)("%s allows a report with no free slot left", (_name, entitlement) => {
  const reports = [buildReport(1), buildReport(2)];

  expect(getReportQuota({ ...entitlement, reports, now: NOW }).isAllowed).toBe(true);
});
