import { useMemo } from "react";

import type { StoredReport } from "@/lib/contracts/report";
import { useDocument } from "@/lib/features/shell/storeHooks";
import { compareChronologically } from "@/lib/time/localDate";

/** The reports that still have their PDF, newest first. */
export function usePastReports(): StoredReport[] {
  const reports = useDocument("reports");
  return useMemo(
    () =>
      reports
        .filter((report): report is StoredReport => report.filePath !== null)
        .sort((first, second) => compareChronologically(second.createdAt, first.createdAt)),
    [reports],
  );
}
