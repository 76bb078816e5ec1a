import type { LabValue } from "@/lib/contracts/records";
import { listLabSeries } from "@/lib/domain/labs/listLabResults";
import { createTranslate } from "@/lib/i18n/translate";
import { buildLabReport } from "@/test/recordBuilders";

import { buildLabTrendModel } from "../buildLabTrendModel";

function buildModel(valuesByDate: Record<string, LabValue>) {
  const labReports = Object.entries(valuesByDate).map(([date, labValue]) =>
    buildLabReport({ date, values: [labValue] }),
  );
  return buildLabTrendModel(
    listLabSeries(labReports)[0]!,
    "2027-01-10",
    createTranslate("patient"),
  );
}

test("the latest result is the one with the latest date, not the one added last", () => {
  const model = buildModel({
    "2026-12-18": { test: "calprotectin", value: 142 },
    "2026-09-18": { test: "calprotectin", value: 310 },
  });

  expect(model).toMatchObject({
    valueText: "142",
    change: { label: "Down from 310", tone: "positive" },
  });
});

test("a fall in hemoglobin is not shown as good news", () => {
  const model = buildModel({
    "2026-09-18": { test: "hemoglobin", value: 12.4 },
    "2026-12-18": { test: "hemoglobin", value: 9.1 },
  });

  expect(model.change).toEqual({ label: "Down from 12.4", tone: "neutral" });
});

test("a touched point keeps its comparator", () => {
  const model = buildModel({
    "2026-09-18": { test: "crp", value: 5, comparator: "<" },
    "2026-12-18": { test: "crp", value: 14 },
  });

  expect(model.chart?.labels.describePoint(0)).toEqual({
    title: "<5 mg/L",
    detail: "Sep 18, 2026",
  });
});

test("a single result has no chart and no change", () => {
  const model = buildModel({ "2026-12-18": { test: "ferritin", value: 38 } });

  expect(model).toMatchObject({ valueText: "38", change: null, chart: null });
});
