import type { ReactElement } from "react";

import type { LocalTime } from "@/lib/time/zonedTime";
import type { FieldText } from "@/lib/ui/Field";
import { PickerField } from "@/lib/ui/PickerField";

import { useServices } from "./useServices";
import { useTimeFormatter } from "./useTimeFormatter";

type Props = FieldText & { value: LocalTime; onChange: (time: LocalTime) => void };

export function TimeField({ value, onChange, ...fieldText }: Props): ReactElement {
  const { dialogs } = useServices();
  const formatTime = useTimeFormatter();

  async function pickTime(): Promise<void> {
    const time = await dialogs.pickTime(value);
    if (time) onChange(time);
  }

  return (
    <PickerField
      {...fieldText}
      icon="time-outline"
      valueText={formatTime(value)}
      onPress={() => void pickTime()}
    />
  );
}
