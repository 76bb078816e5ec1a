import type { Report } from "@/lib/contracts/report";
import type { DateRange } from "@/lib/time/localDate";

/**
 * A path that none of `reports` uses. Recipients see the file name, so it names no person or
 * condition. It has no spaces, because Android then fails to derive the MIME type from it.
 */
export function createReportPath(range: DateRange, reports: readonly Report[]): string {
  const usedPaths = new Set(reports.map((report) => report.filePath));
  const pathStem = `reports/Ebbline-report-${range.startDate}-to-${range.endDate}`;
  let path = `${pathStem}.pdf`;
  for (let copyNumber = 2; usedPaths.has(path); copyNumber += 1) {
    path = `${pathStem}-${copyNumber}.pdf`;
  }
  return path;
}
