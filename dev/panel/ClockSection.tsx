import type { ReactElement } from "react";

import { useAppSelector } from "@/lib/features/shell/storeHooks";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/time/localDate";
import { toLocalDateTime } from "@/lib/time/zonedTime";
import { Chip } from "@/lib/ui/Chip";
import { Text } from "@/lib/ui/Text";

import { clockOffsetMs, simulateForeground, timeZoneOverride } from "../devSettings";
import { ChipRow, PanelSection, SettingChoice } from "./PanelControls";

const CLOCK_STEPS_MS = {
  "+30 min": 30 * MINUTE_MS,
  "+1 hour": HOUR_MS,
  "+12 hours": 12 * HOUR_MS,
  "+1 day": DAY_MS,
  "+7 days": 7 * DAY_MS,
  "+30 days": 30 * DAY_MS,
};
const TIME_ZONES = [null, "America/New_York", "Europe/Berlin", "Asia/Tokyo"];

function setClockOffset(offsetMs: number): void {
  clockOffsetMs.setValue(offsetMs);
  simulateForeground();
}

export function ClockSection(): ReactElement {
  const { now, timeZone } = useAppSelector((state) => state.clock);
  const { date, time } = toLocalDateTime(now, timeZone);
  return (
    <PanelSection title="Clock">
      <Text color="secondary">{`${date} ${time} ${timeZone}`}</Text>
      <ChipRow>
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setClockOffset(clockOffsetMs.getValue() + stepMs)}
          />
        ))}
        <Chip label="Real time" onPress={() => setClockOffset(0)} />
      </ChipRow>
      <SettingChoice label="Time zone" setting={timeZoneOverride} values={TIME_ZONES} />
    </PanelSection>
  );
}
