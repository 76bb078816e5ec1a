import { buildHealthSeries } from "@/test/healthBuilders";

import { selectComparableSeries } from "../comparableSeries";

test("one stray sample of another app does not replace the series", () => {
  const watchSamples = buildHealthSeries("rhr", [60, 61, 62], { endDate: "2027-01-09" });
  const samples = [...watchSamples, ...buildHealthSeries("rhr", [70], { sourceDevice: "ring" })];
  expect(selectComparableSeries(samples, "rhr").samples).toEqual(watchSamples);
});

test("a new app takes over with its fourth sample", () => {
  const oldSamples = buildHealthSeries("rhr", Array(30).fill(60), { endDate: "2027-01-06" });
  const newSamples = buildHealthSeries("rhr", [70, 70, 70, 70], { sourceDevice: "ring" });
  expect(selectComparableSeries([...newSamples, ...oldSamples], "rhr").samples).toEqual(newSamples);
});

test("a series of skin temperatures has its own kind", () => {
  const samples = buildHealthSeries("temp", [0.1], { sourceDevice: "watch#skin" });
  expect(selectComparableSeries(samples, "temp").kind).toBe("skinTemp");
});
