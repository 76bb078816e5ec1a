import { useCallback, useState, type ReactElement } from "react";

import { MIME_TYPES } from "@/lib/domain/attachments/attachmentRules";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { Row } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";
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
  const { mediaPicker, links } = useServices();
  const { acceptedKinds, attachments, importFiles, removeAttachment } = editor;
  const [camera, setCamera] = useState<"closed" | "open" | "denied" | "unavailable">("closed");
  const handleCameraError = useCallback(() => setCamera("unavailable"), []);

  const failure = { describeError: () => t("records.attachments.openFailed") };
  const openSettings = useAction(() => links.openAppSettings(), failure);
  const openCamera = useAction(async () => {
    setCamera((await mediaPicker.requestCameraPermission()) ? "open" : "denied");
  }, failure);

  function pickImages(): void {
    setCamera("closed");
    importFiles.run(() => mediaPicker.pickImages());
  }

  function pickDocuments(): void {
    setCamera("closed");
    const mimeTypes = acceptedKinds.flatMap((kind) => MIME_TYPES[kind]);
    importFiles.run(() => mediaPicker.pickDocuments(mimeTypes));
  }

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
      {camera !== "open" && <ImportProblemNotice editor={editor} />}
      {(camera === "denied" || camera === "unavailable") && (
        <Notice tone="caution" icon="camera" message={t(`records.camera.${camera}`)}>
          <Row isWrapping gap={8}>
            <Button
              isFlexible
              variant="secondary"
              label={t("records.camera.chooseFile")}
              onPress={pickDocuments}
            />
            {camera === "denied" && (
              <Button
                variant="text"
                label={t("records.camera.openSettings")}
                onPress={openSettings.run}
              />
            )}
          </Row>
        </Notice>
      )}
      {camera === "open" && (
        <CameraModal
          editor={editor}
          onClose={() => setCamera("closed")}
          onError={handleCameraError}
        />
      )}
    </Card>
  );
}
