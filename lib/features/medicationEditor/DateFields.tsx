import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { DateField } from "@/lib/features/shell/DateField";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { Card } from "@/lib/ui/Card";

import { FieldRow } from "./FieldRow";
import { InlineButton } from "./InlineButton";
import { getTaperMode, type MedicationControl } from "./MedicationValues";

const START_LABEL_KEYS = {
  first: { daily: "startDate", interval: "firstDoseDate", asNeeded: "startDate" },
  change: { daily: "changeDate", interval: "nextDoseDate", asNeeded: "changeDate" },
} as const;

type Props = { control: MedicationControl; minStartDate: LocalDate | undefined };

export function DateFields({ control, minStartDate }: Props): ReactElement {
  const t = useTranslate();
  const { dialogs } = useServices();
  const schedule = useWatch({ control, name: "schedule" });
  const { field: start } = useController({
    control,
    name: "schedule.startDate",
    rules: { deps: "schedule.endDate" },
  });
  const { field: end, fieldState: endState } = useController({ control, name: "schedule.endDate" });
  const labelKey = START_LABEL_KEYS[minStartDate ? "change" : "first"][schedule.scheduleType];
  // The steps of a taper decide when it ends.
  const canEnd = getTaperMode(schedule) === "none";

  async function addEndDate(): Promise<void> {
    const date = await dialogs.pickDate({ value: start.value, minDate: start.value });
    if (date) end.onChange(date);
  }

  return (
    <Card>
      <DateField
        label={t(`medications.editor.${labelKey}`)}
        hint={minStartDate && t("medications.editor.changeDateHint")}
        value={start.value}
        minDate={minStartDate}
        onChange={start.onChange}
      />
      {canEnd && end.value !== null && (
        <FieldRow
          removal={{
            label: t("medications.editor.removeEndDate"),
            onPress: () => end.onChange(null),
          }}
        >
          <DateField
            label={t("medications.editor.endDate")}
            value={end.value}
            minDate={start.value}
            error={endState.error?.message}
            onChange={end.onChange}
          />
        </FieldRow>
      )}
      {canEnd && end.value === null && (
        <InlineButton
          label={t("medications.editor.addEndDate")}
          onPress={() => void addEndDate()}
        />
      )}
    </Card>
  );
}
