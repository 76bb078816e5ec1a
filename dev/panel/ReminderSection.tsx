import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Chip } from "@/lib/ui/Chip";

import { devClock } from "../devClock";
import { clockOffsetMs, simulateForeground } from "../devSettings";
import {
  exactAlarmDefault,
  notificationAccess,
  previewNotifications,
} from "../preview/createPreviewNotifications";
import { ChipRow, PanelSection, SettingChoice } from "./PanelControls";

async function advanceToNextReminder(): Promise<void> {
  const [nextReminder] = await previewNotifications.listScheduled();
  if (!nextReminder) return;
  const remainingMs = Date.parse(nextReminder.triggerAt) - devClock.getNow();
  clockOffsetMs.setValue(clockOffsetMs.getValue() + remainingMs);
  simulateForeground();
}

/** A phone has real notifications, which follow the real clock and Android's own settings. */
export function ReminderSection(): ReactElement | null {
  if (Platform.OS !== "web") return null;
  return (
    <PanelSection title="Reminders">
      <ChipRow>
        <Chip label="Advance to next reminder" onPress={() => void advanceToNextReminder()} />
      </ChipRow>
      <SettingChoice
        label="Notifications"
        setting={notificationAccess}
        values={["granted", "requestable", "blocked", "channelBlocked"]}
      />
      <SettingChoice
        label="Exact alarms"
        setting={exactAlarmDefault}
        values={["allowed", "denied", "absent"]}
      />
    </PanelSection>
  );
}
