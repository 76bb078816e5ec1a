import type { ReactElement } from "react";

import type { Reminder, ReminderTarget } from "@/lib/contracts/reminder";
import { useTimeZone, useToday } from "@/lib/features/shell/storeHooks";
import { useTimeFormatter } from "@/lib/features/shell/useTimeFormatter";
import { formatRelativeDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { toLocalDateTime } from "@/lib/time/zonedTime";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import type { IconName } from "@/lib/ui/Icon";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { LoadingState } from "@/lib/ui/LoadingState";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";
import { GAP } from "@/lib/ui/theme/metrics";

import { useUpcomingReminders } from "./useUpcomingReminders";

const ICONS: Partial<Record<ReminderTarget["kind"], IconName>> = {
  dose: "medical",
  checkIn: "add-circle",
  appointment: "calendar",
};

function ReminderRow({ triggerAt, title, body, target }: Reminder): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const { date, time } = toLocalDateTime(Date.parse(triggerAt), useTimeZone());
  return (
    <Row accessible style={{ paddingVertical: GAP }}>
      <IconTile icon={ICONS[target.kind] ?? "notifications"} />
      <Column gap={0} isFlexible>
        <Text variant="captionStrong" color="accent">
          {t("reminders.dateTime", {
            date: formatRelativeDate(date, today, t),
            time: formatTime(time),
          })}
        </Text>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {body}
        </Text>
      </Column>
    </Row>
  );
}

export function UpcomingRemindersCard(props: { onAddMedication: () => void }): ReactElement {
  const t = useTranslate();
  const upcoming = useUpcomingReminders();

  if (upcoming.status === "loading") return <LoadingState label={t("common.loading")} />;
  if (upcoming.status !== "ready") {
    return <Notice tone="caution" message={t("reminders.settings.listFailed")} />;
  }
  if (upcoming.reminders.length === 0) {
    return (
      <Card style={{ gap: 4, paddingTop: 4 }}>
        <ListRow
          icon="time"
          title={t("reminders.settings.emptyTitle")}
          subtitle={t("reminders.settings.emptyMessage")}
        />
        <Button
          variant="secondary"
          icon="add"
          label={t("reminders.settings.addMedication")}
          onPress={props.onAddMedication}
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {upcoming.reminders.map((reminder) => (
        <ReminderRow key={reminder.id} {...reminder} />
      ))}
    </ListCard>
  );
}
