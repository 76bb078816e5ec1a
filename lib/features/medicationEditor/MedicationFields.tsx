import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import {
  METHOTREXATE_INTERVAL_DAYS,
  requiresFrequencyConfirmation,
} from "@/lib/domain/medications/methotrexateRules";
import { FormTextField } from "@/lib/features/shell/FormTextField";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { Notice } from "@/lib/ui/Notice";

import { applyUsualInterval } from "./applyUsualInterval";
import type { EditorSetup } from "./buildEditorSetup";
import { ClassCard } from "./ClassCard";
import { DateFields } from "./DateFields";
import { EditorPreview } from "./EditorPreview";
import { FieldRow } from "./FieldRow";
import { FrequencyCard } from "./FrequencyCard";
import { InductionCard } from "./InductionCard";
import { buildScheduleSchema } from "./medicationSchemas";
import { getTaperMode, type MedicationForm, type ScheduleValues } from "./MedicationValues";
import { NameField } from "./NameField";
import { TaperCard } from "./TaperCard";

type Props = { form: MedicationForm; setup: EditorSetup; state: MedicationState | undefined };

function getDoseLabelKey(schedule: ScheduleValues): "dose" | "startDose" | "regularDose" {
  if (getTaperMode(schedule) === "even") return "startDose";
  const hasInduction = schedule.scheduleType === "interval" && schedule.inductionSteps.length > 0;
  return hasInduction ? "regularDose" : "dose";
}

export function MedicationFields({ form, setup, state }: Props): ReactElement {
  const t = useTranslate();
  const { control } = form;
  const [name, schedule] = useWatch({ control, name: ["name", "schedule"] });
  const phases = buildScheduleSchema(t).safeParse(schedule).data;

  if (!setup.hasSchedule) {
    return (
      <>
        <Card>
          <NameField form={form} isNew={false} />
        </Card>
        <ClassCard control={control} />
        <Notice tone="accent" message={t("medications.editor.inactive")} />
      </>
    );
  }
  return (
    <>
      <Card>
        <NameField form={form} isNew={!state} />
        <FieldRow>
          {getTaperMode(schedule) !== "custom" && (
            <FormTextField
              control={control}
              name="schedule.dose"
              label={t(`medications.editor.${getDoseLabelKey(schedule)}`)}
              inputMode="decimal"
            />
          )}
          <FormTextField
            control={control}
            name="schedule.unit"
            label={t("medications.editor.unit")}
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
          />
        </FieldRow>
      </Card>
      <FrequencyCard control={control} />
      {requiresFrequencyConfirmation(name, phases ?? []) && (
        <Notice
          tone="critical"
          title={t("medications.methotrexate.title")}
          message={t("medications.methotrexate.message")}
        >
          <Button
            variant="secondary"
            label={t("medications.methotrexate.makeWeekly")}
            onPress={() => applyUsualInterval(form, METHOTREXATE_INTERVAL_DAYS)}
          />
        </Notice>
      )}
      {schedule.scheduleType === "daily" && <TaperCard form={form} phases={phases} />}
      <DateFields control={control} minStartDate={setup.minStartDate} />
      {schedule.scheduleType === "interval" && <InductionCard control={control} />}
      {phases && <EditorPreview state={state} phases={phases} />}
      <ClassCard control={control} />
    </>
  );
}
