import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";

import type { MedicationPhase } from "@/lib/contracts/medication";
import { FormTextField } from "@/lib/features/shell/FormTextField";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { FieldRow } from "./FieldRow";
import { InlineButton } from "./InlineButton";
import { MAX_STEP_COUNT, type MedicationForm, type ScheduleValues } from "./MedicationValues";
import { OptionCard } from "./OptionCard";
import { toTaperStepValues } from "./toScheduleValues";

/** `phases` are those of the current values, or undefined while the values are invalid. */
type Props = { form: MedicationForm; phases: MedicationPhase[] | undefined };

export function TaperCard({ form, phases }: Props): ReactElement {
  const t = useTranslate();
  const { control } = form;
  const { taperMode, dose, unit, taperDayCount } = useWatch({ control, name: "schedule" });
  const steps = useFieldArray({ control, name: "schedule.taperSteps" });

  function setTaperMode(mode: ScheduleValues["taperMode"]): void {
    form.setValue("schedule.taperMode", mode, { shouldDirty: true });
  }

  function editSteps(): void {
    steps.replace(phases?.map(toTaperStepValues) ?? [{ dose, duration: taperDayCount }]);
    setTaperMode("custom");
  }

  return (
    <OptionCard
      title={t("medications.editor.taper")}
      subtitle={t("medications.editor.taperHint")}
      isEnabled={taperMode !== "none"}
      onChange={(isEnabled) => setTaperMode(isEnabled ? "even" : "none")}
    >
      {taperMode === "even" && (
        <>
          <FieldRow>
            <FormTextField
              control={control}
              name="schedule.taperDecrement"
              label={t("medications.editor.taperDecrement", { unit })}
              inputMode="decimal"
            />
            <FormTextField
              control={control}
              name="schedule.taperDayCount"
              label={t("medications.editor.taperDayCount")}
              inputMode="numeric"
            />
          </FieldRow>
          <InlineButton icon="list" label={t("medications.editor.editSteps")} onPress={editSteps} />
        </>
      )}
      {taperMode === "custom" &&
        steps.fields.map(({ id }, index) => {
          const number = index + 1;
          const isLast = number === steps.fields.length;
          const removal = {
            label: t("medications.editor.removeStep", { number }),
            onPress: () => steps.remove(index),
          };
          return (
            <FieldRow key={id} removal={steps.fields.length > 1 ? removal : undefined}>
              <FormTextField
                control={control}
                name={`schedule.taperSteps.${index}.dose`}
                label={t("medications.editor.stepDose", { number, unit })}
                inputMode="decimal"
              />
              <FormTextField
                control={control}
                name={`schedule.taperSteps.${index}.duration`}
                label={t("medications.editor.stepDayCount", { number })}
                placeholder={isLast ? t("medications.editor.stepContinues") : ""}
                inputMode="numeric"
              />
            </FieldRow>
          );
        })}
      {taperMode === "custom" && steps.fields.length < MAX_STEP_COUNT && (
        <InlineButton
          label={t("medications.editor.addStep")}
          onPress={() => steps.append({ dose: "", duration: taperDayCount })}
        />
      )}
    </OptionCard>
  );
}
