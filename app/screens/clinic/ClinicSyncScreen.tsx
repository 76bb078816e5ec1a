import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { ClinicIntroductionCard } from "@/lib/features/clinic/ClinicIntroductionCard";
import { EndedLinkCard } from "@/lib/features/clinic/EndedLinkCard";
import { LinkedClinic } from "@/lib/features/clinic/LinkedClinic";
import { SharedDataSummary } from "@/lib/features/clinic/SharedDataSummary";
import { useDocument, useIsDocumentUnreadable } from "@/lib/features/shell/storeHooks";
import { UnreadableDataNotice } from "@/lib/features/shell/UnreadableDataNotice";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { Notice } from "@/lib/ui/Notice";

export function ClinicSyncScreen({ navigation }: StackScreenProps<"ClinicSync">): ReactElement {
  const t = useTranslate();
  const { clinicBackend } = useServices();
  const link = useDocument("clinicLink");
  const isLinkUnreadable = useIsDocumentUnreadable("clinicLink");
  const isQueueUnreadable = useIsDocumentUnreadable("syncQueue");
  const title = t("clinic.title");

  if (!clinicBackend.isConfigured()) {
    return (
      <StackScreen title={title}>
        <Card>
          <EmptyState
            icon="cloud-offline"
            tone="neutral"
            title={t("clinic.unavailable.title")}
            message={t("clinic.unavailable.message")}
          >
            <Button
              label={t("clinic.unavailable.action")}
              onPress={() => navigation.navigate("ReportBuilder")}
            />
          </EmptyState>
        </Card>
      </StackScreen>
    );
  }

  if (isLinkUnreadable || isQueueUnreadable) {
    return (
      <StackScreen title={title}>
        <Notice tone="neutral" message={t("clinic.unreadable")} />
        <UnreadableDataNotice />
      </StackScreen>
    );
  }

  if (link) {
    return (
      <StackScreen title={title}>
        {link.endState ? <EndedLinkCard link={link} /> : <LinkedClinic link={link} />}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      // The key resets the scroll position, which the linked state would otherwise keep.
      key="consent"
      title={title}
      footer={
        <Button
          label={t("clinic.consent.agree")}
          onPress={() => navigation.navigate("ReferralCode")}
        />
      }
    >
      <ClinicIntroductionCard />
      <SharedDataSummary />
    </StackScreen>
  );
}
