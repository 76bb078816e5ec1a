import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";

import { FormTextField } from "@/lib/features/shell/FormTextField";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Text } from "@/lib/ui/Text";

import { FieldRow } from "./FieldRow";
import { InlineButton } from "./InlineButton";
import { MAX_STEP_COUNT, type MedicationControl } from "./MedicationValues";
import { OptionCard } from "./OptionCard";

const EMPTY_STEP = { dose: "", duration: "" };

export function InductionCard({ control }: { control: MedicationControl }): ReactElement {
  const t = useTranslate();
  const { dose, unit, intervalUnit } = useWatch({ control, name: "schedule" });
  const steps = useFieldArray({ control, name: "schedule.inductionSteps" });
  const waitUnit = t(`medications.editor.intervalUnits.${intervalUnit}`);

  return (
    <OptionCard
      title={t("medications.editor.induction")}
      subtitle={t("medications.editor.inductionHint")}
      isEnabled={steps.fields.length > 0}
      onChange={(isEnabled) => steps.replace(isEnabled ? [EMPTY_STEP] : [])}
    >
      <Text variant="caption" color="secondary">
        {t("medications.editor.inductionHelp")}
      </Text>
      {steps.fields.map(({ id }, index) => {
        const number = index + 1;
        const removal = {
          label: t("medications.editor.removeInductionDose", { number }),
          onPress: () => steps.remove(index),
        };
        return (
          <FieldRow key={id} removal={removal}>
            <FormTextField
              control={control}
              name={`schedule.inductionSteps.${index}.dose`}
              label={t("medications.editor.inductionDose", { number, unit })}
              placeholder={dose}
              inputMode="decimal"
            />
            <FormTextField
              control={control}
              name={`schedule.inductionSteps.${index}.duration`}
              label={t("medications.editor.inductionWait", { number, unit: waitUnit })}
              inputMode="numeric"
            />
          </FieldRow>
        );
      })}
      {steps.fields.length < MAX_STEP_COUNT && (
        <InlineButton
          label={t("medications.editor.addInductionDose")}
          onPress={() => steps.append(EMPTY_STEP)}
        />
      )}
    </OptionCard>
  );
}
