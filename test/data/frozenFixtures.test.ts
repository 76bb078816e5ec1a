import { readFileSync } from "node:fs";
import { join } from "node:path";

import { strFromU8, unzipSync } from "fflate";

import { loadRange } from "@/lib/data/storage/loadStorage";
import {
  COLLECTION_NAMES,
  DOCUMENT_NAMES,
  getDocumentKey,
  getPartitionKey,
  SCHEMA_VERSION_KEY,
} from "@/lib/data/storage/registry";

import { readStoredData, restoreBytes } from "../backupBuilders";
import { createFakeServices } from "../createFakeServices";
import { TODAY } from "../FakeClock";
import { startStore } from "../startStore";

// These files stand for data on users' phones. When a test here fails, write a migration: never
// regenerate them.
const storedValues: object = JSON.parse(
  readFileSync(join(__dirname, "../fixtures/storage-v1.json"), "utf8"),
);
const backup = readFileSync(join(__dirname, "../fixtures/backup-v1.zip"));

test("stored data at version 1 opens whole", async () => {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(storedValues)) {
    services.keyValueStore.items.set(key, JSON.stringify(value));
  }
  const store = await startStore(services);

  await store.dispatch(loadRange(COLLECTION_NAMES, { startDate: "2026-01-01", endDate: TODAY }));

  const { status, documents, collections } = store.getState().storage;
  const loadedValues = Object.fromEntries([
    [SCHEMA_VERSION_KEY, 1],
    ...DOCUMENT_NAMES.map((name) => [getDocumentKey(name), documents[name]]),
    ...COLLECTION_NAMES.flatMap((name) =>
      Object.entries(collections[name]).map(([month, records]) => [
        getPartitionKey(name, month),
        records,
      ]),
    ),
  ]);
  expect(status).toBe("ready");
  expect(loadedValues).toMatchObject(storedValues);
});

test("a backup at version 1 restores whole", async () => {
  const { "ebbline.json": jsonBytes, ...attachments } = unzipSync(backup);
  const { data } = JSON.parse(strFromU8(jsonBytes!));
  const services = createFakeServices();

  await restoreBytes(services, backup);

  expect(await readStoredData(services)).toMatchObject({
    ...data,
    // What belongs to the phone that made the backup.
    profile: { ...data.profile, deviceId: expect.any(String) },
    reminderSettings: { showsMedicationNames: true, checkInReminderTime: "20:00" },
    wearableLink: null,
    clinicLink: null,
  });
  expect(Object.fromEntries(services.mediaStore.files)).toEqual(attachments);
});
