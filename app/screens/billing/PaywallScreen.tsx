import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { AlwaysFreeCard } from "@/lib/features/billing/AlwaysFreeCard";
import { buildPlanStatusModel } from "@/lib/features/billing/buildPlanStatusModel";
import { PaywallFooter } from "@/lib/features/billing/PaywallFooter";
import { PlanChoices } from "@/lib/features/billing/PlanChoices";
import { PlanStatusCard } from "@/lib/features/billing/PlanStatusCard";
import { usePaywall } from "@/lib/features/billing/usePaywall";
import { useIsQuotaReadable, useReportQuota } from "@/lib/features/billing/useReportQuota";
import { useTimeZone } from "@/lib/features/shell/storeHooks";
import { UnreadableDataNotice } from "@/lib/features/shell/UnreadableDataNotice";
import { useAction } from "@/lib/features/shell/useAction";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { SectionHeader } from "@/lib/ui/SectionHeader";

const SUBSCRIPTIONS_URL = "https://play.google.com/store/account/subscriptions";

export function PaywallScreen({ navigation }: StackScreenProps<"Paywall">): ReactElement {
  const t = useTranslate();
  const { links } = useServices();
  const timeZone = useTimeZone();
  const quota = useReportQuota();
  const isQuotaReadable = useIsQuotaReadable();
  const paywall = usePaywall(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  const openSubscriptions = useAction(() => links.openUrl(SUBSCRIPTIONS_URL), {
    describeError: () => t("billing.manageFailed"),
  });
  const isPremium = quota.entitlement.status === "premium";

  return (
    <StackScreen
      title={t("billing.title")}
      footer={isPremium ? null : <PaywallFooter paywall={paywall} />}
    >
      {isQuotaReadable ? (
        <PlanStatusCard model={buildPlanStatusModel(quota, timeZone, t)} />
      ) : (
        <UnreadableDataNotice />
      )}
      {!isPremium && (
        <>
          <SectionHeader title={t("billing.plansTitle")} />
          <PlanChoices paywall={paywall} />
        </>
      )}
      {quota.entitlement.status === "premium" && quota.entitlement.plan !== "lifetime" && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t("billing.manage")}
          onPress={openSubscriptions.run}
        />
      )}
      <AlwaysFreeCard />
    </StackScreen>
  );
}
