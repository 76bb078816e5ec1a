import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { useStackNavigation } from "@/app/navigation/Stack";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import { correctDose } from "@/lib/data/doses/doseThunks";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { isRecorded, type Dose } from "@/lib/domain/doses/Dose";
import { DoseFields } from "@/lib/features/doses/DoseFields";
import { getCorrectionDefaults } from "@/lib/features/doses/getCorrectionDefaults";
import { useClearDose, useDoseFeedback } from "@/lib/features/doses/useDoseActions";
import { useDoseForm } from "@/lib/features/doses/useDoseForm";
import { useDoses } from "@/lib/features/doses/useDoses";
import { useMedicationState } from "@/lib/features/doses/useMedicationStates";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";
import { Text } from "@/lib/ui/Text";

import { UnavailableScreen } from "./UnavailableScreen";

const STATUSES = ["taken", "skipped"] as const;

function DoseEditor({ state, dose }: { state: MedicationState; dose: Dose }): ReactElement {
  const context = useTextContext();
  const { t, today, formatTime } = context;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const confirmChanges = useDoseFeedback();
  const clearRecord = useClearDose(state.medication, dose);
  const { entry, ...dateBounds } = getCorrectionDefaults(dose, context);
  const { control, handleSubmit, formState } = useDoseForm(entry);
  const { field: status } = useController({ control, name: "status" });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    releaseGuard();
    navigation.goBack();
  }

  const save = useAction(
    handleSubmit(async (values) => {
      const changes = await dispatch(correctDose(dose, { ...values, takenAt: values }));
      confirmChanges(changes, { text: t("medications.doseEditor.saved") });
      closeEditor();
    }),
    { showsErrorInline: true },
  );

  const date = formatWeekdayDate(dose.date, today);
  return (
    <StackScreen title={state.medication.name} footer={<SaveButton action={save} />}>
      {dose.scheduleType !== "asNeeded" && (
        <Card>
          <Text variant="bodyStrong">
            {t("medications.doseEditor.scheduled", { date, time: formatTime(dose.time) })}
          </Text>
          <SegmentedControl
            label={t("medications.doseEditor.status")}
            options={STATUSES.map((value) => ({ value, label: t(`medications.dose.${value}`) }))}
            value={status.value}
            onChange={status.onChange}
          />
        </Card>
      )}
      {status.value === "taken" && (
        <DoseFields control={control} state={state} dose={dose} {...dateBounds} />
      )}
      {isRecorded(dose) && (
        <Button
          variant="text"
          label={t("medications.doseEditor.clear")}
          onPress={() => {
            clearRecord();
            closeEditor();
          }}
        />
      )}
    </StackScreen>
  );
}

export function DoseEditorScreen({ route }: StackScreenProps<"DoseEditor">): ReactElement {
  const { medicationId, date, time } = route.params;
  const { state } = useMedicationState(medicationId);
  const { status, doses } = useDoses({ startDate: date, endDate: date }, medicationId);
  const dose = doses.find((candidate) => candidate.time === time);
  if (!state || !dose) return <UnavailableScreen status={status} />;
  return <DoseEditor state={state} dose={dose} />;
}
