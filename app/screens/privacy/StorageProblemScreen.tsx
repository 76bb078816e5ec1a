import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import {
  discardUnreadableProfile,
  selectIsProfileUnreadable,
} from "@/lib/data/deletion/discardUnreadableProfile";
import { hydrateStorage } from "@/lib/data/storage/loadStorage";
import { useAppDispatch, useAppSelector } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useConfirmation } from "@/lib/features/shell/useConfirmation";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { CenteredScreen } from "@/lib/ui/CenteredScreen";
import { EmptyState } from "@/lib/ui/EmptyState";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { useSnackbar } from "@/lib/ui/Snackbar";

export function StorageProblemScreen({
  navigation,
}: StackScreenProps<"StorageProblem">): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const isProfileUnreadable = useAppSelector(selectIsProfileUnreadable);
  const isNewerVersion = useAppSelector((state) => state.storage.status === "newerVersion");
  const problem = isNewerVersion ? "newerVersion" : "unreadable";

  const retry = useAction(async () => {
    await dispatch(hydrateStorage());
    const isReady = dispatch((_dispatch, getState) => getState().storage.status === "ready");
    showSnackbar(isReady ? null : { text: t("privacy.storageProblem.stillFailing") });
  });
  const resetProfile = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("privacy.storageProblem.resetProfileTitle"),
      message: t("privacy.storageProblem.resetProfileMessage"),
      confirmLabel: t("common.continue"),
    });
    if (isConfirmed) await dispatch(discardUnreadableProfile());
  });

  return (
    <CenteredScreen>
      <EmptyState
        icon={isNewerVersion ? "arrow-up-circle" : "alert-circle"}
        tone="caution"
        title={t(`privacy.storageProblem.${problem}.title`)}
        message={t(`privacy.storageProblem.${problem}.message`)}
      />
      <Button label={t("common.retry")} isPending={retry.isPending} onPress={retry.run} />
      <SectionHeader title={t("privacy.storageProblem.otherOptions")} />
      <ListCard>
        {isProfileUnreadable && (
          <ListRow
            icon="person"
            title={t("privacy.storageProblem.resetProfile")}
            subtitle={t("privacy.storageProblem.resetProfileHint")}
            onPress={resetProfile.run}
          />
        )}
        <ListRow
          icon="folder-open"
          title={t("privacy.restore")}
          subtitle={t("privacy.restoreHint")}
          onPress={() => navigation.navigate("Restore")}
        />
        <ListRow
          icon="trash"
          tone="critical"
          title={t("privacy.deletion.title")}
          subtitle={t("privacy.storageProblem.deleteHint")}
          onPress={() => navigation.navigate("DeleteData")}
        />
      </ListCard>
    </CenteredScreen>
  );
}
