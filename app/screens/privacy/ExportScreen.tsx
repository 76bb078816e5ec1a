import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { describeExportError } from "@/lib/features/backup/describeBackupError";
import { ExportSummary } from "@/lib/features/backup/ExportSummary";
import { ProgressCard } from "@/lib/features/backup/ProgressCard";
import { useExport } from "@/lib/features/backup/useExport";
import { useExportDelivery } from "@/lib/features/backup/useExportDelivery";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { EmptyState } from "@/lib/ui/EmptyState";
import { Notice } from "@/lib/ui/Notice";

export function ExportScreen({ navigation, route }: StackScreenProps<"Export">): ReactElement {
  const t = useTranslate();
  const { kind } = route.params;
  const { state, retryExport } = useExport(kind);
  const delivery = useExportDelivery(kind, () => {
    if (navigation.isFocused()) navigation.goBack();
  });

  const footer = state.status === "ready" && (
    <>
      {delivery.errorMessage !== undefined && (
        <Notice tone="critical" message={delivery.errorMessage} />
      )}
      <Button
        icon="download"
        label={t("backup.export.save")}
        isPending={delivery.isPending}
        onPress={() => delivery.run(state.createdExport, "saveFile")}
      />
      <Button
        variant="secondary"
        icon="share-social"
        label={t("backup.export.share")}
        isDisabled={delivery.isPending}
        onPress={() => delivery.run(state.createdExport, "shareFile")}
      />
    </>
  );

  return (
    <StackScreen title={t(`backup.export.${kind}.title`)} footer={footer}>
      {state.status === "preparing" && (
        <ProgressCard
          title={t(`backup.export.${kind}.preparing`)}
          hint={t("backup.export.keepOpen")}
          fraction={state.fraction}
        />
      )}
      {state.status === "ready" && (
        <ExportSummary kind={kind} createdExport={state.createdExport} />
      )}
      {state.status === "failed" && (
        <EmptyState
          icon="alert-circle"
          tone="caution"
          title={t("backup.export.failedTitle")}
          message={describeExportError(state.error, t)}
        >
          <Button label={t("common.retry")} onPress={retryExport} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
