import { useState, type ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { useStackNavigation } from "@/app/navigation/Stack";
import { StackScreen } from "@/app/navigation/StackScreen";
import { resumeMedication } from "@/lib/data/medications/medicationThunks";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import {
  getEarliestChangeDate,
  resumeSchedule,
  suggestResumeDate,
} from "@/lib/domain/doses/changeSchedule";
import { shiftPhases } from "@/lib/domain/doses/phaseOperations";
import { useMedicationState } from "@/lib/features/doses/useMedicationStates";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { ScheduleCard } from "@/lib/features/medications/ScheduleCard";
import { useMethotrexateConfirmation } from "@/lib/features/medications/useMethotrexateConfirmation";
import { DateField } from "@/lib/features/shell/DateField";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { Card } from "@/lib/ui/Card";

import { UnavailableScreen } from "./UnavailableScreen";

function ResumeForm({ state }: { state: MedicationState }): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const confirmSave = useSaveFeedback();
  const confirmMethotrexate = useMethotrexateConfirmation();
  const { id, name, pausedPhases = [] } = state.medication;
  const changeContext = { ...context, doses: state.doses };
  const [date, setDate] = useState(suggestResumeDate(pausedPhases, changeContext));
  const resume = useAction(
    async () => {
      const medication = resumeSchedule(state.medication, date, changeContext);
      if (!(await confirmMethotrexate({ medicationId: id, medication }))) return;
      await dispatch(resumeMedication(id, date));
      confirmSave({ text: t("medications.resume.saved", { name }) });
      navigation.goBack();
    },
    { showsErrorInline: true },
  );

  return (
    <StackScreen
      title={t("medications.resume.title", { name })}
      footer={<SaveButton action={resume} label={t("medications.detail.resume")} />}
    >
      <Card>
        <DateField
          label={t("medications.resume.date")}
          hint={t("medications.resume.hint")}
          value={date}
          minDate={getEarliestChangeDate(changeContext)}
          onChange={setDate}
        />
      </Card>
      <ScheduleCard
        title={t("medications.editor.preview")}
        phases={shiftPhases(pausedPhases, date)}
      />
    </StackScreen>
  );
}

export function ResumeMedicationScreen({
  route,
}: StackScreenProps<"ResumeMedication">): ReactElement {
  const { status, state } = useMedicationState(route.params.medicationId);
  if (status !== "ready" || !state) return <UnavailableScreen status={status} />;
  return <ResumeForm state={state} />;
}
