import type { ReactElement } from "react";

import { listNextDoseDates } from "@/lib/domain/doses/listNextDoseDates";
import { useDocument, useIsDocumentUnreadable, useToday } from "@/lib/features/shell/storeHooks";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Row } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";

import { AccessNotice } from "./AccessNotice";
import { useNotificationAccess } from "./useNotificationAccess";
import { useSystemSettings } from "./useSystemSettings";

function ExactAlarmOffer(): ReactElement | null {
  const t = useTranslate();
  const { notifications } = useServices();
  const { hasAnsweredExactAlarmOffer } = useDocument("reminderSettings");
  const areSettingsUnreadable = useIsDocumentUnreadable("reminderSettings");
  const { openExactAlarmSettings, closeExactAlarmOffer } = useSystemSettings();
  if (hasAnsweredExactAlarmOffer || areSettingsUnreadable) return null;
  if (notifications.getExactAlarmDefault() !== "denied") return null;

  return (
    <Notice
      tone="accent"
      icon="alarm"
      title={t("reminders.exactAlarms.offerTitle")}
      message={t("reminders.exactAlarms.offer")}
    >
      <Row gap={8} isWrapping>
        <Button
          isFlexible
          variant="secondary"
          label={t("reminders.exactAlarms.decline")}
          onPress={closeExactAlarmOffer.run}
        />
        <Button
          isFlexible
          label={t("reminders.exactAlarms.allow")}
          onPress={openExactAlarmSettings.run}
        />
      </Row>
    </Notice>
  );
}

/** Shown while a dose is scheduled whose reminder would not arrive, or could be late. */
export function ReminderStatusNotice(): ReactElement | null {
  const today = useToday();
  const accessState = useNotificationAccess("doses");
  const hasScheduledDose = useDocument("medications").some(
    (medication) => listNextDoseDates(medication, today, 1).length > 0,
  );
  if (!hasScheduledDose) return null;
  return accessState.access === "granted" ? <ExactAlarmOffer /> : <AccessNotice {...accessState} />;
}
