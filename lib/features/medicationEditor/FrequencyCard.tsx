import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { scheduleTypeSchema } from "@/lib/contracts/medication";
import { FormTextField } from "@/lib/features/shell/FormTextField";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Field } from "@/lib/ui/Field";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";

import { FieldRow } from "./FieldRow";
import type { MedicationControl } from "./MedicationValues";
import { TimeFields } from "./TimeFields";

const INTERVAL_UNITS = ["days", "weeks"] as const;

export function FrequencyCard({ control }: { control: MedicationControl }): ReactElement {
  const t = useTranslate();
  const { field: scheduleType } = useController({ control, name: "schedule.scheduleType" });
  const { field: intervalUnit } = useController({ control, name: "schedule.intervalUnit" });

  return (
    <Card>
      <Field label={t("medications.editor.frequency")}>
        <SegmentedControl
          label={t("medications.editor.frequency")}
          options={scheduleTypeSchema.options.map((value) => ({
            value,
            label: t(`medications.editor.scheduleTypes.${value}`),
          }))}
          value={scheduleType.value}
          onChange={scheduleType.onChange}
        />
      </Field>
      {scheduleType.value === "interval" && (
        <FieldRow>
          <FormTextField
            control={control}
            name="schedule.intervalCount"
            label={t("medications.editor.every")}
            inputMode="numeric"
          />
          <Field label={t("medications.editor.intervalUnit")}>
            <SegmentedControl
              label={t("medications.editor.intervalUnit")}
              options={INTERVAL_UNITS.map((value) => ({
                value,
                label: t(`medications.editor.intervalUnits.${value}`),
              }))}
              value={intervalUnit.value}
              onChange={intervalUnit.onChange}
            />
          </Field>
        </FieldRow>
      )}
      {scheduleType.value !== "asNeeded" && (
        <TimeFields control={control} allowsSeveral={scheduleType.value === "daily"} />
      )}
    </Card>
  );
}
