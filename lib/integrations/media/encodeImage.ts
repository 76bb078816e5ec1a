import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { PickedFile } from "@/lib/ports/MediaPicker";

/** About 220 dpi for an A4 page. A limit on area keeps a long screenshot legible. */
const MAX_PIXEL_COUNT = 5_000_000;
const JPEG_QUALITY = 0.8;

/** Writes the pixels of `file` to a new cache file, which has no EXIF data, and returns its URI. */
export async function encodeImage({ uri, mimeType }: PickedFile): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds tens of megabytes of native memory until it is released.
  const sharedObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    sharedObjects.push(image);
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
    if (scale < 1) {
      image = await context.resize({ width: Math.floor(image.width * scale) }).renderAsync();
      sharedObjects.push(image);
    }
    // JPEG has no alpha channel, so it would turn the background of a transparent PNG black.
    const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const sharedObject of sharedObjects) sharedObject.release();
  }
}
