import { createTranslate } from "@/lib/i18n/translate";

import { formatMetricDifference, formatMetricValue } from "../metricPresentation";

const t = createTranslate("patient");

test.each([
  ["rhr", 66.6, "67 bpm"],
  ["sleepMin", 430, "7 h 10"],
  ["sleepMin", 425, "7 h 05"],
  ["sleepMin", 419.7, "7 h"],
  ["sleepMin", 45, "45 min"],
  ["spo2", 97.24, "97.2%"],
  ["steps", 8600, "8,600"],
  ["temp", 37, "37.0 °C"],
  ["skinTemp", 0.26, "+0.3 °C"],
  ["skinTemp", -0.4, "−0.4 °C"],
  ["skinTemp", -0.01, "0.0 °C"],
  ["rhr", null, "—"],
] as const)("%s %p is formatted as %s", (kind, value, expectedText) => {
  expect(formatMetricValue(kind, value, t)).toBe(expectedText);
});

test("a difference has no sign", () => {
  expect(formatMetricDifference("skinTemp", -0.3, t)).toBe("0.3 °C");
});
