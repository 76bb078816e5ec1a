import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { toDecimalText } from "@/lib/domain/input/parseDecimal";
import { FieldParser } from "@/lib/features/medicationEditor/FieldParser";
import { useServices } from "@/lib/features/shell/useServices";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { Clock } from "@/lib/ports/Clock";
import { toEpochMs, type LocalDateTime } from "@/lib/time/zonedTime";

export type DoseEntry = LocalDateTime & {
  status: "taken" | "skipped";
  dose: number;
  injectionSite: string | undefined;
};
type DoseValues = Omit<DoseEntry, "dose" | "injectionSite"> & {
  dose: string;
  injectionSite: string | null;
};
export type DoseControl = Control<DoseValues, unknown, DoseEntry>;

function buildSchema(
  initialEntry: DoseEntry,
  t: Translate,
  clock: Clock,
): z.ZodType<DoseEntry, DoseValues> {
  return z.custom<DoseValues>().transform((values, context) => {
    const entry = { ...values, injectionSite: values.injectionSite ?? undefined };
    // The fields are hidden for a skipped dose, whose stored amount does not change.
    if (values.status === "skipped") return { ...entry, dose: Number.NaN };

    const parser = new FieldParser(context, t);
    // After a flight to the west, the recorded time can be ahead of the local clock.
    const isTimeChanged = values.date !== initialEntry.date || values.time !== initialEntry.time;
    if (isTimeChanged && toEpochMs(values, clock.getTimeZone()) > clock.getNow()) {
      parser.addIssue(["time"], t("medications.doseEditor.futureTime"));
    }
    return { ...entry, dose: parser.parseDose(["dose"], values.dose) };
  });
}

export function useDoseForm(entry: DoseEntry): UseFormReturn<DoseValues, unknown, DoseEntry> {
  const t = useTranslate();
  const { clock } = useServices();
  return useForm({
    resolver: zodResolver(buildSchema(entry, t, clock)),
    defaultValues: {
      ...entry,
      dose: toDecimalText(entry.dose),
      injectionSite: entry.injectionSite ?? null,
    },
  });
}
