import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { CameraViewProps } from "@/lib/ports/MediaPicker";

export function ExpoCameraView({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture)
        throw new Error("takePictureAsync requires a mounted camera: picture=undefined");
      return { uri: picture.uri, name: "photo.jpg", mimeType: "image/jpeg", byteCount: null };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      // With a ratio, the preview shows the whole frame that is captured, uncropped.
      ratio="4:3"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
