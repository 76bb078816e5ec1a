import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import { saveAppointment } from "@/lib/data/records/recordThunks";
import { isReminderTimeAhead } from "@/lib/domain/appointments/isReminderTimeAhead";
import { toStoredAttachment } from "@/lib/domain/attachments/attachmentRules";
import { AppointmentFields } from "@/lib/features/appointments/AppointmentFields";
import { QuestionFields } from "@/lib/features/appointments/QuestionFields";
import { useAppointmentForm } from "@/lib/features/appointments/useAppointmentForm";
import { AttachmentsCard } from "@/lib/features/attachments/AttachmentsCard";
import { useAttachmentEditor } from "@/lib/features/attachments/useAttachmentEditor";
import { requestReminderPermission } from "@/lib/features/reminders/requestReminderPermission";
import { FormTextField } from "@/lib/features/shell/FormTextField";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAppDispatch, useDocument, useNow, useTimeZone } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";

export function AppointmentEditorScreen({
  navigation,
  route,
}: StackScreenProps<"AppointmentEditor">): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const now = useNow();
  const timeZone = useTimeZone();
  const confirmSave = useSaveFeedback();
  const appointment = useDocument("appointments").find(
    ({ id }) => id === route.params?.appointmentId,
  );
  const form = useAppointmentForm(appointment);
  const editor = useAttachmentEditor(appointment?.photoPaths.map(toStoredAttachment) ?? [], [
    "image",
  ]);
  const releaseGuard = useDiscardGuard(form.formState.isDirty || editor.isChanged);
  const save = useAction(
    form.handleSubmit(async (details) => {
      const draft = { ...details, attachments: editor.attachments };
      await dispatch(saveAppointment(draft, appointment?.id));
      confirmSave({ text: t("records.appointments.saved") });
      releaseGuard();
      if (navigation.isFocused()) navigation.goBack();
      if (details.hasReminder && isReminderTimeAhead(details.date, now, timeZone)) {
        await dispatch(requestReminderPermission());
      }
    }),
    { showsErrorInline: true },
  );
  const isPending = save.isPending || editor.importFiles.isPending;

  return (
    <StackScreen
      title={t(appointment ? "records.appointments.edit" : "records.appointments.add")}
      footer={<SaveButton action={{ ...save, isPending }} />}
    >
      <AppointmentFields form={form} />
      <QuestionFields form={form} />
      <Card>
        <FormTextField
          control={form.control}
          name="notes"
          label={t("records.notes")}
          placeholder={t("records.appointments.notesPlaceholder")}
          multiline
        />
      </Card>
      <AttachmentsCard
        title={t("records.appointments.photos")}
        hint={t("records.appointments.photosHint")}
        editor={editor}
      />
    </StackScreen>
  );
}
