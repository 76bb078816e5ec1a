import { useState, type ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import type { StoredReport } from "@/lib/contracts/report";
import { ReportFooter } from "@/lib/features/report/ReportFooter";
import { ReportPeriodCard } from "@/lib/features/report/ReportPeriodCard";
import { ReportSectionList } from "@/lib/features/report/ReportSectionList";
import { ReportSummaryCard } from "@/lib/features/report/ReportSummaryCard";
import { useReportGeneration } from "@/lib/features/report/useReportGeneration";
import { useReportOptions } from "@/lib/features/report/useReportOptions";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { CreatedReportScreen } from "./CreatedReportScreen";

export function ReportBuilderScreen({
  navigation,
  route,
}: StackScreenProps<"ReportBuilder">): ReactElement {
  const t = useTranslate();
  const options = useReportOptions(route.params?.appointmentId);
  const [createdReport, setCreatedReport] = useState<StoredReport | null>(null);
  const generation = useReportGeneration((result) => {
    if (result.status === "created") setCreatedReport(result.report);
    else navigation.navigate("Paywall");
  });

  if (createdReport) {
    return (
      <CreatedReportScreen report={createdReport} onCreateAnother={() => setCreatedReport(null)} />
    );
  }
  return (
    <StackScreen
      title={t("report.builder.title")}
      footer={<ReportFooter options={options} generation={generation} />}
    >
      <ReportPeriodCard options={options} />
      {options.rangeProblem === null && <ReportSummaryCard request={options.request} />}
      <ReportSectionList options={options} />
    </StackScreen>
  );
}
