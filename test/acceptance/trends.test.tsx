import { fireEvent, screen } from "@testing-library/react-native";

import type { StorageSeed } from "@/dev/samples/seedStorage";
import { HEALTH_METRICS } from "@/lib/contracts/health";
import { getPartitionKey } from "@/lib/data/storage/registry";
import { addDays, listDates } from "@/lib/time/localDate";

import { buildCheckIn } from "../checkInBuilders";
import { TODAY } from "../FakeClock";
import { buildShiftedSeries, buildWearableLink } from "../healthBuilders";
import { buildBiologic, buildDoseEvent, buildIntervalPhase } from "../medicationBuilders";
import { openTab, pressButton, pressRole, renderApp, startApp } from "../renderApp";
import { createSeededServices } from "../startStore";

const SCORE_CHART = { name: /^Harvey-Bradshaw Index chart/ };
const CYCLE_CHART = { name: /^Chart of the average score on each day after a dose of Adalimumab/ };
const GAPPED_CHECK_INS = [
  buildCheckIn({ date: "2027-01-07", liquidStools: 8 }),
  buildCheckIn({ liquidStools: 6 }),
];

async function openTrends(seed: StorageSeed = {}) {
  await renderApp(seed);
  await openTab("Trends");
}

function touchChart(query: { name: RegExp }, x: number) {
  const nativeEvent = { locationX: x, pageX: x };
  fireEvent(screen.getByRole("img", query), "responderGrant", { nativeEvent });
}

/** Full 14-day cycles that end today, with HBI 2 and then 6 in the last four days. */
function buildCycleSeed(cycleCount: number) {
  const startDate = addDays(TODAY, 1 - 14 * cycleCount);
  const biologic = buildBiologic({ phases: [buildIntervalPhase({ startDate })] });
  const dates = listDates({ startDate, endDate: TODAY });
  return {
    medications: [biologic],
    doseEvents: dates
      .filter((_, index) => index % 14 === 0)
      .map((date) => buildDoseEvent(biologic, date)),
    checkIns: dates.map((date, index) =>
      buildCheckIn({ date, liquidStools: index % 14 < 10 ? 2 : 6 }),
    ),
  };
}

test("acceptance 8: a denied HRV permission hides that chart and shows the others", async () => {
  await openTrends({
    checkIns: GAPPED_CHECK_INS,
    healthSamples: [...buildShiftedSeries("hrv", 48), ...buildShiftedSeries("rhr", 60)],
    wearableLink: buildWearableLink({
      grantedMetrics: HEALTH_METRICS.filter((metric) => metric !== "hrv"),
    }),
  });

  expect(screen.queryByText("Heart rate variability")).toBeNull();
  expect(screen.getByRole("button", { name: /^Resting heart rate. Average 60 bpm/ })).toBeVisible();
  expect(screen.getByRole("img", SCORE_CHART)).toBeVisible();
});

test("acceptance 11: two cycles of a 14-day biologic show a per-day chart", async () => {
  await openTrends(buildCycleSeed(2));

  expect(screen.getByRole("img", CYCLE_CHART)).toBeVisible();
  expect(screen.getByText(/^Scores were higher in the last 4 days .* 6 .* 2 /)).toBeVisible();
});

test("one cycle shows progress, not a chart", async () => {
  await openTrends(buildCycleSeed(1));

  expect(screen.getByText("1 of 2 full cycles")).toBeVisible();
  expect(screen.queryByRole("img", CYCLE_CHART)).toBeNull();
});

test("the check-ins before a late dose are the last bar, labeled overdue", async () => {
  const seed = buildCycleSeed(3);
  const doseEvents = seed.doseEvents.map((event, index) =>
    index === 1 ? { ...event, actedDate: addDays(event.date, 3) } : event,
  );
  await openTrends({ ...seed, doseEvents });

  touchChart(CYCLE_CHART, 320);

  expect(screen.getByText("Average 2 · Overdue · 3 check-ins")).toBeVisible();
});

test("scores 8, none, none, 6 average 7 over 2 of 4 days", async () => {
  await openTrends({ checkIns: GAPPED_CHECK_INS });

  expect(screen.getByText("Average 7 over 2 of 4 days")).toBeVisible();
});

test.each([
  [320, "HBI 6, mild · Today"],
  [265, "Nothing recorded · Yesterday"],
])("a touch at x=%i shows %s", async (x, expectedText) => {
  await openTrends({ checkIns: GAPPED_CHECK_INS });
  await pressRole("radio", "Period: 7 days");

  touchChart(SCORE_CHART, x);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("a touch that becomes a scroll shows no value", async () => {
  await openTrends({ checkIns: GAPPED_CHECK_INS });
  touchChart(SCORE_CHART, 320);

  fireEvent(screen.getByRole("img", SCORE_CHART), "responderTerminate");

  expect(screen.queryByText("HBI 6, mild · Today")).toBeNull();
});

test("one year includes months that startup does not load", async () => {
  const recentCheckIns = buildCycleSeed(1).checkIns;
  const oldCheckIn = buildCheckIn({ date: "2026-01-11", liquidStools: 16 });
  await openTrends({ checkIns: [oldCheckIn, ...recentCheckIns] });

  await pressRole("radio", "Period: 1 year");

  expect(await screen.findByText("Average 4 over 15 of 365 days")).toBeVisible();
});

test("the score is compared with the period before", async () => {
  await openTrends({ checkIns: buildCycleSeed(1).checkIns });

  await pressRole("radio", "Period: 7 days");

  expect(screen.getByText("Up from 2 in the 7 days before")).toBeVisible();
});

test("after a change of condition each index has its own chart", async () => {
  const colitisCheckIn = buildCheckIn({ date: "2027-01-08", scoreType: "SCCAI", blood: 1 });
  await openTrends({ checkIns: [...GAPPED_CHECK_INS, colitisCheckIn] });

  expect(screen.getByRole("img", { name: /^Harvey-Bradshaw.*Average 7 / })).toBeVisible();
  expect(screen.getByRole("img", { name: /^Simple Clinical.*Average 1 / })).toBeVisible();
});

test("an unreadable month shows a notice instead of an average", async () => {
  const services = await createSeededServices({ checkIns: GAPPED_CHECK_INS });
  await services.keyValueStore.multiSet([[getPartitionKey("checkIns", "2026-12"), "{"]]);
  await startApp(services);

  await openTab("Trends");

  expect(screen.getByText(/^Some entries in this period can’t be read/)).toBeVisible();
  expect(screen.queryByText(/^Average/)).toBeNull();
});

test("a tile opens its chart and its days", async () => {
  await openTrends({ checkIns: [buildCheckIn({ pain: 2 })] });

  await pressButton(/^Belly pain/);

  expect(screen.getByRole("img", { name: /^Belly pain chart/ })).toBeVisible();
  expect(screen.getByRole("button", { name: /Today.*Moderate/ })).toBeVisible();
});

test("with no data, Trends offers a check-in and a watch", async () => {
  await openTrends();

  expect(screen.getByText("No check-ins in this period")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Link a watch/ })).toBeVisible();
});
