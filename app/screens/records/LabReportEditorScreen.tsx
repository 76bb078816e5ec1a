import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import { saveLabReport } from "@/lib/data/records/recordThunks";
import { toStoredAttachment } from "@/lib/domain/attachments/attachmentRules";
import { AttachmentsCard } from "@/lib/features/attachments/AttachmentsCard";
import { useAttachmentEditor } from "@/lib/features/attachments/useAttachmentEditor";
import { TagAndNoteFields, TitleAndDateFields } from "@/lib/features/labs/LabReportFields";
import { LabValueFields } from "@/lib/features/labs/LabValueFields";
import { useLabReportForm } from "@/lib/features/labs/useLabReportForm";
import { SaveButton } from "@/lib/features/shell/SaveButton";
import { useAppDispatch, useDocument } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";

export function LabReportEditorScreen({
  navigation,
  route,
}: StackScreenProps<"LabReportEditor">): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const labReport = useDocument("labReports").find(({ id }) => id === route.params?.labReportId);
  const form = useLabReportForm(labReport);
  const editor = useAttachmentEditor(labReport?.filePaths.map(toStoredAttachment) ?? [], [
    "image",
    "pdf",
  ]);
  const releaseGuard = useDiscardGuard(form.formState.isDirty || editor.isChanged);
  const save = useAction(
    form.handleSubmit(async (details) => {
      await dispatch(saveLabReport({ ...details, attachments: editor.attachments }, labReport?.id));
      confirmSave({ text: t("records.labs.saved") });
      releaseGuard();
      if (navigation.isFocused()) navigation.goBack();
    }),
    { showsErrorInline: true },
  );
  const isPending = save.isPending || editor.importFiles.isPending;

  return (
    <StackScreen
      title={t(labReport ? "records.labs.edit" : "records.labs.add")}
      footer={<SaveButton action={{ ...save, isPending }} />}
    >
      <AttachmentsCard
        title={t("records.labs.attachments")}
        hint={t("records.labs.attachmentsHint")}
        editor={editor}
      />
      <TitleAndDateFields form={form} />
      <LabValueFields form={form} />
      <TagAndNoteFields form={form} />
    </StackScreen>
  );
}
