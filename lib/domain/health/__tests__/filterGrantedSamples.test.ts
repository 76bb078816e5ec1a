import { buildHealthSample, buildWearableLink } from "@/test/healthBuilders";

import { filterGrantedSamples } from "../filterGrantedSamples";

const steps = buildHealthSample({ metric: "steps" });
const hrv = buildHealthSample({ metric: "hrv" });

test("a denied metric is left out", () => {
  const link = buildWearableLink({ grantedMetrics: ["steps"] });
  expect(filterGrantedSamples([steps, hrv], link)).toEqual([steps]);
});

test("every metric is left out without a link", () => {
  expect(filterGrantedSamples([steps, hrv], null)).toEqual([]);
});
