import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";

import type { Paywall } from "./usePaywall";

export function PaywallFooter({ paywall }: { paywall: Paywall }): ReactElement {
  const t = useTranslate();
  const { offers, selectedPlan, sendRequest, pendingRequest, hasPurchaseFailed, notice } = paywall;
  const price = offers.data?.find(({ plan }) => plan === selectedPlan)?.price;
  return (
    <>
      {notice && <Notice tone={notice.tone} message={notice.message} />}
      {price ? (
        <Button
          label={
            hasPurchaseFailed
              ? t("common.retry")
              : t(`billing.plans.${selectedPlan}.action`, { price })
          }
          isPending={pendingRequest === selectedPlan}
          onPress={() => sendRequest(selectedPlan)}
        />
      ) : null}
      <Button
        variant="text"
        label={t("billing.restore")}
        isPending={pendingRequest === "restore"}
        onPress={() => sendRequest("restore")}
      />
    </>
  );
}
