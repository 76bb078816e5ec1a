import { useState, type ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { useStackNavigation } from "@/app/navigation/Stack";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import { moveIntervalDose } from "@/lib/data/medications/medicationThunks";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { getEarliestChangeDate } from "@/lib/domain/doses/changeSchedule";
import { listNextDoseDates } from "@/lib/domain/doses/listNextDoseDates";
import { moveDose, slicePhasesFrom } from "@/lib/domain/doses/phaseOperations";
import { useMedicationState } from "@/lib/features/doses/useMedicationStates";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { ScheduleCard } from "@/lib/features/medications/ScheduleCard";
import { useMethotrexateConfirmation } from "@/lib/features/medications/useMethotrexateConfirmation";
import { DateField } from "@/lib/features/shell/DateField";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { addDays, getLaterDate, type LocalDate } from "@/lib/time/localDate";
import { Card } from "@/lib/ui/Card";
import { ChoiceRow } from "@/lib/ui/ChoiceRow";
import { ListCard } from "@/lib/ui/ListCard";

import { UnavailableScreen } from "./UnavailableScreen";

function MoveDoseForm({ state, date }: { state: MedicationState; date: LocalDate }): ReactElement {
  const context = useTextContext();
  const { t, today } = context;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const confirmSave = useSaveFeedback();
  const confirmMethotrexate = useMethotrexateConfirmation();
  const { medication, doses } = state;
  const minDate = getEarliestChangeDate({ ...context, doses });
  const [newDate, setNewDate] = useState(getLaterDate(date, minDate));
  const [movesLaterDoses, setMovesLaterDoses] = useState(false);
  const releaseGuard = useDiscardGuard(newDate !== getLaterDate(date, minDate));

  const move = { date, newDate, movesLaterDoses };
  const phases = moveDose(medication.phases, move);
  const [followingDate] = listNextDoseDates(medication, addDays(date, 1), 1);
  const error =
    !movesLaterDoses && followingDate !== undefined && newDate >= followingDate
      ? t("medications.move.pastFollowingDose", { date: formatWeekdayDate(followingDate, today) })
      : undefined;
  const save = useAction(
    async () => {
      const change = { medicationId: medication.id, medication: { ...medication, phases } };
      if (error || !(await confirmMethotrexate(change))) return;
      await dispatch(moveIntervalDose(medication.id, move));
      confirmSave({
        text: t("medications.reschedule.saved", { date: formatWeekdayDate(newDate, today) }),
      });
      releaseGuard();
      navigation.goBack();
    },
    { showsErrorInline: true },
  );

  return (
    <StackScreen title={t("medications.detail.move")} footer={<SaveButton action={save} />}>
      <Card>
        <DateField
          label={t("medications.move.date")}
          hint={t("medications.move.current", {
            name: medication.name,
            date: formatWeekdayDate(date, today),
          })}
          error={error}
          value={newDate}
          minDate={minDate}
          onChange={setNewDate}
        />
      </Card>
      <ListCard>
        {(["keepLater", "moveLater"] as const).map((key) => (
          <ChoiceRow
            key={key}
            role="radio"
            title={t(`medications.move.${key}`)}
            subtitle={t(`medications.move.${key}Hint`)}
            isSelected={movesLaterDoses === (key === "moveLater")}
            onPress={() => setMovesLaterDoses(key === "moveLater")}
          />
        ))}
      </ListCard>
      {!error && (
        <ScheduleCard
          title={t("medications.editor.preview")}
          phases={slicePhasesFrom(phases, newDate)}
        />
      )}
    </StackScreen>
  );
}

export function MoveDoseScreen({ route }: StackScreenProps<"MoveDose">): ReactElement {
  const { status, state } = useMedicationState(route.params.medicationId);
  if (status !== "ready" || !state?.nextOpenDate) return <UnavailableScreen status={status} />;
  return <MoveDoseForm state={state} date={state.nextOpenDate} />;
}
