import { usePreventRemove } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { ProgressCard } from "@/lib/features/backup/ProgressCard";
import { RestoreChoices } from "@/lib/features/backup/RestoreChoices";
import { RestoreReview } from "@/lib/features/backup/RestoreReview";
import { useRestore } from "@/lib/features/backup/useRestore";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { LoadingState } from "@/lib/ui/LoadingState";
import { Notice } from "@/lib/ui/Notice";

export function RestoreScreen({ navigation }: StackScreenProps<"Restore">): ReactElement {
  const t = useTranslate();
  const { state, errorMessage, hasCurrentData, chooseFile, chooseSnapshot, applySource } =
    useRestore();

  // An entry saved on another screen now would be replaced a moment later.
  usePreventRemove(state.status === "restoring", () => undefined);
  // Reloading storage remounts the navigator, unless React renders the whole reload at once.
  useEffect(() => {
    if (state.status === "restored") navigation.popToTop();
  }, [state.status, navigation]);

  const footer = (state.status === "choosing" || state.status === "reviewing") && (
    <>
      {state.status === "choosing" ? (
        <Button icon="folder-open" label={t("backup.restore.chooseFile")} onPress={chooseFile} />
      ) : (
        <>
          <Button
            label={t(hasCurrentData ? "backup.restore.replaceAction" : "backup.restore.action")}
            onPress={() => applySource(state.source)}
          />
          <Button variant="text" label={t("backup.restore.chooseAnother")} onPress={chooseFile} />
        </>
      )}
    </>
  );

  return (
    <StackScreen title={t("backup.restore.title")} footer={footer}>
      {errorMessage !== undefined && (
        <Notice tone="critical" title={t("backup.restore.errorTitle")} message={errorMessage} />
      )}
      {state.status === "choosing" && <RestoreChoices onChooseSnapshot={chooseSnapshot} />}
      {state.status === "reading" && <LoadingState label={t("backup.restore.reading")} />}
      {state.status === "reviewing" && (
        <RestoreReview source={state.source} hasCurrentData={hasCurrentData} />
      )}
      {state.status === "restoring" && (
        <ProgressCard
          title={t("backup.restore.restoring")}
          hint={t("backup.restore.restoringHint")}
          fraction={state.fraction}
        />
      )}
    </StackScreen>
  );
}
