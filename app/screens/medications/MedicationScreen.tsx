import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { getEarliestChangeDate } from "@/lib/domain/doses/changeSchedule";
import { endsOnOrAfter, findCurrentPhase } from "@/lib/domain/doses/findPhase";
import { slicePhasesFrom } from "@/lib/domain/doses/phaseOperations";
import { AdherenceCard } from "@/lib/features/adherence/AdherenceCard";
import { RescheduleQuestions } from "@/lib/features/doses/RescheduleQuestions";
import { useMedicationState } from "@/lib/features/doses/useMedicationStates";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { IntervalDosesCard } from "@/lib/features/medications/IntervalDosesCard";
import { ManageCard } from "@/lib/features/medications/ManageCard";
import { MedicationCard } from "@/lib/features/medications/MedicationCard";
import { PhaseHistoryCard, ScheduleCard } from "@/lib/features/medications/ScheduleCard";
import { useMedicationActions } from "@/lib/features/medications/useMedicationActions";
import { Button } from "@/lib/ui/Button";

import { UnavailableScreen } from "./UnavailableScreen";
import { useDoseNavigation } from "./useDoseNavigation";

export function MedicationScreen({
  navigation,
  route,
}: StackScreenProps<"Medication">): ReactElement {
  const { medicationId } = route.params;
  const context = useTextContext();
  const { t, today } = context;
  const doseNavigation = useDoseNavigation();
  const actions = useMedicationActions(() => navigation.goBack());
  const { status, state } = useMedicationState(medicationId);
  if (status !== "ready" || !state) return <UnavailableScreen status={status} />;

  const { medication, doses } = state;
  const remainingPhases = slicePhasesFrom(
    medication.phases,
    getEarliestChangeDate({ ...context, doses }),
  );
  const endedPhases = medication.phases.filter((phase) => !endsOnOrAfter(phase, today));
  const isScheduled = state.status === "current" && remainingPhases.length > 0;
  const isInterval = findCurrentPhase(medication, today)?.scheduleType === "interval";
  const continueButton =
    state.status === "paused" ? (
      <Button
        label={t("medications.detail.resume")}
        onPress={() => navigation.navigate("ResumeMedication", { medicationId })}
      />
    ) : (
      <Button
        label={t("medications.detail.restart")}
        onPress={() => navigation.navigate("MedicationEditor", { medicationId, isRestart: true })}
      />
    );

  return (
    <StackScreen
      title={medication.name}
      headerAction={
        <Button
          variant="text"
          label={t("common.edit")}
          onPress={() => navigation.navigate("MedicationEditor", { medicationId })}
        />
      }
    >
      <RescheduleQuestions states={[state]} />
      <MedicationCard state={state} />
      {isScheduled ? (
        <ScheduleCard title={t("medications.detail.upcoming")} phases={remainingPhases} />
      ) : (
        continueButton
      )}
      <AdherenceCard
        medicationId={medicationId}
        onPress={() => navigation.navigate("Adherence", { medicationId })}
      />
      {isInterval && (
        <IntervalDosesCard
          state={state}
          onMoveDose={() => navigation.navigate("MoveDose", { medicationId })}
          {...doseNavigation}
        />
      )}
      {endedPhases.length > 0 && (
        <PhaseHistoryCard title={t("medications.detail.history")} phases={endedPhases} />
      )}
      <ManageCard state={state} canPause={isScheduled} {...actions} />
    </StackScreen>
  );
}
