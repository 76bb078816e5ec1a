import type { ReactElement } from "react";

import { StackScreen } from "@/app/navigation/StackScreen";
import type { StoredReport } from "@/lib/contracts/report";
import { formatReportRange } from "@/lib/features/report/formatReportRange";
import { ReportFileRow } from "@/lib/features/report/ReportFileRow";
import { useReportFileAction } from "@/lib/features/report/useReportFileAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { ListCard } from "@/lib/ui/ListCard";

const LISTED_ACTIONS = ["share", "email", "save"] as const;

type Props = { report: StoredReport; onCreateAnother: () => void };

/** Takes the builder's route once the PDF exists, so that Back leaves the flow. */
export function CreatedReportScreen({ report, onCreateAnother }: Props): ReactElement {
  const t = useTranslate();
  const fileAction = useReportFileAction(report);
  return (
    <StackScreen
      title={t("report.ready.title")}
      footer={
        <Button icon="eye" label={t("report.ready.open")} onPress={() => fileAction.run("open")} />
      }
    >
      <Card isHero>
        <EmptyState
          icon="checkmark-circle"
          tone="positive"
          title={t("report.ready.heading")}
          message={t("report.ready.message", { range: formatReportRange(report) })}
        />
      </Card>
      <ListCard>
        {LISTED_ACTIONS.map((action) => (
          <ReportFileRow key={action} action={action} onPress={fileAction.run} />
        ))}
      </ListCard>
      <Button variant="text" label={t("report.ready.createAnother")} onPress={onCreateAnother} />
    </StackScreen>
  );
}
