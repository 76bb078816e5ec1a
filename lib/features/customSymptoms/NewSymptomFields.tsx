import type { ReactElement } from "react";
import { useController, type UseFormReturn } from "react-hook-form";

import { customSymptomSchema } from "@/lib/contracts/checkIn";
import { useDocument } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Chip } from "@/lib/ui/Chip";
import { ChipGroup } from "@/lib/ui/ChipGroup";
import { Field } from "@/lib/ui/Field";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";

import type { SymptomValues } from "./useSymptomForm";

const SUGGESTIONS = [
  { key: "bloating", type: "scale" },
  { key: "nausea", type: "scale" },
  { key: "stress", type: "scale" },
  { key: "dairy", type: "bool" },
  { key: "alcohol", type: "bool" },
] as const;

/** The suggestions and the answer type, which only a new symptom has. */
export function NewSymptomFields({ form }: { form: UseFormReturn<SymptomValues> }): ReactElement {
  const t = useTranslate();
  const { field } = useController({ control: form.control, name: "type" });
  const usedNames = useDocument("customSymptoms").map(({ name }) => name);
  const suggestions = SUGGESTIONS.map(({ key, type }) => ({
    name: t(`checkIn.symptoms.suggestions.${key}`),
    type,
  })).filter(({ name }) => !usedNames.includes(name));

  return (
    <>
      <ChipGroup>
        {suggestions.map((values) => (
          <Chip
            key={values.name}
            label={values.name}
            onPress={() => form.reset(values, { keepDefaultValues: true })}
          />
        ))}
      </ChipGroup>
      <Field label={t("checkIn.symptoms.type")} hint={t("checkIn.symptoms.typeHint")}>
        <SegmentedControl
          label={t("checkIn.symptoms.type")}
          options={customSymptomSchema.shape.type.options.map((value) => ({
            value,
            label: t(`checkIn.symptoms.types.${value}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    </>
  );
}
