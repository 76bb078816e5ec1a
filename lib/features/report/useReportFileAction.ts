import type { StoredReport } from "@/lib/contracts/report";
import { useAction, type Action } from "@/lib/features/shell/useAction";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { useSnackbar } from "@/lib/ui/Snackbar";

import { formatReportRange } from "./formatReportRange";

export type ReportFileAction = "open" | "share" | "email" | "save";

/** Hands the PDF to another app, and says so when that is not possible. */
export function useReportFileAction(report: StoredReport): Action<[ReportFileAction]> {
  const t = useTranslate();
  const showSnackbar = useSnackbar();
  const { fileSharing } = useServices();

  const file = { path: report.filePath, mimeType: "application/pdf" };
  const range = formatReportRange(report);
  const handlers = {
    open: () => fileSharing.openFile(file),
    share: () => fileSharing.shareFile(file),
    email: () =>
      fileSharing.emailFile(file, {
        subject: t("report.email.subject", { range }),
        body: t("report.email.body", { range }),
      }),
    save: () => fileSharing.saveFile(file),
  };

  return useAction(
    async (action: ReportFileAction) => {
      const result = await handlers[action]();
      switch (result) {
        case "saved":
        case "alreadyExists":
        case "noViewer":
        case "noMailApp":
        case "fileMissing":
          showSnackbar({ text: t(`report.file.${result}`) });
      }
    },
    { describeError: () => t("report.file.failed") },
  );
}
