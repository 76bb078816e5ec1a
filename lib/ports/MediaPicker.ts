import type { ComponentType, Ref } from "react";

/** `mimeType` and `byteCount` are null when the app that provides the file does not report them. */
export type PickedFile = {
  uri: string;
  name: string;
  mimeType: string | null;
  byteCount: number | null;
};

/** A temporary copy that is ready for `MediaStore.save`. Its URI ends in its file extension. */
export type StagedFile = { uri: string; byteCount: number };

export type CameraHandle = { takePhoto(): Promise<PickedFile> };

export type CameraViewProps = {
  /** Usable after `onReady`. */
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  /** The device has no camera, or another app holds it. */
  onError: () => void;
};

export type MediaPicker = {
  /** Resolves to false without a prompt once Android has stopped asking. */
  requestCameraPermission(): Promise<boolean>;
  /** The live picture of the back camera. It fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
  /** Opens the photo library. Resolves to an empty list when the user cancels. */
  pickImages(): Promise<PickedFile[]>;
  /** Opens the system file picker. Resolves to an empty list when the user cancels. */
  pickDocuments(mimeTypes: string[]): Promise<PickedFile[]>;
  /** Re-encodes an image, which compresses it and drops its metadata, location included. */
  stageImage(file: PickedFile): Promise<StagedFile>;
  stagePdf(file: PickedFile): Promise<StagedFile>;
  /** Deletes a picked or staged file if it is the app's temporary copy, never the user's original. */
  discardFile(uri: string): Promise<void>;
};
