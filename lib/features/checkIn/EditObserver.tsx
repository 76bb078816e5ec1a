import { useEffect } from "react";
import { useFormState } from "react-hook-form";

import type { CheckInEditor } from "./useCheckInEditor";

type Props = { editor: CheckInEditor; onChange: (hasEdits: boolean) => void };

/** Reports whether the form has unsaved edits, so that the form itself need not subscribe to that. */
export function EditObserver({ editor, onChange }: Props): null {
  const { isDirty } = useFormState({ control: editor.form.control });
  useEffect(() => onChange(isDirty), [isDirty, onChange]);
  return null;
}
