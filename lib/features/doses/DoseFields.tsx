import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import type { Dose } from "@/lib/domain/doses/Dose";
import {
  canHaveInjectionSite,
  findLastInjectionSite,
  INJECTION_SITES,
} from "@/lib/domain/medications/injectionSites";
import { DateField } from "@/lib/features/shell/DateField";
import { FormTextField } from "@/lib/features/shell/FormTextField";
import { TimeField } from "@/lib/features/shell/TimeField";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { Card } from "@/lib/ui/Card";
import { Chip } from "@/lib/ui/Chip";
import { ChipGroup } from "@/lib/ui/ChipGroup";
import { Field } from "@/lib/ui/Field";

import type { DoseControl } from "./useDoseForm";

type Props = {
  control: DoseControl;
  state: MedicationState;
  dose: Pick<Dose, "medicationId" | "date" | "unit" | "scheduleType">;
  minDate?: LocalDate;
  maxDate: LocalDate;
};

/** When a dose was taken, how much, and where it was injected. */
export function DoseFields({ control, state, dose, minDate, maxDate }: Props): ReactElement {
  const t = useTranslate();
  const { field: date } = useController({ control, name: "date" });
  const { field: time, fieldState: timeState } = useController({ control, name: "time" });
  const { field: site } = useController({ control, name: "injectionSite" });
  const lastSite = findLastInjectionSite(state.doses, dose);

  return (
    <Card>
      {dose.scheduleType !== "asNeeded" && (
        <DateField
          label={t("medications.doseEditor.date")}
          value={date.value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={date.onChange}
        />
      )}
      <TimeField
        label={t("medications.doseEditor.time")}
        value={time.value}
        error={timeState.error?.message}
        onChange={time.onChange}
      />
      <FormTextField
        control={control}
        name="dose"
        label={t("medications.doseEditor.amount", { unit: dose.unit })}
        inputMode="decimal"
      />
      {canHaveInjectionSite(state.medication, dose) && (
        <Field
          label={t("medications.doseEditor.site")}
          hint={
            lastSite && t("medications.dose.lastSite", { site: t(`medications.sites.${lastSite}`) })
          }
        >
          <ChipGroup role="radiogroup">
            {INJECTION_SITES.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={t(`medications.sites.${value}`)}
                isSelected={site.value === value}
                onPress={() => site.onChange(site.value === value ? null : value)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </Card>
  );
}
