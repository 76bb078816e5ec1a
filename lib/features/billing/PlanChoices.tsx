import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { ChoiceRow } from "@/lib/ui/ChoiceRow";
import { EmptyState } from "@/lib/ui/EmptyState";
import { Column } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { LoadingState } from "@/lib/ui/LoadingState";
import { Notice } from "@/lib/ui/Notice";

import type { Paywall } from "./usePaywall";

export function PlanChoices({ paywall }: { paywall: Paywall }): ReactElement {
  const t = useTranslate();
  const { offers, selectedPlan, selectPlan } = paywall;

  if (offers.isPending) return <LoadingState label={t("billing.loadingPlans")} />;
  if (offers.isError) {
    return (
      <Card>
        <EmptyState
          icon="cloud-offline"
          tone="caution"
          title={t("billing.plansUnreachable")}
          message={t("billing.plansUnreachableHint")}
        >
          <Button label={t("common.retry")} onPress={() => void offers.refetch()} />
        </EmptyState>
      </Card>
    );
  }
  const pricedOffers = offers.data.flatMap(({ plan, price }) => (price ? [{ plan, price }] : []));
  if (pricedOffers.length === 0) {
    return (
      <>
        <Notice tone="accent" message={t("billing.notOnSale")} />
        <ListCard>
          {offers.data.map(({ plan }) => (
            <ListRow
              key={plan}
              title={t(`billing.plans.${plan}.name`)}
              subtitle={t(`billing.plans.${plan}.terms`)}
            />
          ))}
        </ListCard>
      </>
    );
  }
  return (
    <Column gap={8} role="radiogroup">
      {pricedOffers.map(({ plan, price }) => (
        <ChoiceRow
          key={plan}
          isCard
          role="radio"
          title={`${t(`billing.plans.${plan}.name`)} · ${price}`}
          subtitle={t(`billing.plans.${plan}.terms`)}
          isSelected={plan === selectedPlan}
          onPress={() => selectPlan(plan)}
        />
      ))}
    </Column>
  );
}
