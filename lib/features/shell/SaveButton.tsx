import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";

import type { Action } from "./useAction";

type Props = { action: Action<[]>; label?: string };

/** The footer of a form: its Save button, beneath the error of a failed save. */
export function SaveButton({ action, label }: Props): ReactElement {
  const t = useTranslate();
  return (
    <>
      {action.errorMessage !== undefined && (
        <Notice tone="critical" message={action.errorMessage} />
      )}
      <Button label={label ?? t("common.save")} isPending={action.isPending} onPress={action.run} />
    </>
  );
}
