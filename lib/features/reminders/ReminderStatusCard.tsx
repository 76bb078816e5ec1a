import type { ReactElement } from "react";

import { useAppDispatch, useDocument } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { useSnackbar } from "@/lib/ui/Snackbar";
import { Text } from "@/lib/ui/Text";

import { AccessNotice } from "./AccessNotice";
import { sendTestReminder, TEST_DELAY_SECONDS } from "./sendTestReminder";
import { useNotificationAccess, type AccessState } from "./useNotificationAccess";

function EnabledCard(): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const sendTest = useAction(
    async () => {
      await dispatch(sendTestReminder());
      showSnackbar({ text: t("reminders.test.sent", { seconds: TEST_DELAY_SECONDS }) });
    },
    { describeError: () => t("reminders.test.failed") },
  );
  return (
    <Card isHero>
      <Row>
        <IconTile icon="notifications" tone="positive" />
        <Column gap={0} isFlexible>
          <Text variant="heading" role="heading">
            {t("reminders.settings.onTitle")}
          </Text>
          <Text variant="caption" color="secondary">
            {t("reminders.settings.onMessage")}
          </Text>
        </Column>
      </Row>
      <Button variant="secondary" label={t("reminders.test.send")} onPress={sendTest.run} />
    </Card>
  );
}

/** Whether reminders can be shown, and a notice for each channel in use that Android blocks. */
export function ReminderStatusCard({ doses }: { doses: AccessState }): ReactElement {
  const checkIns = useNotificationAccess("checkIns");
  const appointments = useNotificationAccess("appointments");
  const hasCheckInReminder = useDocument("reminderSettings").checkInReminderTime !== null;
  const hasAppointmentReminder = useDocument("appointments").some(({ hasReminder }) => hasReminder);
  return (
    <>
      {doses.access === "granted" ? <EnabledCard /> : <AccessNotice {...doses} />}
      {hasCheckInReminder && checkIns.access === "channelBlocked" && <AccessNotice {...checkIns} />}
      {hasAppointmentReminder && appointments.access === "channelBlocked" && (
        <AccessNotice {...appointments} />
      )}
    </>
  );
}
