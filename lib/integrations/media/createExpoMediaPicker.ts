import { Camera } from "expo-camera";
import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { MediaPicker } from "@/lib/ports/MediaPicker";

import { encodeImage } from "./encodeImage";
import { ExpoCameraView } from "./ExpoCameraView";
import { copyFile, deleteIfPresent } from "./fileOperations";

export function createExpoMediaPicker(): MediaPicker {
  return {
    requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    CameraView: ExpoCameraView,

    async pickImages() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
      });
      return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
        uri,
        name: fileName ?? Paths.basename(uri),
        mimeType: mimeType ?? null,
        byteCount: fileSize ?? null,
      }));
    },

    async pickDocuments(mimeTypes) {
      // Without the picker's own copy, an oversized file is refused before any of it is read.
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        multiple: true,
        copyToCacheDirectory: false,
      });
      return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
        uri,
        name,
        mimeType: mimeType ?? null,
        byteCount: size ?? null,
      }));
    },

    async stageImage(file) {
      const uri = await encodeImage(file);
      return { uri, byteCount: new File(uri).size };
    },

    async stagePdf({ uri }) {
      const target = new File(Paths.cache, "StagedAttachments", `${randomUUID()}.pdf`);
      await copyFile(new File(uri), target);
      return { uri: target.uri, byteCount: target.size };
    },

    async discardFile(uri) {
      // `File.delete` on a `content://` URI would delete the user's own document.
      if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
    },
  };
}
