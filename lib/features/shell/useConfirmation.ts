import { useTranslate } from "@/lib/i18n/useTranslate";

import { useServices } from "./useServices";

type Confirmation = { title: string; message: string; confirmLabel: string; cancelLabel?: string };

/** Returns the function that asks before a destructive step, and resolves to true on consent. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const t = useTranslate();
  const { dialogs } = useServices();
  return async ({ title, message, confirmLabel, cancelLabel = t("common.cancel") }) => {
    const actionId = await dialogs.chooseAction({
      title,
      message,
      cancelLabel,
      actions: [{ id: "confirm", label: confirmLabel, isDestructive: true }],
    });
    return actionId === "confirm";
  };
}

export function useDiscardConfirmation(): () => Promise<boolean> {
  const t = useTranslate();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
    });
}
