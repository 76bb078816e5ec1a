import { useEffect } from "react";

import { chooseDailyTip } from "@/lib/data/tips/tipThunks";
import { findShownTip } from "@/lib/domain/tips/chooseTip";
import { useAppDispatch, useDocument, useToday } from "@/lib/features/shell/storeHooks";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { buildTipModel, type TipModel } from "./buildTipModel";

/** Today's tip. The rules run after the first render of each day, and after a watch data read. */
export function useDailyTip(): TipModel | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const today = useToday();
  const tip = findShownTip(useDocument("tips"), today);
  const customSymptoms = useDocument("customSymptoms");
  const medications = useDocument("medications");
  const wearableLink = useDocument("wearableLink");
  const lastReadAt = wearableLink?.lastReadAt;

  useEffect(() => {
    dispatch(chooseDailyTip()).catch((error: unknown) => crashReporter.reportError(error));
  }, [dispatch, crashReporter, today, lastReadAt]);

  return tip ? buildTipModel(tip, { customSymptoms, medications, wearableLink }, t) : null;
}
