import { createExport, removeExpiredExports } from "@/lib/data/backup/createExport";
import { getDocumentKey, getPartitionKey } from "@/lib/data/storage/registry";
import { DAY_MS } from "@/lib/time/localDate";

import { createPhoneWithHistory, exportJson } from "../backupBuilders";
import { buildDailyPhase, buildMedication } from "../medicationBuilders";
import { startStore } from "../startStore";

test("an export holds months that startup does not load", async () => {
  const { data } = await exportJson(await createPhoneWithHistory());

  expect(data.checkIns).toMatchObject([{ date: "2026-03-04" }, { date: "2027-01-09" }]);
});

test("an export leaves out the purchase cache and the upload queue", async () => {
  const { data } = await exportJson(
    await createPhoneWithHistory({ premiumGrant: { plan: "lifetime" } }),
  );

  expect(data).not.toHaveProperty("premiumGrant");
  expect(data).not.toHaveProperty("syncQueue");
});

test("an export derives the missed and pending doses", async () => {
  const medications = [buildMedication({ phases: [buildDailyPhase({ startDate: "2027-01-08" })] })];

  const { derived } = await exportJson(await createPhoneWithHistory({ medications }));

  expect(derived.unrecordedDoses).toMatchObject([
    { date: "2027-01-08", status: "missed" },
    { date: "2027-01-10", status: "pending" },
  ]);
});

test("an export derives an insight for each check-in", async () => {
  const { derived } = await exportJson(await createPhoneWithHistory());

  expect(derived.dailyInsights).toMatchObject([
    { date: "2026-03-04", wellness: 100, provisional: true },
    { date: "2027-01-09", wellness: 100, provisional: true },
  ]);
});

test("an export derives the entitlement status", async () => {
  const trial = { trialStart: "2026-01-01T00:00:00.000Z" };

  const { derived } = await exportJson(await createPhoneWithHistory({ trial }));

  expect(derived.entitlement).toEqual({ ...trial, status: "free" });
});

test("an export names each key that it could not read", async () => {
  const services = await createPhoneWithHistory();
  const unreadableKeys = [getDocumentKey("labReports"), getPartitionKey("checkIns", "2026-03")];
  for (const key of unreadableKeys) services.keyValueStore.items.set(key, "{");

  expect(await exportJson(services)).toMatchObject({
    unreadableKeys,
    data: { checkIns: [{ date: "2027-01-09" }] },
  });
});

test("an incomplete export derives nothing", async () => {
  const services = await createPhoneWithHistory();
  services.keyValueStore.items.set(getPartitionKey("doseEvents", "2027-01"), "{");

  expect((await exportJson(services)).derived).toBeNull();
});

test("a backup counts the attachments that are no longer on the phone", async () => {
  const services = await createPhoneWithHistory();
  services.mediaStore.files.delete("media/lab.pdf");

  const backup = await (await startStore(services)).dispatch(createExport("backup"));

  expect(backup).toMatchObject({ attachmentCount: 2, missingAttachmentCount: 1 });
});

test("a backup that is stopped midway leaves no file", async () => {
  const services = await createPhoneWithHistory();
  const stopLate = (fraction: number) => {
    if (fraction > 0.6) throw new Error("Stopped");
  };

  const backup = (await startStore(services)).dispatch(createExport("backup", stopLate));

  await expect(backup).rejects.toThrow("Stopped");
  expect(services.backupFiles.files.size).toBe(0);
});

test.each([
  [1, 1],
  [2, 0],
])("after %i days, %i export remains in the app", async (dayCount, expectedCount) => {
  const services = await createPhoneWithHistory();
  const store = await startStore(services);
  await store.dispatch(createExport("json"));
  services.clock.advance(dayCount * DAY_MS);

  await store.dispatch(removeExpiredExports());

  expect(services.backupFiles.files.size).toBe(expectedCount);
});
