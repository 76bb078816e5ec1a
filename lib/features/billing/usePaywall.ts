import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { Plan } from "@/lib/contracts/entitlement";
import {
  BILLING_TIMEOUT_MS,
  purchasePlan,
  restorePurchase,
  type BillingStatus,
} from "@/lib/data/billing/billingThunks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { PlanOffer } from "@/lib/ports/BillingService";
import { withTimeout } from "@/lib/time/withTimeout";
import type { Tone } from "@/lib/ui/theme/colors";

import { useAppDispatch } from "../shell/storeHooks";
import { useAction } from "../shell/useAction";
import { useSaveFeedback } from "../shell/useSaveFeedback";
import { useServices } from "../shell/useServices";

/** A plan to buy, or the restoring of an earlier purchase. */
type BillingRequest = Plan | "restore";

export type Paywall = {
  offers: UseQueryResult<PlanOffer[]>;
  selectedPlan: Plan;
  selectPlan: (plan: Plan) => void;
  sendRequest: (request: BillingRequest) => void;
  pendingRequest: BillingRequest | null;
  hasPurchaseFailed: boolean;
  /** Why the last request granted nothing. */
  notice: { tone: Tone; message: string } | null;
};

export function usePaywall(onGranted: () => void): Paywall {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const { billing } = useServices();
  const [selectedPlan, selectPlan] = useState<Plan>("annual");
  const [attempt, setAttempt] = useState<{ request: BillingRequest; status?: BillingStatus }>();
  const offers = useQuery({
    queryKey: ["planOffers"],
    queryFn: () => withTimeout(billing.getPlans(), BILLING_TIMEOUT_MS),
  });

  const action = useAction(
    async (request: BillingRequest) => {
      setAttempt({ request });
      const status = await dispatch(
        request === "restore" ? restorePurchase() : purchasePlan(request),
      );
      setAttempt({ request, status });
      if (status !== "purchased" && status !== "restored") return;
      confirmSave({ text: t(`billing.results.${status}`) });
      onGranted();
    },
    { showsErrorInline: true, describeError: () => t("billing.results.notCached") },
  );

  function buildNotice(): Paywall["notice"] {
    if (action.errorMessage) return { tone: "critical", message: action.errorMessage };
    switch (attempt?.status) {
      case "unreachable":
        return { tone: "critical", message: t("billing.results.unreachable") };
      case "pending":
      case "notFound":
      case "unavailable":
        return { tone: "accent", message: t(`billing.results.${attempt.status}`) };
      default:
        return null;
    }
  }

  return {
    offers,
    selectedPlan,
    selectPlan,
    sendRequest: action.run,
    pendingRequest: action.isPending && attempt ? attempt.request : null,
    hasPurchaseFailed: attempt?.status === "unreachable" && attempt.request === selectedPlan,
    notice: buildNotice(),
  };
}
