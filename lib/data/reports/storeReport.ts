import type { StoredReport } from "@/lib/contracts/report";
import { createReportPath } from "@/lib/domain/report/createReportPath";
import type { PrintJob } from "@/lib/ports/PdfPrinter";
import type { DateRange } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import { readReportQuota } from "../billing/readReportQuota";
import { runTransaction } from "../storage/runTransaction";
import { SerialQueue } from "../storage/SerialQueue";
import type { AppThunk } from "../store";

export type ReportResult = { status: "created"; report: StoredReport } | { status: "quotaReached" };

type RenderDocument = () => Promise<Omit<PrintJob, "path">>;

/** One report at a time: two would choose the same path, and concurrent prints can hang. */
const reportQueue = new SerialQueue();

function recordReport(report: Omit<StoredReport, "countedFree">): AppThunk<Promise<ReportResult>> {
  return runTransaction(async (transaction): Promise<ReportResult> => {
    const quota = await readReportQuota(transaction, Date.parse(report.createdAt));
    if (!quota.isAllowed) return { status: "quotaReached" };
    const storedReport = { ...report, countedFree: quota.entitlement.status === "free" };
    await transaction.updateDocument("reports", (reports) => [...reports, storedReport]);
    return { status: "created", report: storedReport };
  });
}

/**
 * Prints the document and records it, if the quota allows. The record is what uses a free slot,
 * and it is written last, so a failure uses none and leaves no file.
 */
export function storeReport(
  range: DateRange,
  renderDocument: RenderDocument,
): AppThunk<Promise<ReportResult>> {
  return (dispatch, getState, { clock, idGenerator, mediaStore, pdfPrinter }) =>
    reportQueue.enqueue(async () => {
      const now = clock.getNow();
      const quota = await dispatch(
        runTransaction((transaction) => readReportQuota(transaction, now)),
      );
      if (!quota.isAllowed) return { status: "quotaReached" };

      const document = await renderDocument();
      const filePath = createReportPath(range, getState().storage.documents.reports);
      await pdfPrinter.printToFile({ ...document, path: filePath });

      let result: ReportResult | undefined;
      try {
        result = await dispatch(
          recordReport({
            id: idGenerator.createId(),
            createdAt: toInstant(now),
            rangeStart: range.startDate,
            rangeEnd: range.endDate,
            filePath,
          }),
        );
        return result;
      } finally {
        if (result?.status !== "created") await mediaStore.remove(filePath);
      }
    });
}
