import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { useStackNavigation } from "@/app/navigation/Stack";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import type { MedicationPhase } from "@/lib/contracts/medication";
import { addDose } from "@/lib/data/doses/addDose";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { findCurrentPhase } from "@/lib/domain/doses/findPhase";
import { getCreatedDate } from "@/lib/domain/doses/getMedicationStatus";
import { DoseFields } from "@/lib/features/doses/DoseFields";
import { useDoseFeedback } from "@/lib/features/doses/useDoseActions";
import { useDoseForm } from "@/lib/features/doses/useDoseForm";
import { useMedicationState } from "@/lib/features/doses/useMedicationStates";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { formatRelativeDate } from "@/lib/i18n/format";
import type { LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime } from "@/lib/time/zonedTime";
import { Text } from "@/lib/ui/Text";

import { UnavailableScreen } from "./UnavailableScreen";

type FormProps = { state: MedicationState; phase: MedicationPhase; date: LocalDate };

function AddDoseForm({ state, phase, date }: FormProps): ReactElement {
  const { t, now, today, timeZone } = useTextContext();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const confirmChanges = useDoseFeedback();
  const { medication } = state;
  const { unit, scheduleType } = phase;
  const details = { medicationId: medication.id, unit, scheduleType };
  const { control, handleSubmit, formState } = useDoseForm({
    status: "taken",
    date,
    time: phase.times[0] ?? toLocalDateTime(now, timeZone).time,
    dose: phase.dose,
    injectionSite: undefined,
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (entry) => {
      const changes = await dispatch(addDose({ ...entry, ...details }));
      confirmChanges(changes, { text: t("medications.doseEditor.saved") });
      releaseGuard();
      navigation.goBack();
    }),
    { showsErrorInline: true },
  );

  return (
    <StackScreen title={medication.name} footer={<SaveButton action={save} />}>
      <Text color="secondary">
        {scheduleType === "asNeeded"
          ? formatRelativeDate(date, today, t)
          : t("medications.doseEditor.earlierHint")}
      </Text>
      <DoseFields
        control={control}
        state={state}
        dose={{ ...details, date }}
        maxDate={getCreatedDate(medication, timeZone)}
      />
    </StackScreen>
  );
}

/** Adds an as-needed dose, or an interval dose from before the medication was added. */
export function AddDoseScreen({ route }: StackScreenProps<"AddDose">): ReactElement {
  const { medicationId, date } = route.params;
  const { status, state } = useMedicationState(medicationId);
  const phase = state && findCurrentPhase(state.medication, date);
  if (!state || !phase) return <UnavailableScreen status={status} />;
  return <AddDoseForm state={state} phase={phase} date={date} />;
}
