import { useState, type ReactElement } from "react";

import { StackScreen } from "@/app/navigation/StackScreen";
import { useDocument, useIsDocumentUnreadable, useProfile } from "@/lib/features/shell/storeHooks";
import { UnreadableDataNotice } from "@/lib/features/shell/UnreadableDataNotice";
import { HealthConnectUnavailable } from "@/lib/features/wearables/HealthConnectUnavailable";
import { LinkStatusCard } from "@/lib/features/wearables/LinkStatusCard";
import { MetricAccessList } from "@/lib/features/wearables/MetricAccessList";
import { MetricPurposeList } from "@/lib/features/wearables/MetricPurposeList";
import { useHealthAvailability } from "@/lib/features/wearables/useHealthAvailability";
import { useWearableActions } from "@/lib/features/wearables/useWearableActions";
import { WearableIntroduction } from "@/lib/features/wearables/WearableIntroduction";
import { WearerQuestion, type Wearer } from "@/lib/features/wearables/WearerQuestion";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { LoadingState } from "@/lib/ui/LoadingState";

export function WearableSetupScreen(): ReactElement {
  const t = useTranslate();
  const title = t("settings.wearable");
  const isCaregiver = useProfile().role === "caregiver";
  const link = useDocument("wearableLink");
  const isLinkUnreadable = useIsDocumentUnreadable("wearableLink");
  const { status, refresh } = useHealthAvailability();
  const actions = useWearableActions();
  const [wearer, setWearer] = useState<Wearer | null>(isCaregiver ? null : "patient");

  if (isLinkUnreadable || status === "loading") {
    return (
      <StackScreen title={title}>
        {isLinkUnreadable ? <UnreadableDataNotice /> : <LoadingState label={t("common.loading")} />}
      </StackScreen>
    );
  }

  if (link) {
    // The key resets the scroll position on linking and unlinking.
    return (
      <StackScreen key="linked" title={title}>
        {status === "available" ? (
          <LinkStatusCard link={link} actions={actions} />
        ) : (
          <HealthConnectUnavailable status={status} onRetry={refresh} />
        )}
        <MetricAccessList link={link} />
        <Button
          variant="destructive"
          label={t("wearables.unlink.action")}
          isPending={actions.unlink.isPending}
          onPress={actions.unlink.run}
        />
      </StackScreen>
    );
  }

  if (status !== "available") {
    return (
      <StackScreen title={title}>
        <HealthConnectUnavailable status={status} onRetry={refresh} />
        {status === "notInstalled" && <MetricPurposeList />}
      </StackScreen>
    );
  }

  const footer = (
    <Button
      label={t("wearables.link")}
      isDisabled={wearer !== "patient"}
      isPending={actions.link.isPending}
      onPress={actions.link.run}
    />
  );
  return (
    <StackScreen title={title} footer={footer}>
      {isCaregiver && <WearerQuestion wearer={wearer} onChange={setWearer} />}
      <WearableIntroduction />
      <MetricPurposeList />
    </StackScreen>
  );
}
