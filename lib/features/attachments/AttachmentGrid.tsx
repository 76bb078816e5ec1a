import { useState, type ReactElement } from "react";

import {
  getAttachmentKey,
  isStaged,
  type Attachment,
} from "@/lib/domain/attachments/attachmentRules";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Row } from "@/lib/ui/Layout";
import { useSnackbar } from "@/lib/ui/Snackbar";

import { useAction } from "../shell/useAction";
import { useServices } from "../shell/useServices";
import { AttachmentTile } from "./AttachmentTile";
import { PhotoViewer } from "./PhotoViewer";

type Props = { attachments: Attachment[]; onRemove?: (attachment: Attachment) => void };

/** A photo opens in the viewer, and a saved PDF in the phone's PDF app. */
export function AttachmentGrid({ attachments, onRemove }: Props): ReactElement {
  const t = useTranslate();
  const showSnackbar = useSnackbar();
  const { fileSharing } = useServices();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = attachments.filter(({ kind }) => kind === "image");
  const pdfs = attachments.filter(({ kind }) => kind === "pdf");

  const openPdf = useAction(
    async (path: string) => {
      const result = await fileSharing.openFile({ path, mimeType: "application/pdf" });
      if (result !== "opened") showSnackbar({ text: t(`records.attachments.${result}`) });
    },
    { describeError: () => t("records.attachments.openFailed") },
  );

  return (
    <Row isWrapping gap={8}>
      {photos.map((photo, index) => (
        <AttachmentTile
          key={getAttachmentKey(photo)}
          attachment={photo}
          label={t("records.attachments.photo", { number: index + 1 })}
          onOpen={() => setViewerIndex(index)}
          onRemove={onRemove && (() => onRemove(photo))}
        />
      ))}
      {pdfs.map((pdf, index) => (
        <AttachmentTile
          key={getAttachmentKey(pdf)}
          attachment={pdf}
          label={t("records.attachments.pdf", { number: index + 1 })}
          onOpen={isStaged(pdf) ? undefined : () => openPdf.run(pdf.path)}
          onRemove={onRemove && (() => onRemove(pdf))}
        />
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Row>
  );
}
