import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { DoseListCard } from "@/lib/features/doses/DoseListCard";
import { PeriodHeader } from "@/lib/features/doses/PeriodHeader";
import { RescheduleQuestions } from "@/lib/features/doses/RescheduleQuestions";
import { useDoses } from "@/lib/features/doses/useDoses";
import { useMedicationStates } from "@/lib/features/doses/useMedicationStates";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useToday } from "@/lib/features/shell/storeHooks";
import { formatRelativeDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { addDays } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";
import { ListRow } from "@/lib/ui/ListRow";
import { Text } from "@/lib/ui/Text";

import { useDoseNavigation } from "./useDoseNavigation";

export function DoseDayScreen({ navigation, route }: StackScreenProps<"DoseDay">): ReactElement {
  const { date, medicationId } = route.params;
  const t = useTranslate();
  const today = useToday();
  const doseNavigation = useDoseNavigation();
  const { status, doses } = useDoses({ startDate: date, endDate: date }, medicationId);
  const { status: statesStatus, states: allStates } = useMedicationStates();
  const states = allStates.filter(
    ({ medication }) => medication.id === (medicationId ?? medication.id),
  );
  const entries = doses.flatMap((dose) => {
    const state = states.find(({ medication }) => medication.id === dose.medicationId);
    return state ? { state, dose } : [];
  });

  return (
    <StackScreen title={t("medications.day.title")}>
      <PeriodHeader
        title={formatRelativeDate(date, today, t)}
        previousLabel={t("medications.day.previous")}
        nextLabel={t("medications.day.next")}
        onMove={(offset) => navigation.setParams({ date: addDays(date, offset) })}
      />
      {status === "ready" ? (
        <DoseListCard
          date={date}
          states={states}
          entries={entries}
          emptyContent={
            <ListRow icon="calendar-clear" tone="neutral" title={t("medications.day.emptyTitle")} />
          }
          {...doseNavigation}
        />
      ) : (
        <RangePlaceholder status={status} />
      )}
      {statesStatus === "ready" && <RescheduleQuestions states={states} />}
      {entries.length > 0 && date <= today && (
        <Text variant="caption" color="secondary" isCentered>
          {t("medications.day.hint")}
        </Text>
      )}
      {states.length < allStates.length && (
        <Button
          variant="text"
          label={t("medications.day.showAll")}
          onPress={() => navigation.replaceParams({ date })}
        />
      )}
    </StackScreen>
  );
}
