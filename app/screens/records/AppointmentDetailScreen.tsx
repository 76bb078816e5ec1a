import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { deleteAppointment } from "@/lib/data/records/recordThunks";
import { AppointmentDetails } from "@/lib/features/appointments/AppointmentDetails";
import { RecordNotFound } from "@/lib/features/records/RecordNotFound";
import { useRecordDeletion } from "@/lib/features/records/useRecordDeletion";
import { useDocument, useToday } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";

export function AppointmentDetailScreen({
  navigation,
  route,
}: StackScreenProps<"AppointmentDetail">): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { appointmentId } = route.params;
  const appointment = useDocument("appointments").find(({ id }) => id === appointmentId);
  const deletion = useRecordDeletion(
    "appointments",
    deleteAppointment(appointmentId),
    navigation.goBack,
  );
  const title = t("records.appointments.detailTitle");
  const openEditor = (): void => navigation.navigate("AppointmentEditor", { appointmentId });

  if (!appointment) {
    return (
      <StackScreen title={title}>
        <RecordNotFound name="appointments" />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      headerAction={<Button variant="text" label={t("common.edit")} onPress={openEditor} />}
      footer={
        appointment.date >= today && (
          <Button
            icon="document-text"
            label={t("records.createReport")}
            onPress={() => navigation.navigate("ReportBuilder", { appointmentId })}
          />
        )
      }
    >
      <AppointmentDetails appointment={appointment} onEdit={openEditor} />
      <Button
        variant="destructive"
        label={t("records.appointments.delete")}
        onPress={deletion.run}
      />
    </StackScreen>
  );
}
