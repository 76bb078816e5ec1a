import { strFromU8, strToU8 } from "fflate";

import { getDocumentKey, getPartitionKey, SCHEMA_VERSION_KEY } from "@/lib/data/storage/registry";

import {
  buildCountedReport,
  buildLabReportWithFiles,
  createPhoneWithHistory,
  exportBytes,
  exportJson,
  inspectBytes,
  readHistory,
  readStoredData,
  restoreBytes,
} from "../backupBuilders";
import { buildCheckIn } from "../checkInBuilders";
import { createFakeServices, type FakeServices } from "../createFakeServices";
import { FAKE_LINK } from "../FakeClinicBackend";
import { buildWearableLink } from "../healthBuilders";
import { createSeededServices } from "../startStore";

const CLINIC_LINK = { ...FAKE_LINK, active: true, linkDate: "2027-01-01" };

async function restoreFrom(source: FakeServices, target: FakeServices) {
  await restoreBytes(target, await exportBytes(source, "backup"));
  return readStoredData(target);
}

describe("what a restore never grants", () => {
  test("premium and a clinic link written into the file are ignored", async () => {
    const json = await exportJson(await createPhoneWithHistory({ clinicLink: CLINIC_LINK }));
    json.data.premiumGrant = { plan: "lifetime" };
    json.derived.entitlement = { status: "premium", plan: "lifetime" };
    const newPhone = createFakeServices();

    await restoreBytes(newPhone, strToU8(JSON.stringify(json)));

    expect(await readStoredData(newPhone)).toMatchObject({ premiumGrant: null, clinicLink: null });
  });

  test.each([
    ["2026-01-01T00:00:00.000Z", "2026-06-01T00:00:00.000Z", "2026-01-01T00:00:00.000Z"],
    ["2026-06-01T00:00:00.000Z", "2026-01-01T00:00:00.000Z", "2026-01-01T00:00:00.000Z"],
    ["2099-01-01T00:00:00.000Z", "2099-01-01T00:00:00.000Z", "2027-01-10T08:30:00.000Z"],
  ])("trials from %s and %s give %s", async (fileStart, phoneStart, expectedStart) => {
    const { trial } = await restoreFrom(
      await createSeededServices({ trial: { trialStart: fileStart } }),
      await createSeededServices({ trial: { trialStart: phoneStart } }),
    );

    expect(trial).toEqual({ trialStart: expectedStart });
  });

  test("the counted reports of both sides stay counted", async () => {
    const { reports } = await restoreFrom(
      await createPhoneWithHistory({ reports: [buildCountedReport("file")] }),
      await createPhoneWithHistory({ reports: [buildCountedReport("phone")] }),
    );

    expect(reports).toMatchObject([
      { id: "file", countedFree: true, filePath: "reports/file.pdf" },
      { id: "phone", countedFree: true, filePath: null },
    ]);
  });
});

describe("what belongs to the phone", () => {
  test("its premium stays", async () => {
    const target = await createSeededServices({ premiumGrant: { plan: "lifetime" } });

    const { premiumGrant } = await restoreFrom(await createPhoneWithHistory(), target);

    expect(premiumGrant).toEqual({ plan: "lifetime" });
  });

  test("its clinic link is paused with nothing queued, and the device ID stays its uid", async () => {
    const target = await createSeededServices({
      clinicLink: CLINIC_LINK,
      syncQueue: { dates: ["2027-01-09"] },
    });

    expect(await restoreFrom(await createPhoneWithHistory(), target)).toMatchObject({
      clinicLink: { code: FAKE_LINK.code, active: false },
      syncQueue: { dates: [] },
      profile: { deviceId: FAKE_LINK.uid },
    });
  });

  test("its queued remote delete stays queued", async () => {
    const pendingDeletion = { requestedAt: "2027-01-09T08:00:00.000Z" };
    const target = await createSeededServices({ profile: null, pendingDeletion });

    expect(await restoreFrom(await createPhoneWithHistory(), target)).toMatchObject({
      pendingDeletion,
    });
  });

  test("a new phone gets its own device ID", async () => {
    const oldPhone = await createPhoneWithHistory();

    const { profile } = await restoreFrom(oldPhone, createFakeServices());

    expect(profile?.deviceId).not.toBe((await readStoredData(oldPhone)).profile?.deviceId);
  });

  test("a new phone is offered exact alarms again", async () => {
    const settings = { showsMedicationNames: true, checkInReminderTime: "20:00" };
    const oldPhone = await createSeededServices({
      reminderSettings: { ...settings, hasAnsweredExactAlarmOffer: true },
    });

    expect((await restoreFrom(oldPhone, createFakeServices())).reminderSettings).toEqual(settings);
  });

  test("a new phone has no wearable link", async () => {
    const oldPhone = await createPhoneWithHistory({ wearableLink: buildWearableLink() });

    expect((await restoreFrom(oldPhone, createFakeServices())).wearableLink).toBeNull();
  });

  test("a wearable link made for another profile is removed", async () => {
    const target = await createSeededServices({ wearableLink: buildWearableLink() });

    expect((await restoreFrom(await createPhoneWithHistory(), target)).wearableLink).toBeNull();
  });

  test("the same profile keeps its wearable link and imports again", async () => {
    const importedRanges = { rhr: { startDate: "2026-12-01", endDate: "2027-01-10" } };
    const phone = await createPhoneWithHistory({
      wearableLink: buildWearableLink({ importedRanges }),
    });

    expect((await restoreFrom(phone, phone)).wearableLink).toEqual(buildWearableLink());
  });
});

