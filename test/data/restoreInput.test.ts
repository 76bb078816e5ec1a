import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import {
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_JSON_BYTE_COUNT,
} from "@/lib/contracts/exportFile";
import { inspectPickedFile } from "@/lib/data/backup/inspectRestoreSource";

import {
  createPhoneWithHistory,
  exportBytes,
  inspectBytes,
  readHistory,
  restoreBytes,
} from "../backupBuilders";
import { createFakeServices, type FakeServices } from "../createFakeServices";
import { buildDoseEvent, buildMedication } from "../medicationBuilders";
import { createSeededServices, startStore } from "../startStore";

let oldPhone: FakeServices;
let jsonText: string;
let backup: Uint8Array;

beforeAll(async () => {
  oldPhone = await createPhoneWithHistory();
  jsonText = strFromU8(await exportBytes(oldPhone, "json"));
  backup = await exportBytes(oldPhone, "backup");
});

function editJson(applyEdit: (json: ReturnType<typeof JSON.parse>) => unknown) {
  const json = JSON.parse(jsonText);
  applyEdit(json);
  return strToU8(JSON.stringify(json));
}

function reverseOrder(_key: string, value: unknown) {
  const isObject = typeof value === "object" && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

/** Overwrites a field of the first entry in the central directory, which is the JSON export. */
function editFirstEntry(fieldOffset: number, value: number) {
  const bytes = Buffer.from(backup);
  bytes.writeUInt32LE(value, bytes.indexOf("PK\x01\x02") + fieldOffset);
  return bytes;
}

test.each<[string, () => Uint8Array]>([
  ["a byte order mark", () => strToU8(`\uFEFF${jsonText}`)],
  ["CRLF", () => strToU8(jsonText.replaceAll("\n", "\r\n"))],
  ["tab indentation", () => strToU8(JSON.stringify(JSON.parse(jsonText), null, "\t"))],
  ["another key order", () => strToU8(JSON.stringify(JSON.parse(jsonText), reverseOrder))],
  ["another record order", () => editJson((json) => json.data.checkIns.reverse())],
])("JSON saved again with %s restores the same", async (_change, buildBytes) => {
  const newPhone = createFakeServices();

  await restoreBytes(newPhone, buildBytes());

  expect(await readHistory(newPhone)).toEqual({ ...(await readHistory(oldPhone)), files: {} });
});

test.each<[string, string, () => Uint8Array]>([
  ["an empty file", "damaged", () => new Uint8Array()],
  ["truncated JSON", "damaged", () => strToU8(jsonText.slice(0, 900))],
  [
    "JSON cut inside a character",
    "damaged",
    () => strToU8(jsonText.slice(0, jsonText.indexOf("☕") + 1)).slice(0, -1),
  ],
  ["a truncated zip", "damaged", () => backup.slice(0, -30)],
  ["a zip with a wrong checksum", "damaged", () => editFirstEntry(16, 1)],
  ["an entry larger than it declares", "damaged", () => editFirstEntry(24, 10)],
  ["another app's JSON", "foreign", () => strToU8('{"version":1,"entries":[]}')],
  ["a text file", "foreign", () => strToU8("date,pain\n2027-01-09,2")],
  ["a photo", "foreign", () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10)],
  ["another zip", "foreign", () => zipSync({ "notes.txt": strToU8("notes") })],
  ["UTF-16", "encoding", () => Buffer.from(`\uFEFF${jsonText}`, "utf16le")],
  ["Latin-1", "encoding", () => Buffer.from(jsonText, "latin1")],
  [
    "a newer version",
    "newerVersion",
    () => editJson((json) => Object.assign(json, { version: 2, data: [] })),
  ],
  ["a zip with a password", "unsupportedArchive", () => editFirstEntry(8, 0x80001)],
  [
    "an entry over the JSON limit",
    "jsonTooLarge",
    () => editFirstEntry(24, MAX_JSON_BYTE_COUNT + 1),
  ],
  [
    "content over the archive limit",
    "archiveTooLarge",
    () => editFirstEntry(24, MAX_ARCHIVE_BYTE_COUNT),
  ],
])("%s is refused as %s", async (_file, reason, buildBytes) => {
  await expect(inspectBytes(createFakeServices(), buildBytes())).rejects.toMatchObject({ reason });
});

