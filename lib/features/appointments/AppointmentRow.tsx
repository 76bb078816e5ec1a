import type { ReactElement } from "react";

import type { Appointment } from "@/lib/contracts/records";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListRow } from "@/lib/ui/ListRow";

import { useToday } from "../shell/storeHooks";
import { useTimeFormatter } from "../shell/useTimeFormatter";
import { describeAppointment } from "./describeAppointment";

type Props = { appointment: Appointment; onPress: () => void };

export function AppointmentRow({ appointment, onPress }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const formatTime = useTimeFormatter();
  return (
    <ListRow
      icon="calendar"
      tone={appointment.date < today ? "neutral" : "accent"}
      title={appointment.clinicianRole}
      subtitle={describeAppointment(appointment, today, formatTime, t)}
      onPress={onPress}
    />
  );
}