describe("replacing", () => {
  test("a month that only the phone has is gone", async () => {
    const target = await createSeededServices({ checkIns: [buildCheckIn({ date: "2025-05-05" })] });

    const { checkIns } = await restoreFrom(await createPhoneWithHistory(), target);

    expect(checkIns.map(({ date }) => date)).toEqual(["2026-03-04", "2027-01-09"]);
  });

  test.each([
    [getDocumentKey("profile"), "{"],
    [getPartitionKey("checkIns", "2026-12"), "{"],
    [SCHEMA_VERSION_KEY, "2"],
  ])("it works when %s holds %s", async (key, value) => {
    const services = await createPhoneWithHistory();
    const expectedHistory = await readHistory(services);
    const backup = await exportBytes(services, "backup");
    services.keyValueStore.items.set(key, value);

    const store = await restoreBytes(services, backup);

    expect(store.getState().storage).toMatchObject({ status: "ready", unreadableKeys: [] });
    expect(await readHistory(services)).toEqual(expectedHistory);
  });
});

describe("attachments", () => {
  test("the JSON alone keeps the ones that are still on the phone", async () => {
    const services = await createPhoneWithHistory();
    const expectedHistory = await readHistory(services);

    await restoreBytes(services, await exportBytes(services, "json"));

    expect(await readHistory(services)).toEqual(expectedHistory);
  });

  test("the JSON alone on a new phone counts the ones that are missing", async () => {
    const json = await exportBytes(await createPhoneWithHistory(), "json");

    expect((await inspectBytes(createFakeServices(), json)).missingAttachmentCount).toBe(3);
  });

  test("those of the replaced records are removed", async () => {
    const labReports = [buildLabReportWithFiles(["media/replaced.pdf"])];
    const target = await createPhoneWithHistory({ labReports });

    await restoreFrom(await createPhoneWithHistory(), target);

    expect(target.mediaStore.files.has("media/replaced.pdf")).toBe(false);
  });

  test("one whose path holds other content is restored under a new name", async () => {
    const target = await createPhoneWithHistory();
    target.mediaStore.files.set("media/lab.pdf", strToU8("other content"));

    const { labReports } = await restoreFrom(await createPhoneWithHistory(), target);

    const path = labReports[0]!.filePaths[0]!;
    expect(path).toMatch(/^media\/lab-\w{8}\.pdf$/);
    expect(strFromU8(target.mediaStore.files.get(path)!)).toBe("media/lab.pdf");
  });

  test("a file that a save adds during the restore is not removed", async () => {
    const target = await createPhoneWithHistory();
    target.keyValueStore.beforeWrite = () => {
      target.mediaStore.files.set("media/in-flight.jpg", strToU8("photo"));
    };

    await restoreFrom(await createPhoneWithHistory(), target);

    expect(target.mediaStore.files.has("media/in-flight.jpg")).toBe(true);
  });
});
