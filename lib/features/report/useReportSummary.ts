import { useEffect, useState } from "react";

import { loadReportSource } from "@/lib/data/reports/loadReportSource";
import { UnreadableDataError } from "@/lib/data/storage/storageErrors";
import { hasSection, type ReportRequest } from "@/lib/domain/report/ReportSource";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useServices } from "@/lib/features/shell/useServices";

import { buildReportSummary, type ReportSummary } from "./buildReportModel";

export type SummaryState =
  { status: "loading" | "unreadable" } | { status: "ready"; summary: ReportSummary };

/** The figures that lead the report. It reads no more than those need. */
export function useReportSummary(request: ReportRequest): SummaryState {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const { startDate, endDate } = request.range;
  const hasMedications = hasSection(request, "medications");
  const requestKey = `${startDate} ${endDate} ${hasMedications}`;
  const [result, setResult] = useState<{ requestKey: string; state: SummaryState }>();

  useEffect(() => {
    let isCurrent = true;
    const setState = (state: SummaryState): void => {
      if (isCurrent) setResult({ requestKey, state });
    };
    const sections = hasMedications ? (["medications"] as const) : [];
    dispatch(loadReportSource({ range: { startDate, endDate }, sections }))
      .then((source) => setState({ status: "ready", summary: buildReportSummary(source) }))
      .catch((error: unknown) => {
        if (!(error instanceof UnreadableDataError)) crashReporter.reportError(error);
        setState({ status: "unreadable" });
      });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, crashReporter, requestKey, startDate, endDate, hasMedications]);

  return result?.requestKey === requestKey ? result.state : { status: "loading" };
}
