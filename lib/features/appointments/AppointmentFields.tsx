import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { APPOINTMENT_REMINDER_TIME } from "@/lib/contracts/reminderSettings";
import { isReminderTimeAhead } from "@/lib/domain/appointments/isReminderTimeAhead";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Row } from "@/lib/ui/Layout";
import { SwitchRow } from "@/lib/ui/SwitchRow";

import { SuggestionChips } from "../records/SuggestionChips";
import { DateField } from "../shell/DateField";
import { FormTextField } from "../shell/FormTextField";
import { useNow, useTimeZone } from "../shell/storeHooks";
import { TimeField } from "../shell/TimeField";
import { useTimeFormatter } from "../shell/useTimeFormatter";
import type { AppointmentForm } from "./useAppointmentForm";

const COMMON_ROLES = ["gastroenterologist", "nurse", "infusion", "surgeon", "dietitian"] as const;

export function AppointmentFields({ form }: { form: AppointmentForm }): ReactElement {
  const t = useTranslate();
  const formatTime = useTimeFormatter();
  const { control, setValue } = form;
  const role = useWatch({ control, name: "clinicianRole" });
  const date = useController({ control, name: "date" }).field;
  const time = useController({ control, name: "time" }).field;
  const reminder = useController({ control, name: "hasReminder" }).field;
  const canRemind = isReminderTimeAhead(date.value, useNow(), useTimeZone());

  return (
    <Card>
      <FormTextField
        control={control}
        name="clinicianRole"
        label={t("records.appointments.role")}
      />
      {role === "" && (
        <SuggestionChips
          suggestions={COMMON_ROLES.map((name) => t(`records.appointments.roles.${name}`))}
          onSelect={(text) =>
            setValue("clinicianRole", text, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <Row isWrapping gap={8}>
        <View style={styles.picker}>
          <DateField label={t("records.date")} value={date.value} onChange={date.onChange} />
        </View>
        <View style={styles.picker}>
          <TimeField label={t("records.time")} value={time.value} onChange={time.onChange} />
        </View>
      </Row>
      {canRemind && (
        <View style={styles.reminder}>
          <SwitchRow
            title={t("records.appointments.remind")}
            subtitle={t("records.appointments.reminderTime", {
              time: formatTime(APPOINTMENT_REMINDER_TIME),
            })}
            value={reminder.value}
            onChange={reminder.onChange}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ picker: { flexGrow: 1 }, reminder: { marginVertical: -8 } });
