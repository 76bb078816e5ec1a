import type { ReactElement } from "react";

import { listTodayDoses, type MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { DoseListCard, type DoseNavigation } from "@/lib/features/doses/DoseListCard";
import { RescheduleQuestions } from "@/lib/features/doses/RescheduleQuestions";
import { useToday } from "@/lib/features/shell/storeHooks";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

/** `1 of 2 doses taken` */
export function describeTodayProgress(
  states: readonly MedicationState[],
  today: LocalDate,
  t: Translate,
): string {
  const entries = listTodayDoses(states, today).filter(
    ({ dose }) => dose.scheduleType !== "asNeeded",
  );
  if (entries.length === 0) return t("medications.list.nothingDue");
  const takenCount = entries.filter(({ dose }) => dose.status === "taken").length;
  return t("medications.list.takenCount", { takenCount, count: entries.length });
}

export function TodaySection({
  states,
  ...navigation
}: DoseNavigation & { states: MedicationState[] }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  return (
    <>
      <RescheduleQuestions states={states} />
      <SectionHeader title={t("common.today")} />
      <DoseListCard
        date={today}
        states={states}
        entries={listTodayDoses(states, today)}
        emptyContent={
          <ListRow icon="checkmark" tone="neutral" title={t("medications.day.emptyToday")} />
        }
        {...navigation}
      />
    </>
  );
}
