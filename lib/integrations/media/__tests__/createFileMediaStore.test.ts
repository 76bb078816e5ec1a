import { disk, resetDisk } from "@/test/fileSystemDouble";

import { createFileMediaStore } from "../createFileMediaStore";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fileSystemDouble"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const SOURCE_URI = "file:///app/cache/staged.pdf";
const CONTENT = Uint8Array.of(1, 2, 3);
const store = createFileMediaStore();

beforeEach(() => {
  resetDisk();
  disk.files.set(SOURCE_URI, CONTENT);
});

test("save returns a relative path that keeps the extension", async () => {
  expect(await store.save(SOURCE_URI)).toMatch(/^media\/[\da-f-]{36}\.pdf$/);
});

test("read returns what was saved", async () => {
  expect(await store.read(await store.save(SOURCE_URI))).toEqual(CONTENT);
});

test("the source can be saved again, as a retry does", async () => {
  expect(await store.save(SOURCE_URI)).not.toBe(await store.save(SOURCE_URI));
});

test("a full disk leaves no truncated file", async () => {
  disk.isFull = true;

  await expect(store.save(SOURCE_URI)).rejects.toThrow("ENOSPC");
  expect([...disk.files.keys()]).toEqual([SOURCE_URI]);
});

test("a removed file has no URI", async () => {
  const path = await store.save(SOURCE_URI);
  expect(await store.getUri(path)).toBe(`file:///app/files/${path}`);

  await store.remove(path);
  expect(await store.getUri(path)).toBeNull();
});

test("removing a missing file resolves", async () => {
  await expect(store.remove("reports/missing.pdf")).resolves.toBeUndefined();
});
