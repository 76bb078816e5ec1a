import { useEffect, useEffectEvent, useImperativeHandle } from "react";

import type { CameraViewProps, MediaPicker, PickedFile, StagedFile } from "@/lib/ports/MediaPicker";

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  const name = overrides.name ?? "scan.jpg";
  const mimeType = name.endsWith(".pdf") ? "application/pdf" : "image/jpeg";
  return {
    uri: `file:///cache/picked/${name}`,
    name,
    mimeType,
    byteCount: 2_000_000,
    ...overrides,
  };
}

export class FakeMediaPicker implements MediaPicker {
  isCameraPermitted = true;
  isCameraWorking = true;
  /** The URIs of the files in the cache directory. */
  readonly temporaryUris = new Set<string>();
  /** Staging a file with one of these names rejects. */
  readonly corruptNames = new Set<string>();
  /** The size of each staged copy. */
  stagedByteCount = 400_000;
  private queuedFiles: PickedFile[] = [];
  private createdFileCount = 0;

  /** Sets what the user chooses in the next picker. Without it, the user cancels. */
  queueFiles(...files: PickedFile[]): void {
    this.queuedFiles = files;
  }

  async requestCameraPermission(): Promise<boolean> {
    return this.isCameraPermitted;
  }

  readonly CameraView = createFakeCameraView(this);

  async takePhoto(): Promise<PickedFile> {
    return buildPickedFile({ uri: this.createTemporaryFile("camera", "jpg"), byteCount: null });
  }

  async pickImages(): Promise<PickedFile[]> {
    const files = this.queuedFiles.splice(0);
    for (const { uri } of files) this.temporaryUris.add(uri);
    return files;
  }

  pickDocuments(): Promise<PickedFile[]> {
    return this.pickImages();
  }

  async stageImage(file: PickedFile): Promise<StagedFile> {
    return this.stageFile(file, "encoded", "jpg");
  }

  async stagePdf(file: PickedFile): Promise<StagedFile> {
    return this.stageFile(file, "copied", "pdf");
  }

  async discardFile(uri: string): Promise<void> {
    this.temporaryUris.delete(uri);
  }

  private stageFile({ name }: PickedFile, directory: string, extension: string): StagedFile {
    if (this.corruptNames.has(name)) throw new Error(`File cannot be decoded: name=${name}`);
    return { uri: this.createTemporaryFile(directory, extension), byteCount: this.stagedByteCount };
  }

  private createTemporaryFile(directory: string, extension: string): string {
    this.createdFileCount += 1;
    const uri = `file:///cache/${directory}/${this.createdFileCount}.${extension}`;
    this.temporaryUris.add(uri);
    return uri;
  }
}

function createFakeCameraView(picker: FakeMediaPicker): MediaPicker["CameraView"] {
  return function FakeCameraView({ ref, onReady, onError }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => picker.takePhoto() }));
    const reportStart = useEffectEvent(() => (picker.isCameraWorking ? onReady() : onError()));
    useEffect(() => reportStart(), []);
    return null;
  };
}
