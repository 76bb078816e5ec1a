import { useRef, useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTranslate } from "@/lib/i18n/useTranslate";
import type { CameraHandle } from "@/lib/ports/MediaPicker";
import { Button } from "@/lib/ui/Button";
import { IconButton } from "@/lib/ui/IconButton";
import { Column, Row } from "@/lib/ui/Layout";
import { COLORS } from "@/lib/ui/theme/colors";
import { RADII } from "@/lib/ui/theme/metrics";
import { Touchable } from "@/lib/ui/Touchable";

import { useServices } from "../shell/useServices";
import { ImportProblemNotice } from "./ImportProblemNotice";
import { MediaModal } from "./MediaModal";
import type { AttachmentEditor } from "./useAttachmentEditor";

type Props = { editor: AttachmentEditor; onClose: () => void; onError: () => void };

/** Stays open after each photo, because a lab report often has several pages. */
export function CameraModal({ editor, onClose, onError }: Props): ReactElement {
  const t = useTranslate();
  const { CameraView } = useServices().mediaPicker;
  const { attachments, importFiles } = editor;
  const cameraRef = useRef<CameraHandle>(null);
  const [initialCount] = useState(attachments.length);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const count = attachments.length - initialCount;
  const isBusy = !isReady || importFiles.isPending;

  function takePhoto(): void {
    const camera = cameraRef.current;
    if (camera) importFiles.run(async () => [await camera.takePhoto()]);
  }

  const controls = (
    <>
      <ImportProblemNotice editor={editor} />
      <Row>
        <Column isFlexible align="flex-start">
          <IconButton
            variant="circle"
            icon={isTorchOn ? "flashlight" : "flashlight-outline"}
            color={isTorchOn ? "caution" : "primary"}
            label={t(isTorchOn ? "records.camera.torchOff" : "records.camera.torchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Column>
        <Touchable
          aria-label={t("records.camera.shutter")}
          disabled={isBusy}
          onPress={takePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isBusy && <ActivityIndicator color={COLORS.dark.background} />}
          </View>
        </Touchable>
        <Column isFlexible align="flex-end">
          {count > 0 && <Button label={t("common.done")} isDisabled={isBusy} onPress={onClose} />}
        </Column>
      </Row>
    </>
  );

  return (
    <MediaModal
      title={count === 0 ? t("records.camera.title") : t("records.camera.added", { count })}
      onClose={onClose}
      controls={controls}
    >
      <CameraView
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  shutterRing: {
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.dark.text,
  },
  shutter: {
    width: 60,
    height: 60,
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.dark.text,
  },
});
