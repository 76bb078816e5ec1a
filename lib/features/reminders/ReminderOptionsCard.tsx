import type { ReactElement } from "react";

import type { ReminderSettings } from "@/lib/contracts/reminderSettings";
import { updateReminderSettings } from "@/lib/data/reminders/reminderThunks";
import {
  useAppDispatch,
  useDocument,
  useIsDocumentUnreadable,
} from "@/lib/features/shell/storeHooks";
import { TimeField } from "@/lib/features/shell/TimeField";
import { UnreadableDataNotice } from "@/lib/features/shell/UnreadableDataNotice";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { SwitchRow } from "@/lib/ui/SwitchRow";
import { CARD_PADDING } from "@/lib/ui/theme/metrics";

import { requestReminderPermission } from "./requestReminderPermission";

const DEFAULT_CHECK_IN_TIME = "20:00";

export function ReminderOptionsCard(): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { checkInReminderTime, showsMedicationNames } = useDocument("reminderSettings");
  const isUnreadable = useIsDocumentUnreadable("reminderSettings");
  const saveSettings = useAction(async (changes: Partial<ReminderSettings>) => {
    await dispatch(updateReminderSettings(changes));
    if (changes.checkInReminderTime) await dispatch(requestReminderPermission());
  });
  if (isUnreadable) return <UnreadableDataNotice />;

  return (
    <ListCard>
      <Column gap={0}>
        <SwitchRow
          title={t("reminders.settings.checkIn")}
          subtitle={t("reminders.settings.checkInHint")}
          value={checkInReminderTime !== null}
          onChange={(isOn) =>
            saveSettings.run({ checkInReminderTime: isOn ? DEFAULT_CHECK_IN_TIME : null })
          }
        />
        {checkInReminderTime !== null && (
          <Column style={{ paddingBottom: CARD_PADDING }}>
            <TimeField
              label={t("reminders.settings.checkInTime")}
              value={checkInReminderTime}
              onChange={(time) => saveSettings.run({ checkInReminderTime: time })}
            />
          </Column>
        )}
      </Column>
      <SwitchRow
        title={t("reminders.settings.names")}
        subtitle={t("reminders.settings.namesHint")}
        value={showsMedicationNames}
        onChange={(isOn) => saveSettings.run({ showsMedicationNames: isOn })}
      />
    </ListCard>
  );
}
