import { readClock } from "@/lib/data/clock/clockSlice";
import { loadReportSource } from "@/lib/data/reports/loadReportSource";
import { storeReport, type ReportResult } from "@/lib/data/reports/storeReport";
import type { AppThunk } from "@/lib/data/store";
import { getPaperSize } from "@/lib/domain/report/getPaperSize";
import { findRangeProblem } from "@/lib/domain/report/reportRange";
import type { ReportRequest } from "@/lib/domain/report/ReportSource";

import { renderReportHtml } from "./html/renderReportHtml";

/** Creates the PDF and lists it among the past reports. */
export function generateReport(
  request: ReportRequest,
  onPrintStart?: () => void,
): AppThunk<Promise<ReportResult>> {
  return async (dispatch, _getState, { clock, deviceInfo }) => {
    const problem = findRangeProblem(request.range, readClock(clock).today);
    if (problem) throw new RangeError(`Report range is invalid: problem=${problem}`);

    return dispatch(
      storeReport(request.range, async () => {
        const source = await dispatch(loadReportSource(request));
        const paperSize = getPaperSize(deviceInfo.getLocale().regionCode);
        const html = renderReportHtml(source, paperSize);
        onPrintStart?.();
        return { html, paperSize };
      }),
    );
  };
}
