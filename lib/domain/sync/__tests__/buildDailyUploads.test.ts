import { SKIN_TEMPERATURE_SUFFIX, type HealthSample } from "@/lib/contracts/health";
import { buildCheckIn } from "@/test/checkInBuilders";
import { TODAY } from "@/test/FakeClock";
import { buildHealthSample } from "@/test/healthBuilders";

import { buildDailyUploads } from "../buildDailyUploads";

const NO_SOURCES = { checkIns: [], doses: [], healthSamples: [] };

function buildMetricMeans(...healthSamples: HealthSample[]) {
  return buildDailyUploads([TODAY], { ...NO_SOURCES, healthSamples })[0]?.aggregate?.metricMeans;
}

test("a score of 0 is sent, and unknown values are absent", () => {
  expect(buildDailyUploads([TODAY], { ...NO_SOURCES, checkIns: [buildCheckIn()] })).toStrictEqual([
    { date: TODAY, aggregate: { score: 0, scoreType: "HBI" } },
  ]);
});

test("a day with no entries of its own has no aggregate", () => {
  expect(buildDailyUploads(["2027-01-09"], { ...NO_SOURCES, checkIns: [buildCheckIn()] })).toEqual([
    { date: "2027-01-09", aggregate: null },
  ]);
});

test("a value that the server would refuse is left out", () => {
  const steps = buildHealthSample({ metric: "steps", value: 9_000_000 });

  expect(buildMetricMeans(buildHealthSample(), steps)).toEqual({ rhr: 60 });
});

test("a skin temperature is not sent as a body temperature", () => {
  const sourceDevice = `watch${SKIN_TEMPERATURE_SUFFIX}`;

  expect(
    buildMetricMeans(buildHealthSample({ metric: "temp", value: 33, sourceDevice })),
  ).toBeUndefined();
});
