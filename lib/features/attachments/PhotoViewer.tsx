import { useRef, useState, type ReactElement, type Ref } from "react";

import type { Attachment } from "@/lib/domain/attachments/attachmentRules";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { EmptyState } from "@/lib/ui/EmptyState";
import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";

import { MediaModal } from "./MediaModal";
import { useAttachmentUri } from "./useAttachmentUri";
import { ZoomableImage, type ZoomHandle } from "./ZoomableImage";

const BUTTON_ZOOM_FACTOR = 2;

type PageProps = {
  ref: Ref<ZoomHandle>;
  photo: Attachment;
  label: string;
  onSwipe: (step: number) => void;
};

function PhotoPage({ photo, ...imageProps }: PageProps): ReactElement | null {
  const t = useTranslate();
  const uri = useAttachmentUri(photo);
  if (uri === undefined) return null;
  if (uri !== null) return <ZoomableImage {...imageProps} uri={uri} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="caution"
      title={t("records.attachments.missing")}
      message={t("records.attachments.fileMissing")}
    />
  );
}

type Props = { photos: Attachment[]; initialIndex: number; onClose: () => void };

/** Each gesture also has a button, for one-handed use and for TalkBack. */
export function PhotoViewer({ photos, initialIndex, onClose }: Props): ReactElement {
  const t = useTranslate();
  const zoomRef = useRef<ZoomHandle>(null);
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const title = t("records.viewer.title", { number: index + 1, total: photos.length });

  function moveIndex(step: number): void {
    if (photos[index + step]) setIndex(index + step);
  }

  const controls = (
    <Row justify="space-between">
      <IconButton
        variant="circle"
        icon="chevron-back"
        label={t("records.viewer.previous")}
        isDisabled={index === 0}
        onPress={() => moveIndex(-1)}
      />
      <Row>
        <IconButton
          variant="circle"
          icon="remove"
          label={t("records.viewer.zoomOut")}
          onPress={() => zoomRef.current?.zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="circle"
          icon="add"
          label={t("records.viewer.zoomIn")}
          onPress={() => zoomRef.current?.zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
      <IconButton
        variant="circle"
        icon="chevron-forward"
        label={t("records.viewer.next")}
        isDisabled={index === photos.length - 1}
        onPress={() => moveIndex(1)}
      />
    </Row>
  );

  return (
    <MediaModal title={title} onClose={onClose} controls={controls}>
      {photo && (
        <PhotoPage key={index} ref={zoomRef} photo={photo} label={title} onSwipe={moveIndex} />
      )}
    </MediaModal>
  );
}
