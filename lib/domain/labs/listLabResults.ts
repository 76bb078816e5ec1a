import { labTestSchema, type LabReport, type LabValue } from "@/lib/contracts/records";
import { compareChronologically, type LocalDate } from "@/lib/time/localDate";

import { groupBy } from "../statistics/groupBy";

/** What a result measures. Two results are comparable only when both fields match. */
export type LabMeasure = Pick<LabValue, "test" | "drugName">;
export type LabResult = LabValue & { date: LocalDate; labReportId: string };
/** `results` is oldest first, and `latest` is its last element. */
export type LabSeries = { key: string; results: LabResult[]; latest: LabResult };

export function getSeriesKey({ test, drugName = "" }: LabMeasure): string {
  return `${test}:${drugName.toLowerCase()}`;
}

/** Oldest first. */
export function listLabResults(labReports: readonly LabReport[]): LabResult[] {
  return labReports
    .flatMap(({ id, date, values }) => values.map((value) => ({ ...value, date, labReportId: id })))
    .sort((first, second) => compareChronologically(first.date, second.date));
}

/** One series for each measure that has a result, in the order of `labTestSchema`, latest drug first. */
export function listLabSeries(labReports: readonly LabReport[]): LabSeries[] {
  const getTestIndex = ({ latest }: LabSeries): number =>
    labTestSchema.options.indexOf(latest.test);
  return [...groupBy(listLabResults(labReports), getSeriesKey)]
    .flatMap(([key, results]) => {
      const latest = results.at(-1);
      return latest ? [{ key, results, latest }] : [];
    })
    .sort(
      (first, second) =>
        getTestIndex(first) - getTestIndex(second) ||
        compareChronologically(second.latest.date, first.latest.date),
    );
}
