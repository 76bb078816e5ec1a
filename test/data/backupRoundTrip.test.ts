import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";

import { buildDenseSample } from "@/dev/samples/sampleBuilders";
import { readClock } from "@/lib/data/clock/clockSlice";
import { deleteAllData } from "@/lib/data/deletion/deleteAllData";
import { CHUNK_BYTE_COUNT } from "@/lib/data/backup/fileChunks";
import { listDoses } from "@/lib/domain/doses/listDoses";

import {
  buildAppointmentWithPhotos,
  buildLabReportWithFiles,
  createPhoneWithHistory,
  exportBytes,
  readHistory,
  readStoredData,
  restoreBytes,
} from "../backupBuilders";
import { createFakeServices, type FakeServices } from "../createFakeServices";
import { FakeClock } from "../FakeClock";
import { buildDailyPhase, buildDoseEvent, buildMedication } from "../medicationBuilders";
import { startStore } from "../startStore";

async function backUpDeleteAndRestore(services: FakeServices) {
  const backup = await exportBytes(services, "backup");
  await (await startStore(services)).dispatch(deleteAllData());
  await restoreBytes(services, backup);
}

test("backup, delete and restore gives equal records and attachments", async () => {
  const historyArbitrary = fc.record({
    dayCount: fc.integer({ min: 1, max: 100 }),
    sampleSeed: fc.nat(),
    notes: fc.string({ unit: "binary", maxLength: 50 }),
    attachments: fc.array(fc.uint8Array({ maxLength: 3000, size: "max" }), { maxLength: 6 }),
  });

  await fc.assert(
    fc.asyncProperty(historyArbitrary, async ({ dayCount, sampleSeed, notes, attachments }) => {
      const paths = attachments.map((_, index) => `media/${index}.jpg`);
      const services = await createPhoneWithHistory({
        ...buildDenseSample(readClock(new FakeClock()), dayCount, sampleSeed),
        wearableLink: null,
        labReports: [{ ...buildLabReportWithFiles(paths.slice(0, 3)), notes: `${notes}\uFFFD` }],
        appointments: [buildAppointmentWithPhotos(paths.slice(3))],
      });
      attachments.forEach((bytes, index) => services.mediaStore.files.set(paths[index]!, bytes));
      const expectedHistory = await readHistory(services);

      await backUpDeleteAndRestore(services);

      expect(await readHistory(services)).toEqual(expectedHistory);
    }),
    { seed: 7, numRuns: 25 },
  );
});

test("a backup made mid-taper with a paused medicine restores the same next doses", async () => {
  const taper = buildMedication({
    id: "prednisone",
    phases: [
      buildDailyPhase({ startDate: "2027-01-05", endDate: "2027-01-11", dose: 40 }),
      buildDailyPhase({ startDate: "2027-01-12", endDate: "2027-01-13", dose: 30 }),
    ],
  });
  const paused = buildMedication({
    phases: [
      buildDailyPhase({ endDate: "2027-01-07" }),
      buildDailyPhase({ startDate: "2027-01-15" }),
    ],
  });
  const services = await createPhoneWithHistory({
    medications: [taper, paused],
    doseEvents: [buildDoseEvent(taper, "2027-01-10")],
  });

  await backUpDeleteAndRestore(services);

  const { medications, doseEvents } = await readStoredData(services);
  const query = { ...readClock(services.clock), startDate: "2027-01-10", endDate: "2027-01-15" };
  const nextDoses = listDoses(medications, doseEvents, query)
    .filter(({ status }) => status === "pending")
    .map(({ date, medicationId, dose }) => `${date} ${medicationId} ${dose}`);
  expect(nextDoses).toEqual([
    "2027-01-11 prednisone 40",
    "2027-01-12 prednisone 30",
    "2027-01-13 prednisone 30",
    "2027-01-15 azathioprine 100",
  ]);
});

test("an attachment of many chunks that contains zip signatures is restored intact", async () => {
  const services = await createPhoneWithHistory();
  const content = Buffer.alloc(3 * CHUNK_BYTE_COUNT + 17, "PK\x03\x04PK\x07\x08PK\x05\x06 photo");
  services.mediaStore.files.set("media/visit.jpg", new Uint8Array(content));

  await backUpDeleteAndRestore(services);

  expect(content.equals(services.mediaStore.files.get("media/visit.jpg")!)).toBe(true);
});

test("a backup reads an attachment a chunk at a time", async () => {
  const services = await createPhoneWithHistory();
  services.mediaStore.files.set("media/visit.jpg", new Uint8Array(8 * CHUNK_BYTE_COUNT));
  const appendBytes = jest.spyOn(services.backupFiles, "appendBytes");

  await exportBytes(services, "backup");

  const writeLengths = appendBytes.mock.calls.map(([, bytes]) => bytes.length);
  expect(Math.max(...writeLengths)).toBeLessThan(2 * CHUNK_BYTE_COUNT);
});

test("another zip reader finds the export and every attachment", async () => {
  const entries = unzipSync(await exportBytes(await createPhoneWithHistory(), "backup"));

  expect(entries).toEqual({
    "ebbline.json": expect.any(Uint8Array),
    "media/lab.pdf": strToU8("media/lab.pdf"),
    "media/visit.jpg": strToU8("media/visit.jpg"),
    "reports/autumn.pdf": strToU8("reports/autumn.pdf"),
  });
});

test.each([0, 9] as const)(
  "a backup packed again in a directory at level %i restores the same",
  async (level) => {
    const oldPhone = await createPhoneWithHistory();
    const entries = unzipSync(await exportBytes(oldPhone, "backup"));
    const newPhone = createFakeServices();

    await restoreBytes(newPhone, zipSync({ "My backup": entries }, { level }));

    expect(await readHistory(newPhone)).toEqual(await readHistory(oldPhone));
  },
);
