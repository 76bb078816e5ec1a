import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { getDocumentAsync } from "expo-document-picker";

import { createExpoBackupFiles } from "../createExpoBackupFiles";
import { openDescriptors, Paths, rootPath } from "./nodeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("./nodeFileSystem"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const files = createExpoBackupFiles();

function appendText(path: string, text: string) {
  return files.appendBytes(path, Buffer.from(text));
}

beforeEach(() => {
  for (const { uri } of [Paths.document, Paths.cache]) mkdirSync(uri, { recursive: true });
});

afterEach(() => {
  rmSync(rootPath, { recursive: true });
  jest.useRealTimers();
});

test("appending creates the directory and the file, then extends it", async () => {
  await appendText("staging/partial", "first ");
  await appendText("staging/partial", "second");

  expect(await files.readText("staging/partial")).toBe("first second");
});

test("a read starts at its offset and stops at the end of the file", async () => {
  await files.appendBytes("media/a.jpg", Uint8Array.of(1, 2, 3, 4));

  expect([...(await files.readBytes("media/a.jpg", 2, 10))]).toEqual([3, 4]);
});

test("no handle stays open, even after a read that fails", async () => {
  await appendText("media/a.jpg", "photo");

  await expect(files.readBytes("media/a.jpg", 0, -1)).rejects.toThrow();

  expect(openDescriptors.size).toBe(0);
});

test("a missing file has no size, and an empty one has size 0", async () => {
  await appendText("media/empty.jpg", "");

  expect(await files.getByteCount("media/missing.jpg")).toBeNull();
  expect(await files.getByteCount("media/empty.jpg")).toBe(0);
});

test("a move creates the target's directory", async () => {
  await appendText("staging/partial", "new");

  await files.moveFile("staging/partial", "recovery/a.json");

  expect(await files.listPaths("recovery")).toEqual(["recovery/a.json"]);
});

test("a move replaces an existing target", async () => {
  await appendText("recovery/a.json", "old");
  await appendText("staging/partial", "new");

  await files.moveFile("staging/partial", "recovery/a.json");

  expect(await files.readText("recovery/a.json")).toBe("new");
});

test.each([
  ["media/a.jpg", ["media/b.jpg"]],
  ["media", []],
  ["media/missing.jpg", ["media/a.jpg", "media/b.jpg"]],
])("removing %s leaves %j", async (path, expectedPaths) => {
  await appendText("media/a.jpg", "a");
  await appendText("media/b.jpg", "b");

  await files.removePath(path);

  expect(await files.listPaths("media")).toEqual(expectedPaths);
});

test("clearing the cache removes its files and directories, but not the cache directory", async () => {
  mkdirSync(join(Paths.cache.uri, "Camera"));
  writeFileSync(join(Paths.cache.uri, "Camera/photo.jpg"), "photo");
  writeFileSync(join(Paths.cache.uri, "scan.pdf"), "scan");

  await files.clearCache();

  expect(readdirSync(Paths.cache.uri)).toEqual([]);
});

test("a picked file of any type is copied only on request", async () => {
  const uri = join(rootPath, "download");
  writeFileSync(uri, "backup");
  const assets = [{ uri, name: "download", size: 6, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  await (await files.pickFile())?.copyTo("staging/picked");

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: false });
  expect(await files.readText("staging/picked")).toBe("backup");
});

test("a cancelled picker gives null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test("an idle task runs after a delay", () => {
  jest.useFakeTimers();
  const task = jest.fn(async () => undefined);

  files.scheduleIdleTask(task);
  jest.advanceTimersByTime(1000);
  expect(task).not.toHaveBeenCalled();

  jest.runAllTimers();
  expect(task).toHaveBeenCalledTimes(1);
});
