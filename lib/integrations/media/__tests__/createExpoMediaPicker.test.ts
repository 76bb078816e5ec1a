import { Camera } from "expo-camera";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { buildPickedFile } from "@/test/FakeMediaPicker";
import { disk, resetDisk } from "@/test/fileSystemDouble";

import { createExpoMediaPicker } from "../createExpoMediaPicker";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fileSystemDouble"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-camera", () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const DOCUMENT_URI = "content://downloads/document/7";
const picker = createExpoMediaPicker();

/** Makes the manipulator decode an image of `size`, and returns a record of what it then does. */
function mockDecodedImage(size: { width: number; height: number }) {
  const activity = { savedImages: [] as object[], unreleasedCount: 0 };
  let { width, height } = size;
  const retainObject = () => {
    activity.unreleasedCount += 1;
    return { release: () => (activity.unreleasedCount -= 1) };
  };
  const context = {
    ...retainObject(),
    resize(target: { width: number }) {
      height = Math.trunc((height * target.width) / width);
      width = target.width;
      return context;
    },
    renderAsync: async () => ({
      ...retainObject(),
      width,
      height,
      async saveAsync({ format }: { format: string }) {
        if (disk.isFull) throw new Error("ENOSPC");
        const uri = `file:///app/cache/ImageManipulator/1.${format}`;
        disk.files.set(uri, new Uint8Array(9));
        activity.savedImages.push({ width, height, format });
        return { uri };
      },
    }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return activity;
}

beforeEach(() => {
  resetDisk();
  disk.files.set(DOCUMENT_URI, Uint8Array.of(1, 2, 3));
});

test("a denied camera permission resolves to false", async () => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await picker.requestCameraPermission()).toBe(false);
});

test("a cancelled photo library returns no files", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickImages()).toEqual([]);
});

test("a photo with no reported name is named after its URI", async () => {
  const assets = [{ uri: "file:///app/cache/ImagePicker/1.jpeg", width: 4, height: 3 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await picker.pickImages()).toMatchObject([{ name: "1.jpeg", byteCount: null }]);
});

test("a document is described without being copied", async () => {
  const assets = [{ uri: DOCUMENT_URI, name: "Results.pdf", size: 3, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await picker.pickDocuments(["application/pdf"])).toEqual([
    { uri: DOCUMENT_URI, name: "Results.pdf", mimeType: null, byteCount: 3 },
  ]);
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
});

test("a PDF is staged in the cache with its extension and measured size", async () => {
  expect(await picker.stagePdf(buildPickedFile({ uri: DOCUMENT_URI }))).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/app\/cache\/.+\.pdf$/),
    byteCount: 3,
  });
});

test("a small image is re-encoded without being enlarged", async () => {
  const { savedImages } = mockDecodedImage({ width: 800, height: 600 });
  await picker.stageImage(buildPickedFile());

  expect(savedImages).toEqual([{ width: 800, height: 600, format: "jpeg" }]);
});

test("a large photo is reduced to five megapixels in its own proportions", async () => {
  const { savedImages } = mockDecodedImage({ width: 3000, height: 4000 });
  await picker.stageImage(buildPickedFile());

  expect(savedImages).toMatchObject([{ width: 1936, height: 2581 }]);
});

test("a PNG stays a PNG, which keeps its transparency", async () => {
  const { savedImages } = mockDecodedImage({ width: 800, height: 600 });
  await picker.stageImage(buildPickedFile({ mimeType: "image/png" }));

  expect(savedImages).toMatchObject([{ format: "png" }]);
});

test("bitmaps are released when encoding fails", async () => {
  const activity = mockDecodedImage({ width: 3000, height: 4000 });
  disk.isFull = true;

  await expect(picker.stageImage(buildPickedFile())).rejects.toThrow("ENOSPC");
  expect(activity.unreleasedCount).toBe(0);
});

test("discardFile deletes a temporary copy", async () => {
  const { uri } = await picker.stagePdf(buildPickedFile({ uri: DOCUMENT_URI }));
  await picker.discardFile(uri);

  expect(disk.files.has(uri)).toBe(false);
});

test("discardFile never deletes the user's own document", async () => {
  await picker.discardFile(DOCUMENT_URI);

  expect(disk.files.has(DOCUMENT_URI)).toBe(true);
});
