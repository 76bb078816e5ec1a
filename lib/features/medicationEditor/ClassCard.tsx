import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { medicationClassSchema } from "@/lib/contracts/medication";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Chip } from "@/lib/ui/Chip";
import { ChipGroup } from "@/lib/ui/ChipGroup";
import { Field } from "@/lib/ui/Field";

import type { MedicationControl } from "./MedicationValues";
import { OptionCard } from "./OptionCard";

const OTHER_CLASSES = medicationClassSchema.exclude(["biologic"]).options;

export function ClassCard({ control }: { control: MedicationControl }): ReactElement {
  const t = useTranslate();
  const { field } = useController({ control, name: "medicationClass" });
  const isBiologic = field.value === "biologic";
  return (
    <OptionCard
      title={t("medications.classes.biologic")}
      subtitle={t("medications.editor.biologicHint")}
      isEnabled={isBiologic}
      isExpanded={!isBiologic}
      onChange={(isEnabled) => field.onChange(isEnabled ? "biologic" : "other")}
    >
      <Field label={t("medications.editor.class")}>
        <ChipGroup role="radiogroup">
          {OTHER_CLASSES.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`medications.classes.${value}`)}
              isSelected={field.value === value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </ChipGroup>
      </Field>
    </OptionCard>
  );
}
