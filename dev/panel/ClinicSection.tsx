import type { ReactElement } from "react";

import { Text } from "@/lib/ui/Text";

import { isFirebaseConfigured } from "../createDevClinicServices";
import { useObservable } from "../createObservable";
import { isOffline } from "../devSettings";
import { DEMO_CLINIC, DEMO_CODES } from "../firebase/demoClinic";
import { isWakeLockHeld } from "../preview/createPreviewScreenWakeLock";
import { PanelSection, SettingSwitch } from "./PanelControls";

export function ClinicSection(): ReactElement {
  const isScreenKeptOn = useObservable(isWakeLockHeld);
  return (
    <PanelSection title="Clinic sync and Wallet">
      <Text color="secondary">{`Codes of ${DEMO_CLINIC.name}, once the emulators have started:`}</Text>
      <Text selectable>{`Valid: ${DEMO_CODES.valid.join(", ")}`}</Text>
      <Text selectable>{`Expired: ${DEMO_CODES.expired}`}</Text>
      <Text selectable>{`Used: ${DEMO_CODES.used}`}</Text>
      <Text variant="caption" color="secondary">
        Five refused codes reach the rate limit. With the emulators stopped, sync retries.
        Restarting them restores the codes and ends the link.
      </Text>
      <SettingSwitch title="Offline" setting={isOffline} />
      <SettingSwitch title="Firebase is configured" setting={isFirebaseConfigured} />
      {isScreenKeptOn && <Text color="secondary">The screen is being kept on.</Text>}
    </PanelSection>
  );
}
