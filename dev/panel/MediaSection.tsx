import type { ReactElement } from "react";
import { Platform } from "react-native";

import type { Report } from "@/lib/contracts/report";
import { updateDocument } from "@/lib/data/storage/runTransaction";
import { useAppDispatch, useNow, useToday } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useServices } from "@/lib/features/shell/useServices";
import { DAY_MS } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";
import { Chip } from "@/lib/ui/Chip";

import { billingOutcome, storeGrant } from "../createDevBilling";
import { simulateForeground } from "../devSettings";
import { BILLING_OUTCOMES } from "../FakeBilling";
import { isMediaSaveFailing } from "../preview/createPreviewMediaStore";
import { CAMERA_STATES, cameraState } from "../preview/PreviewCameraView";
import { ChipRow, PanelSection, SettingChoice, SettingSwitch } from "./PanelControls";

const TRIAL_AGE_DAYS = { "Trial day 5": 4, "Last trial day": 20, "End the trial": 21 };

function BillingSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { idGenerator } = useServices();
  const now = useNow();
  const today = useToday();

  const setTrialAge = useAction((ageDays: number) =>
    dispatch(updateDocument("trial", () => ({ trialStart: toInstant(now - ageDays * DAY_MS) }))),
  );
  const addCountedReport = useAction(() => {
    const report: Report = {
      id: idGenerator.createId(),
      createdAt: toInstant(now - 100 * DAY_MS),
      rangeStart: today,
      rangeEnd: today,
      filePath: null,
      countedFree: true,
    };
    return dispatch(updateDocument("reports", (reports) => [...reports, report]));
  });

  function refundPurchase(): void {
    storeGrant.setValue(null);
    simulateForeground();
  }

  return (
    <PanelSection title="Billing">
      <SettingChoice label="Store" setting={billingOutcome} values={BILLING_OUTCOMES} />
      <ChipRow>
        {Object.entries(TRIAL_AGE_DAYS).map(([label, ageDays]) => (
          <Chip key={label} label={label} onPress={() => setTrialAge.run(ageDays)} />
        ))}
        <Chip label="Use a free report" onPress={addCountedReport.run} />
        <Chip label="Refund the purchase" onPress={refundPurchase} />
      </ChipRow>
    </PanelSection>
  );
}

export function MediaSection(): ReactElement {
  return (
    <>
      {Platform.OS === "web" && (
        <PanelSection title="Attachments">
          <SettingChoice label="Camera" setting={cameraState} values={CAMERA_STATES} />
          <SettingSwitch title="Saving a file fails" setting={isMediaSaveFailing} />
        </PanelSection>
      )}
      <BillingSection />
    </>
  );
}
