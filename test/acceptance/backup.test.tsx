import { screen } from "@testing-library/react-native";
import { strToU8 } from "fflate";

import { getPartitionKey } from "@/lib/data/storage/registry";
import { DAY_MS } from "@/lib/time/localDate";

import { createPhoneWithHistory, exportBytes, readStoredData } from "../backupBuilders";
import { createFakeServices, type FakeServices } from "../createFakeServices";
import { pressButton, restartApp, startApp } from "../renderApp";

async function openPrivacy(services: FakeServices) {
  await startApp(services);
  await pressButton("Settings");
  await pressButton(/^Privacy & Data/);
  return services;
}

async function chooseFile(services: FakeServices, bytes: Uint8Array) {
  services.backupFiles.pickedBytes = bytes;
  await pressButton("Choose a file");
}

describe("backup and export", () => {
  test("a saved backup is shown with its date", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());

    await pressButton("Back up now");
    await pressButton("Save to a folder");

    expect(services.fileSharing.savedFiles).toEqual([
      { path: "exports/Ebbline-backup-2027-01-10-0930.zip", mimeType: "application/zip" },
    ]);
    expect(await screen.findByText("Last backup: Jan 10, 2027")).toBeVisible();
  });

  test("a cancelled save does not count as a backup", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());
    services.fileSharing.saveResult = "cancelled";

    await pressButton("Back up now");
    await pressButton("Save to a folder");

    expect((await readStoredData(services)).backupStatus).toEqual({});
  });

  test("a share that the user did not complete does not count as a backup", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());

    await pressButton("Back up now");
    await pressButton("Share or send");

    expect((await readStoredData(services)).backupStatus).toEqual({});
  });

  test("a share that the user confirms counts as a backup", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());
    services.dialogs.queueAnswers("Yes, it’s sent");

    await pressButton("Back up now");
    await pressButton("Share or send");

    expect(await screen.findByText("Backed up today")).toBeVisible();
  });

  test("the JSON export can be shared", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());

    await pressButton(/^Export JSON/);
    await pressButton("Share or send");

    expect(services.fileSharing.sharedFiles).toMatchObject([{ mimeType: "application/json" }]);
  });

  test("an export with an unreadable month names it", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());
    services.keyValueStore.items.set(getPartitionKey("checkIns", "2026-03"), "{");

    await pressButton(/^Export JSON/);

    expect(await screen.findByText(/It lacks data.*check-ins for March 2026/)).toBeVisible();
  });

  test("a backup that failed on a full disk can be tried again", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());
    jest.spyOn(services.backupFiles, "appendBytes").mockRejectedValueOnce(new Error("ENOSPC"));
    await pressButton("Back up now");

    await pressButton("Try again");

    expect(await screen.findByText("Your backup is ready to save")).toBeVisible();
  });
});

describe("restore", () => {
  async function reviewOnNewPhone() {
    const backup = await exportBytes(await createPhoneWithHistory(), "backup");
    const { services } = await startApp(createFakeServices());
    await pressButton("Restore from a backup");
    await chooseFile(services, backup);
    return services;
  }

  async function reviewOverHistory() {
    const olderPhone = await createPhoneWithHistory({ checkIns: [] });
    const services = await openPrivacy(await createPhoneWithHistory());
    await pressButton(/^Restore/);
    await chooseFile(services, await exportBytes(olderPhone, "backup"));
    return services;
  }

  test("it shows what the file holds before it stores anything", async () => {
    const services = await reviewOnNewPhone();

    expect(screen.getByLabelText("Check-ins: 2")).toBeVisible();
    expect(screen.getByLabelText("Photos and PDFs: 3")).toBeVisible();
    expect(services.keyValueStore.items.size).toBe(0);
  });

  test("from onboarding, it leads to Home and schedules the reminders", async () => {
    const services = await reviewOnNewPhone();

    await pressButton("Restore");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeVisible();
    expect(await services.notifications.listScheduled()).not.toEqual([]);
  });

  test("a new phone is asked for the permission that the restored reminders need", async () => {
    const services = await reviewOnNewPhone();
    services.notifications.permission = "requestable";

    await pressButton("Restore");

    expect(services.notifications.promptCount).toBe(1);
  });

  test("it warns about entries that are later than the file", async () => {
    await reviewOverHistory();

    expect(screen.getByText(/later entries than this file, up to Jan 9, 2027/)).toBeVisible();
  });

  test("declining the question replaces nothing", async () => {
    const services = await reviewOverHistory();

    await pressButton("Replace and restore");

    expect((await readStoredData(services)).checkIns).toHaveLength(2);
  });

  test("confirming replaces the records and leads to Home", async () => {
    const services = await reviewOverHistory();
    services.dialogs.queueAnswers("Replace");

    await pressButton("Replace and restore");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeVisible();
    expect((await readStoredData(services)).checkIns).toEqual([]);
  });

  test("a refused file gets a message that names the cause", async () => {
    const { services } = await startApp(createFakeServices());
    await pressButton("Restore from a backup");

    await chooseFile(services, strToU8('{"format":"ebbline-export","version":2}'));

    expect(screen.getByText(/made by a newer version of Ebbline/)).toBeVisible();
  });

  test("when storage is empty, onboarding offers the recovery snapshot", async () => {
    const { services } = await startApp(await createPhoneWithHistory());
    await services.backupFiles.runIdleTasks();
    services.keyValueStore.items.clear();
    services.clock.advance(DAY_MS);
    await restartApp(services);

    await pressButton("Review and restore");
    await pressButton(/^Recovery copy from Jan 10, 2027/);
    await pressButton("Restore");

    expect((await readStoredData(services)).checkIns).toHaveLength(2);
  });
});
