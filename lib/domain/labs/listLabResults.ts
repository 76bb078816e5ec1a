import {
  labTestSchema,
  type LabReport,
  type LabTest,
  type LabValue,
} from "@/lib/contracts/records";
import { compareChronologically, type LocalDate } from "@/lib/time/localDate";

export type LabResult = LabValue & { date: LocalDate; labReportId: string };
/** `results` is oldest first, and `latest` is its last element. */
export type LabSeries = { test: LabTest; results: LabResult[]; latest: LabResult };

/** The results of one test, oldest first. */
export function listLabResults(labReports: readonly LabReport[], test: LabTest): LabResult[] {
  return labReports
    .flatMap(({ id, date, values }) =>
      values
        .filter((value) => value.test === test)
        .map((value) => ({ ...value, date, labReportId: id })),
    )
    .sort((first, second) => compareChronologically(first.date, second.date));
}

/** One series for each test that has a result, in the order of `labTestSchema`. */
export function listLabSeries(labReports: readonly LabReport[]): LabSeries[] {
  return labTestSchema.options.flatMap((test) => {
    const results = listLabResults(labReports, test);
    const latest = results.at(-1);
    return latest ? [{ test, results, latest }] : [];
  });
}
