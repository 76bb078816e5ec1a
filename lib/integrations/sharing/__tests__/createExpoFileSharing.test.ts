import { startActivityAsync } from "expo-intent-launcher";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";

import { createCodedError, Directory, disk, resetDisk } from "@/test/fileSystemDouble";

import { createExpoFileSharing } from "../createExpoFileSharing";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fileSystemDouble"));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = { path: "reports/report.pdf", mimeType: "application/pdf" };
const FILE_URI = "file:///app/files/reports/report.pdf";
const SAVED_URI = "content://tree/Documents/report.pdf";
const CONTENT = Uint8Array.of(1, 2, 3);
const MESSAGE = { subject: "Report", body: "Hello" };
const sharing = createExpoFileSharing();

beforeEach(() => {
  jest.resetAllMocks();
  resetDisk();
  disk.files.set(FILE_URI, CONTENT);
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory("content://tree/Documents"));
});

test("openFile starts a viewer on the content URI, with permission to read it", async () => {
  expect(await sharing.openFile(FILE)).toBe("opened");
  expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
    data: "content://app.ebbline/expo_files/reports/report.pdf",
    type: "application/pdf",
    flags: 1,
  });
});

test("openFile reports that no viewer is installed", async () => {
  const message = "android.content.ActivityNotFoundException: No Activity found to handle Intent";
  jest.mocked(startActivityAsync).mockRejectedValue(createCodedError("ERR_UNEXPECTED", message));

  expect(await sharing.openFile(FILE)).toBe("noViewer");
});

test("openFile rejects on any other failure", async () => {
  jest.mocked(startActivityAsync).mockRejectedValue(createCodedError("ERR_MISSING_ACTIVITY"));

  await expect(sharing.openFile(FILE)).rejects.toThrow("ERR_MISSING_ACTIVITY");
});

test("shareFile passes the file URI, which is the only kind that the SDK accepts", async () => {
  await sharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: "application/pdf" });
});

test("emailFile attaches the file", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);

  expect(await sharing.emailFile(FILE, MESSAGE)).toBe("composed");
  expect(composeAsync).toHaveBeenCalledWith({ ...MESSAGE, attachments: [FILE_URI] });
});

test("emailFile does not call the composer, which throws, without a mail app", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await sharing.emailFile(FILE, MESSAGE)).toBe("noMailApp");
  expect(composeAsync).not.toHaveBeenCalled();
});

test("saveFile copies the file into the picked directory", async () => {
  expect(await sharing.saveFile(FILE)).toBe("saved");
  expect(disk.files.get(SAVED_URI)).toEqual(CONTENT);
});

test("saveFile reports a cancelled picker", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createCodedError("ERR_PICKER_CANCELLED"));

  expect(await sharing.saveFile(FILE)).toBe("cancelled");
});

test("saveFile leaves a file of the same name as it is", async () => {
  disk.files.set(SAVED_URI, Uint8Array.of(9));

  expect(await sharing.saveFile(FILE)).toBe("alreadyExists");
  expect(disk.files.get(SAVED_URI)).toEqual(Uint8Array.of(9));
});

test("saveFile rejects when the destination is full", async () => {
  disk.isFull = true;

  await expect(sharing.saveFile(FILE)).rejects.toThrow("ENOSPC");
});

test.each(["openFile", "shareFile", "emailFile", "saveFile"] as const)(
  "%s reports a missing file",
  async (method) => {
    disk.files.clear();

    expect(await sharing[method](FILE, MESSAGE)).toBe("fileMissing");
  },
);
