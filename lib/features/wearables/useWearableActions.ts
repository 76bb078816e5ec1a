import { useState } from "react";

import { importHealthData } from "@/lib/data/health/importHealthData";
import { linkWearable, unlinkWearable } from "@/lib/data/health/wearableLinkThunks";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction, type Action } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";

export type WearableActions = {
  link: Action<[]>;
  read: Action<[]>;
  unlink: Action<[]>;
  openSettings: () => void;
  /** True when the last permission request granted no metric. */
  wasAccessDenied: boolean;
};

export function useWearableActions(): WearableActions {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { healthData, dialogs } = useServices();
  const showSaveFeedback = useSaveFeedback();
  const [wasAccessDenied, setWasAccessDenied] = useState(false);

  const read = useAction(() => dispatch(importHealthData()));

  const link = useAction(
    async () => {
      const access = await healthData.requestAccess();
      const isDenied = access.grantedMetrics.length === 0;
      setWasAccessDenied(isDenied);
      if (isDenied) return;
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
    await dispatch(unlinkWearable({ deletesSamples: choice === "delete" }));
    showSaveFeedback({ text: t(`wearables.unlink.done.${choice}`) });
  });

  return { link, read, unlink, openSettings: () => healthData.openSettings(), wasAccessDenied };
}
