import type { UseFormReturn } from "react-hook-form";

import type { CheckInDraft } from "@/lib/domain/checkIns/checkInDraft";

/** Sets several answers as the user's own edits. */
export function setDraftValues(
  form: UseFormReturn<CheckInDraft>,
  changes: Partial<CheckInDraft>,
): void {
  for (const [name, value] of Object.entries(changes)) {
    form.setValue(name as keyof CheckInDraft, value, { shouldDirty: true });
  }
}
