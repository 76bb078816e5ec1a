import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import {
  customSymptomSchema,
  MAX_SYMPTOM_NAME_LENGTH,
  type CustomSymptom,
} from "@/lib/contracts/checkIn";
import { useDocument } from "@/lib/features/shell/storeHooks";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";

export type SymptomValues = Pick<CustomSymptom, "name" | "type">;

function buildSchema(
  otherSymptoms: CustomSymptom[],
  t: Translate,
): z.ZodType<SymptomValues, SymptomValues> {
  const name = z
    .string()
    .overwrite((text) => text.trim().replace(/\s+/g, " "))
    .min(1, t("checkIn.symptoms.nameRequired"))
    .max(
      MAX_SYMPTOM_NAME_LENGTH,
      t("checkIn.symptoms.nameTooLong", { max: MAX_SYMPTOM_NAME_LENGTH }),
    )
    .superRefine((text, context) => {
      const duplicate = otherSymptoms.find(
        (other) => other.name.toLowerCase() === text.toLowerCase(),
      );
      if (!duplicate) return;
      const key = duplicate.archived ? "nameArchived" : "nameTaken";
      context.addIssue(t(`checkIn.symptoms.${key}`, { name: duplicate.name }));
    });
  return z.object({ name, type: customSymptomSchema.shape.type });
}

export function useSymptomForm(symptom: CustomSymptom | undefined): UseFormReturn<SymptomValues> {
  const t = useTranslate();
  const otherSymptoms = useDocument("customSymptoms").filter(({ id }) => id !== symptom?.id);
  return useForm({
    resolver: zodResolver(buildSchema(otherSymptoms, t)),
    defaultValues: { name: symptom?.name ?? "", type: symptom?.type ?? "scale" },
  });
}
