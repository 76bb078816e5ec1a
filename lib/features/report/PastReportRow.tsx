import { useState, type ReactElement } from "react";

import type { StoredReport } from "@/lib/contracts/report";
import { deleteReport } from "@/lib/data/reports/deleteReport";
import { useAppDispatch, useTimeZone, useToday } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useConfirmation } from "@/lib/features/shell/useConfirmation";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTimeFormatter } from "@/lib/features/shell/useTimeFormatter";
import { formatDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { toLocalDateTime } from "@/lib/time/zonedTime";
import { Button } from "@/lib/ui/Button";
import { IconButton } from "@/lib/ui/IconButton";
import { Column } from "@/lib/ui/Layout";
import { ListRow } from "@/lib/ui/ListRow";
import { Sheet } from "@/lib/ui/Sheet";

import { formatReportRange } from "./formatReportRange";
import { ReportFileRow } from "./ReportFileRow";
import { useReportFileAction, type ReportFileAction } from "./useReportFileAction";

const SHEET_ACTIONS = ["open", "share", "email", "save"] as const;

/** A tap opens the PDF. The trailing button offers the other actions. */
export function PastReportRow({ report }: { report: StoredReport }): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const requestConfirmation = useConfirmation();
  const confirmSave = useSaveFeedback();
  const fileAction = useReportFileAction(report);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { date, time } = toLocalDateTime(Date.parse(report.createdAt), useTimeZone());
  const range = formatReportRange(report);

  const deletion = useAction(
    async () => {
      setIsSheetOpen(false);
      const isConfirmed = await requestConfirmation({
        title: t("report.past.deleteTitle"),
        message: t(report.countedFree ? "report.past.deleteCounted" : "report.past.deleteMessage"),
        confirmLabel: t("common.delete"),
      });
      if (!isConfirmed) return;
      await dispatch(deleteReport(report));
      confirmSave({ text: t("report.past.deleted") });
    },
    { describeError: () => t("report.past.deleteFailed") },
  );

  function runSheetAction(action: ReportFileAction): void {
    setIsSheetOpen(false);
    fileAction.run(action);
  }

  return (
    <>
      <ListRow
        icon="document-text"
        title={range}
        subtitle={t("report.past.created", {
          date: formatDate(date, today),
          time: formatTime(time),
        })}
        onPress={() => fileAction.run("open")}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            color="secondary"
            label={t("report.past.moreActions", { range })}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <Sheet title={range} closeLabel={t("common.close")} onClose={() => setIsSheetOpen(false)}>
          <Column gap={0}>
            {SHEET_ACTIONS.map((action) => (
              <ReportFileRow key={action} action={action} onPress={runSheetAction} />
            ))}
          </Column>
          <Button variant="destructive" label={t("report.past.delete")} onPress={deletion.run} />
        </Sheet>
      )}
    </>
  );
}
