import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { deleteLabReport } from "@/lib/data/records/recordThunks";
import { LabReportDetails } from "@/lib/features/labs/LabReportDetails";
import { RecordNotFound } from "@/lib/features/records/RecordNotFound";
import { useRecordDeletion } from "@/lib/features/records/useRecordDeletion";
import { useDocument } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";

export function LabReportDetailScreen({
  navigation,
  route,
}: StackScreenProps<"LabReportDetail">): ReactElement {
  const t = useTranslate();
  const { labReportId } = route.params;
  const labReport = useDocument("labReports").find(({ id }) => id === labReportId);
  const deletion = useRecordDeletion("labs", deleteLabReport(labReportId), navigation.goBack);
  const title = t("records.labs.detailTitle");

  if (!labReport) {
    return (
      <StackScreen title={title}>
        <RecordNotFound name="labReports" />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      headerAction={
        <Button
          variant="text"
          label={t("common.edit")}
          onPress={() => navigation.navigate("LabReportEditor", { labReportId })}
        />
      }
    >
      <LabReportDetails
        labReport={labReport}
        onOpenTrend={({ test, drugName }) => navigation.navigate("LabTrend", { test, drugName })}
      />
      <Button variant="destructive" label={t("records.labs.delete")} onPress={deletion.run} />
    </StackScreen>
  );
}
