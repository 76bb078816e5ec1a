import type { LocalDate } from "@/lib/time/localDate";
import type { LocalTime } from "@/lib/time/zonedTime";

export type DialogAction<Id extends string> = { id: Id; label: string; isDestructive?: boolean };

export type ActionDialog<Id extends string> = {
  title: string;
  message: string;
  cancelLabel: string;
  /** An Android dialog holds three buttons, and Cancel is one of them. */
  actions: [DialogAction<Id>] | [DialogAction<Id>, DialogAction<Id>];
};

export type DatePickerOptions = {
  value: LocalDate;
  minDate?: LocalDate | undefined;
  maxDate?: LocalDate | undefined;
};

/** System dialogs. Each resolves to null when the user cancels. */
export type Dialogs = {
  chooseAction<Id extends string>(dialog: ActionDialog<Id>): Promise<Id | null>;
  pickDate(options: DatePickerOptions): Promise<LocalDate | null>;
  pickTime(value: LocalTime): Promise<LocalTime | null>;
};
