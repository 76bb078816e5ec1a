import type { ReactElement } from "react";

import { useDoses } from "@/lib/features/doses/useDoses";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { getTrailingRange } from "@/lib/time/localDate";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { ProgressRing } from "@/lib/ui/ProgressRing";

import {
  calculatePeriodAdherence,
  formatAdherence,
  LONG_PERIOD_DAY_COUNT,
} from "./buildAdherenceModel";

type Props = { medicationId?: string; onPress: () => void };

/** The two percentages of one medication or of all, as a link to the details. */
export function AdherenceCard({ medicationId, onPress }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { status, doses } = useDoses(getTrailingRange(today, LONG_PERIOD_DAY_COUNT), medicationId);
  if (status !== "ready") return <RangePlaceholder status={status} />;

  const { short, long } = calculatePeriodAdherence(doses, today);
  const percents = { short: formatAdherence(short), long: formatAdherence(long) };
  return (
    <ListCard>
      <ListRow
        leading={<ProgressRing percent={short?.percent ?? null} tone="positive" />}
        title={t("medications.adherence.title")}
        subtitle={
          long
            ? t("medications.adherence.summary", percents)
            : t("medications.adherence.noDosesYet")
        }
        onPress={onPress}
      />
    </ListCard>
  );
}
