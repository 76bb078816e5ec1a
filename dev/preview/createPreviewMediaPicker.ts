import { encodeImage } from "@/lib/integrations/media/encodeImage";
import type { MediaPicker, PickedFile, StagedFile } from "@/lib/ports/MediaPicker";

import { cameraState, PreviewCameraView } from "./PreviewCameraView";

function pickFiles(mimeTypes: string[]): Promise<PickedFile[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", multiple: true, accept: mimeTypes.join(",") });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mimeType: file.type || null,
          byteCount: file.size,
        })),
      );
    input.click();
  });
}

async function copyBlob(uri: string): Promise<StagedFile> {
  const content = await (await fetch(uri)).blob();
  return { uri: URL.createObjectURL(content), byteCount: content.size };
}

/** The pickers are the browser's file dialog. Images go through the app's real encoder. */
export function createPreviewMediaPicker(): MediaPicker {
  return {
    requestCameraPermission: async () => cameraState.getValue() !== "denied",
    CameraView: PreviewCameraView,
    pickImages: () => pickFiles(["image/*"]),
    pickDocuments: pickFiles,
    stageImage: async (file) => copyBlob(await encodeImage(file)),
    stagePdf: ({ uri }) => copyBlob(uri),
    discardFile: async (uri) => URL.revokeObjectURL(uri),
  };
}
