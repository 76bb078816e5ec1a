import type { ReactElement } from "react";

import type { Appointment } from "@/lib/contracts/records";
import { APPOINTMENT_REMINDER_TIME } from "@/lib/contracts/reminderSettings";
import { isReminderTimeAhead } from "@/lib/domain/appointments/isReminderTimeAhead";
import { toStoredAttachment } from "@/lib/domain/attachments/attachmentRules";
import { formatFullDate, formatWeekday } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { Icon } from "@/lib/ui/Icon";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import { AttachmentGrid } from "../attachments/AttachmentGrid";
import { CardHeading } from "../records/CardHeading";
import { AccessNotice } from "../reminders/AccessNotice";
import { useNotificationAccess } from "../reminders/useNotificationAccess";
import { useNow, useTimeZone, useToday } from "../shell/storeHooks";
import { useTimeFormatter } from "../shell/useTimeFormatter";
import { describeCountdown } from "./describeAppointment";

type Props = { appointment: Appointment; onEdit: () => void };

export function AppointmentDetails({ appointment, onEdit }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const { clinicianRole, date, time, hasReminder, questions, notes, photoPaths } = appointment;
  const canRemind = isReminderTimeAhead(date, useNow(), useTimeZone());
  const expectsReminder = hasReminder && canRemind;
  const accessState = useNotificationAccess("appointments");
  const isUpcoming = date >= today;

  return (
    <>
      <Card isHero>
        <Column gap={4}>
          <Text variant="heading" role="heading">
            {isUpcoming ? `${clinicianRole} ${describeCountdown(date, today, t)}` : clinicianRole}
          </Text>
          <Text color="secondary">
            {`${formatWeekday(date)}, ${formatFullDate(date)} · ${formatTime(time)}`}
          </Text>
        </Column>
        {expectsReminder && accessState.access === "granted" && (
          <Row gap={8}>
            <Icon name="notifications" size={16} color="accent" />
            <Text variant="caption" color="secondary" style={{ flex: 1 }}>
              {t("records.appointments.reminderSet", {
                time: formatTime(APPOINTMENT_REMINDER_TIME),
              })}
            </Text>
          </Row>
        )}
      </Card>
      {expectsReminder && <AccessNotice {...accessState} />}
      {(isUpcoming || questions.length > 0) && (
        <Card>
          <CardHeading title={t("records.appointments.questions")} />
          {questions.map((question, index) => (
            <Row key={index} gap={10} align="flex-start">
              <Text variant="bodyStrong" color="accent" style={{ minWidth: 14 }}>
                {index + 1}
              </Text>
              <Text selectable style={{ flex: 1 }}>
                {question}
              </Text>
            </Row>
          ))}
          {questions.length === 0 && (
            <Button
              variant="secondary"
              icon="add"
              label={t("records.appointments.addQuestion")}
              onPress={onEdit}
            />
          )}
        </Card>
      )}
      <Card>
        <CardHeading title={t("records.notes")} />
        {notes !== "" && <Text selectable>{notes}</Text>}
        {photoPaths.length > 0 && (
          <AttachmentGrid attachments={photoPaths.map(toStoredAttachment)} />
        )}
        {notes === "" && photoPaths.length === 0 && (
          <Button
            variant="secondary"
            icon="add"
            label={t("records.appointments.addNotes")}
            onPress={onEdit}
          />
        )}
      </Card>
    </>
  );
}
