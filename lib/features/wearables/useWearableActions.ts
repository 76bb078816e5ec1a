import { importHealthData } from "@/lib/data/health/importHealthData";
import { linkWearable, unlinkWearable } from "@/lib/data/health/wearableLinkThunks";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction, type Action } from "@/lib/features/shell/useAction";
import { useConfirmation } from "@/lib/features/shell/useConfirmation";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";

export type WearableActions = {
  link: Action<[]>;
  read: Action<[]>;
  unlink: Action<[]>;
  openSettings: () => void;
};

export function useWearableActions(): WearableActions {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { healthData, dialogs } = useServices();
  const showSaveFeedback = useSaveFeedback();
  const requestConfirmation = useConfirmation();

  const read = useAction(() => dispatch(importHealthData()));

  /** Android stops showing its permission screen after two refusals. */
  async function offerSettings(): Promise<void> {
    const choice = await dialogs.chooseAction({
      title: t("wearables.accessDenied.title"),
      message: t("wearables.accessDenied.message"),
      cancelLabel: t("common.close"),
      actions: [{ id: "open", label: t("wearables.accessDenied.openSettings") }],
    });
    if (choice === "open") healthData.openSettings();
  }

  const link = useAction(
    async () => {
      const access = await healthData.requestAccess();
      if (access.grantedMetrics.length === 0) return offerSettings();
      await dispatch(linkWearable(access));
      showSaveFeedback();
      read.run();
    },
    { describeError: () => t("wearables.linkFailed") },
  );

  const unlink = useAction(async () => {
    const choice = await dialogs.chooseAction({
      title: t("wearables.unlink.title"),
      message: t("wearables.unlink.message"),
      cancelLabel: t("common.cancel"),
      actions: [
        { id: "delete", label: t("wearables.unlink.delete"), isDestructive: true },
        { id: "keep", label: t("wearables.unlink.keep") },
      ],
    });
    if (choice === null) return;
    const deletesSamples = choice === "delete";
    if (deletesSamples) {
      const isConfirmed = await requestConfirmation({
        title: t("wearables.unlink.deleteTitle"),
        message: t("wearables.unlink.deleteMessage"),
        confirmLabel: t("common.delete"),
      });
      if (!isConfirmed) return;
    }
    await dispatch(unlinkWearable({ deletesSamples }));
    showSaveFeedback({ text: t(`wearables.unlink.done.${choice}`) });
  });

  return { link, read, unlink, openSettings: () => healthData.openSettings() };
}
