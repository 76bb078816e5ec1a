import { useState, type ReactElement } from "react";

import { MIME_TYPES } from "@/lib/domain/attachments/attachmentRules";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import { CardHeading } from "../records/CardHeading";
import { useAction } from "../shell/useAction";
import { useServices } from "../shell/useServices";
import { AttachmentGrid } from "./AttachmentGrid";
import { CameraModal } from "./CameraModal";
import { ImportProblemNotice } from "./ImportProblemNotice";
import { SourceButton } from "./SourceButton";
import type { AttachmentEditor } from "./useAttachmentEditor";

type Props = { title: string; hint: string; editor: AttachmentEditor };

export function AttachmentsCard({ title, hint, editor }: Props): ReactElement {
  const t = useTranslate();
  const { mediaPicker, links, dialogs } = useServices();
  const { acceptedKinds, attachments, importFiles, removeAttachment } = editor;
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const pickImages = (): void => importFiles.run(() => mediaPicker.pickImages());
  const pickDocuments = (): void =>
    importFiles.run(() =>
      mediaPicker.pickDocuments(acceptedKinds.flatMap((kind) => MIME_TYPES[kind])),
    );

  const failure = { describeError: () => t("records.attachments.openFailed") };
  const offerFilePicker = useAction(async (reason: "denied" | "unavailable") => {
    setIsCameraOpen(false);
    const fileAction = { id: "file", label: t("records.camera.chooseFile") } as const;
    const settingsAction = { id: "settings", label: t("records.camera.openSettings") } as const;
    const actionId = await dialogs.chooseAction<"file" | "settings">({
      title: t(`records.camera.${reason}`),
      message: t("records.camera.fallback"),
      cancelLabel: t("common.cancel"),
      actions: reason === "denied" ? [settingsAction, fileAction] : [fileAction],
    });
    if (actionId === "file") pickDocuments();
    if (actionId === "settings") await links.openAppSettings();
  }, failure);
  const openCamera = useAction(async () => {
    if (await mediaPicker.requestCameraPermission()) setIsCameraOpen(true);
    else offerFilePicker.run("denied");
  }, failure);

  const sources = [
    { name: "camera", icon: "camera", onPress: openCamera.run },
    { name: "gallery", icon: "images", onPress: pickImages },
    { name: "files", icon: "folder-open", onPress: pickDocuments },
  ] as const;

  return (
    <Card>
      <CardHeading title={title} hint={hint} />
      {attachments.length > 0 && (
        <AttachmentGrid attachments={attachments} onRemove={removeAttachment} />
      )}
      {!isCameraOpen && <ImportProblemNotice editor={editor} />}
      <Row isWrapping gap={8} align="stretch">
        {sources.map(({ name, ...source }) => (
          <SourceButton
            key={name}
            {...source}
            label={t(`records.attachments.sources.${name}`)}
            isDisabled={importFiles.isPending}
          />
        ))}
      </Row>
      {importFiles.isPending && (
        <Text variant="caption" color="secondary" aria-live="polite">
          {t("records.attachments.importing")}
        </Text>
      )}
      {isCameraOpen && (
        <CameraModal
          editor={editor}
          onClose={() => setIsCameraOpen(false)}
          onError={() => offerFilePicker.run("unavailable")}
        />
      )}
    </Card>
  );
}
