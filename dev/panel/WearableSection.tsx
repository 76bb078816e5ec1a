import type { ReactElement } from "react";
import { Platform } from "react-native";

import { HEALTH_METRICS, type HealthMetric } from "@/lib/contracts/health";
import { Chip } from "@/lib/ui/Chip";
import { Field } from "@/lib/ui/Field";

import { useObservable } from "../createObservable";
import { simulateForeground } from "../devSettings";
import * as settings from "../preview/healthDataSettings";
import { ChipRow, PanelSection, SettingChoice, SettingSwitch } from "./PanelControls";

function denyMetrics(metrics: HealthMetric[]): void {
  settings.deniedMetrics.setValue(metrics);
  simulateForeground();
}

function DeniedMetricChips(): ReactElement {
  const deniedMetrics = useObservable(settings.deniedMetrics);
  return (
    <Field label="Denied metrics">
      <ChipRow>
        {HEALTH_METRICS.map((metric) => {
          const isDenied = deniedMetrics.includes(metric);
          const otherMetrics = deniedMetrics.filter((denied) => denied !== metric);
          return (
            <Chip
              key={metric}
              role="checkbox"
              label={metric}
              accessibilityLabel={`Deny ${metric}`}
              isSelected={isDenied}
              onPress={() => denyMetrics(isDenied ? otherMetrics : [...otherMetrics, metric])}
            />
          );
        })}
        <Chip label="Revoke all" onPress={() => denyMetrics(HEALTH_METRICS)} />
        <Chip label="Grant all" onPress={() => denyMetrics([])} />
      </ChipRow>
    </Field>
  );
}

/** Controls the preview's stand-in. A phone uses the real Health Connect. */
export function WearableSection(): ReactElement | null {
  if (Platform.OS !== "web") return null;
  return (
    <PanelSection title="Health Connect">
      <SettingChoice
        label="Health Connect"
        setting={settings.healthAvailability}
        values={["available", "notInstalled", "unsupported"]}
      />
      <DeniedMetricChips />
      <SettingChoice
        label="Last 7 days"
        setting={settings.recentPattern}
        values={settings.RECENT_PATTERNS}
      />
      <SettingChoice
        label="Days of watch history"
        setting={settings.watchHistoryDayCount}
        values={[0, 16, 90]}
      />
      <SettingSwitch title="History access denied" setting={settings.isHistoryDenied} />
      <SettingSwitch title="Background access denied" setting={settings.isBackgroundDenied} />
      <SettingSwitch title="Health reads fail" setting={settings.isHealthReadFailing} />
    </PanelSection>
  );
}