test.each<[string, Parameters<typeof editJson>[0]]>([
  ["data.checkIns.1.pain", (json) => (json.data.checkIns[1].pain = 7)],
  ["data.checkIns.2", (json) => json.data.checkIns.push(json.data.checkIns[0])],
  ["data.doseEvents", (json) => delete json.data.doseEvents],
  ["data.profile", (json) => (json.data.profile = null)],
  ["data.reports.0.filePath", (json) => (json.data.reports[0].filePath = "media/../x.pdf")],
  ["recovery/x.json", (json) => (json.data.labReports[0].filePaths = ["recovery/x.json"])],
])("an invalid value at %s is named", async (detail, applyEdit) => {
  await expect(inspectBytes(createFakeServices(), editJson(applyEdit))).rejects.toMatchObject({
    reason: "invalidRecord",
    detail,
  });
});

test("a file over the archive limit is refused before it is copied", async () => {
  const pickedFile = { byteCount: MAX_ARCHIVE_BYTE_COUNT + 1, copyTo: jest.fn() };

  const inspection = (await startStore(createFakeServices())).dispatch(
    inspectPickedFile(pickedFile),
  );

  await expect(inspection).rejects.toMatchObject({ reason: "archiveTooLarge" });
  expect(pickedFile.copyTo).not.toHaveBeenCalled();
});

test("a file that does not start like JSON is refused without being decoded", async () => {
  const services = createFakeServices();
  const readText = jest.spyOn(services.backupFiles, "readText");

  await expect(inspectBytes(services, strToU8("%PDF-1.7"))).rejects.toThrow("reason=foreign");

  expect(readText).not.toHaveBeenCalled();
});

test("a zip with too many entries is refused", async () => {
  const names = Array.from({ length: MAX_ARCHIVE_ENTRY_COUNT + 1 }, (_, index) => `f${index}`);
  const archive = zipSync(Object.fromEntries(names.map((name) => [name, new Uint8Array()])), {
    level: 0,
  });

  await expect(inspectBytes(createFakeServices(), archive)).rejects.toMatchObject({
    reason: "tooManyEntries",
  });
});

test("an entry that no record refers to is never written", async () => {
  const content = strToU8("unreferenced");
  const extraEntries = { "../x.jpg": content, "media/../x.jpg": content, "media/x.jpg": content };
  const newPhone = createFakeServices();

  await restoreBytes(newPhone, zipSync({ ...unzipSync(backup), ...extraEntries }));

  const paths = [...newPhone.mediaStore.files.keys(), ...newPhone.backupFiles.files.keys()];
  expect(paths.filter((path) => path.endsWith("x.jpg"))).toEqual([]);
});

test("a damaged attachment fails the restore and changes nothing", async () => {
  const damagedBackup = Buffer.from(zipSync(unzipSync(backup), { level: 0 }));
  // The local header ends with the name, and the content that follows repeats it.
  damagedBackup.write("X", damagedBackup.indexOf("autumn.pdfreports/") + 12);
  const services = await createSeededServices();
  const expectedHistory = await readHistory(services);

  await expect(restoreBytes(services, damagedBackup)).rejects.toMatchObject({ reason: "damaged" });

  expect(await readHistory(services)).toEqual(expectedHistory);
});

test("a dose on the phone that is later than the file's is found in a month that is not loaded", async () => {
  const doseEvents = [buildDoseEvent(buildMedication(), "2026-02-03")];
  const file = await exportBytes(await createPhoneWithHistory({ doseEvents: [] }), "json");

  const source = await inspectBytes(await createPhoneWithHistory({ doseEvents }), file);

  expect(source.newerEntryDate).toBe("2026-02-03");
});

test("a phone has no entry that is later than its own fresh backup", async () => {
  expect((await inspectBytes(oldPhone, backup)).newerEntryDate).toBeNull();
});
