import type { ActionDialog, Dialogs } from "@/lib/ports/Dialogs";

import { createObservable } from "../createObservable";

export type PickerInput = {
  type: "date" | "time";
  defaultValue: string;
  min?: string | undefined;
  max?: string | undefined;
};

type DialogContent = { dialog: ActionDialog<string> } | { input: PickerInput };

export const openDialog = createObservable<
  (DialogContent & { close: (answer: string | null) => void }) | null
>(null);

function showDialog<Answer extends string>(content: DialogContent): Promise<Answer | null> {
  return new Promise((resolve) => {
    openDialog.setValue({
      ...content,
      close(answer) {
        openDialog.setValue(null);
        resolve(answer as Answer | null);
      },
    });
  });
}

export function createPreviewDialogs(): Dialogs {
  return {
    chooseAction: (dialog) => showDialog({ dialog }),
    pickDate: ({ value, minDate, maxDate }) =>
      showDialog({ input: { type: "date", defaultValue: value, min: minDate, max: maxDate } }),
    pickTime: (value) => showDialog({ input: { type: "time", defaultValue: value } }),
  };
}
