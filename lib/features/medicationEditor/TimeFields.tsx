import type { ReactElement } from "react";
import { useController, useFormState } from "react-hook-form";

import { TimeField } from "@/lib/features/shell/TimeField";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { FieldRow } from "./FieldRow";
import { InlineButton } from "./InlineButton";
import { MAX_DAILY_TIME_COUNT, type MedicationControl } from "./MedicationValues";

const SUGGESTED_TIMES = ["20:00", "13:00", "08:00"];

type Props = { control: MedicationControl; allowsSeveral: boolean };

export function TimeFields({ control, allowsSeveral }: Props): ReactElement {
  const t = useTranslate();
  const { dialogs } = useServices();
  const { field } = useController({ control, name: "schedule.times" });
  const errors = useFormState({ control }).errors.schedule?.times;
  const times = allowsSeveral ? field.value : field.value.slice(0, 1);

  async function addTime(): Promise<void> {
    const suggestedTime = SUGGESTED_TIMES.find((time) => !times.includes(time));
    const time = await dialogs.pickTime(suggestedTime ?? "12:00");
    if (time && !times.includes(time)) field.onChange([...times, time].sort());
  }

  return (
    <>
      {times.map((time, index) => {
        const number = index + 1;
        const removal = {
          label: t("medications.editor.removeTime", { number }),
          onPress: () => field.onChange(times.filter((_, other) => other !== index)),
        };
        return (
          <FieldRow key={index} removal={times.length > 1 ? removal : undefined}>
            <TimeField
              label={t(`medications.editor.${times.length > 1 ? "numberedTime" : "time"}`, {
                number,
              })}
              value={time}
              error={errors?.[index]?.message}
              onChange={(newTime) =>
                field.onChange(times.map((value, other) => (other === index ? newTime : value)))
              }
            />
          </FieldRow>
        );
      })}
      {allowsSeveral && times.length < MAX_DAILY_TIME_COUNT && (
        <InlineButton label={t("medications.editor.addTime")} onPress={() => void addTime()} />
      )}
    </>
  );
}
