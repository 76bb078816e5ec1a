import type { ReactElement } from "react";

import { formatFullDate } from "@/lib/i18n/format";
import type { LocalDate } from "@/lib/time/localDate";
import type { FieldText } from "@/lib/ui/Field";
import { PickerField } from "@/lib/ui/PickerField";

import { useServices } from "./useServices";

type Props = FieldText & {
  value: LocalDate;
  minDate?: LocalDate | undefined;
  maxDate?: LocalDate | undefined;
  onChange: (date: LocalDate) => void;
};

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...fieldText
}: Props): ReactElement {
  const { dialogs } = useServices();

  async function pickDate(): Promise<void> {
    const date = await dialogs.pickDate({ value, minDate, maxDate });
    if (date) onChange(date);
  }

  return (
    <PickerField
      {...fieldText}
      icon="calendar-outline"
      valueText={formatFullDate(value)}
      onPress={() => void pickDate()}
    />
  );
}
