import { act, screen } from "@testing-library/react-native";
import { strToU8 } from "fflate";

import { getDocumentKey, getPartitionKey, SCHEMA_VERSION_KEY } from "@/lib/data/storage/registry";
import { DAY_MS } from "@/lib/time/localDate";

import {
  createPhoneWithHistory,
  exportBytes,
  readHistory,
  readStoredData,
} from "../backupBuilders";
import { buildProfile } from "../checkInBuilders";
import { createFakeServices, type FakeServices } from "../createFakeServices";
import {
  enterText,
  flushUpdates,
  pressButton,
  pressRole,
  renderApp,
  restartApp,
  startApp,
} from "../renderApp";

const ONBOARDING_HEADLINE = /Know your pattern/;

async function openPrivacy(services: FakeServices) {
  await startApp(services);
  await pressButton("Settings");
  await pressButton(/^Privacy & Data/);
  return services;
}

async function submitDeletion(confirmation = "DELETE") {
  await pressButton(/^Delete All Data/);
  await enterText("Type DELETE to confirm", confirmation);
  await pressButton("Delete everything");
}

async function chooseFile(services: FakeServices, bytes: Uint8Array) {
  services.backupFiles.pickedBytes = bytes;
  await pressButton("Choose a file");
}

test("Privacy & Data shows the anonymous device ID", async () => {
  await openPrivacy(await createPhoneWithHistory({ profile: buildProfile({ deviceId: "id-42" }) }));

  expect(screen.getByText("id-42")).toBeVisible();
});

test("ebbline://privacy opens the policy before onboarding", async () => {
  const services = createFakeServices();
  services.links.initialUrl = "ebbline://privacy";
  await startApp(services);

  expect(await screen.findByRole("heading", { name: "Health Connect" })).toBeVisible();
});

describe("Delete All Data", () => {
  test("acceptance 10: it returns to onboarding with no records and no scheduled reminders", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());
    expect(await services.notifications.listScheduled()).not.toEqual([]);

    await submitDeletion();

    expect(await screen.findByText(ONBOARDING_HEADLINE)).toBeVisible();
    expect(await readHistory(services)).toEqual(await readHistory(createFakeServices()));
    expect(await services.notifications.listScheduled()).toEqual([]);
  });

  test("another word deletes nothing", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());

    await submitDeletion("DELET");

    expect(screen.getByText("Type the word DELETE to continue.")).toBeVisible();
    expect((await readStoredData(services)).checkIns).toHaveLength(2);
  });

  test("the word is accepted as a keyboard completes it", async () => {
    await openPrivacy(await createPhoneWithHistory());

    await submitDeletion("Delete ");

    expect(await screen.findByText("All data deleted")).toBeVisible();
  });

  test("a storage failure says that nothing was deleted", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());
    services.keyValueStore.failWrites();

    await submitDeletion();

    expect(screen.getByText(/^Nothing was deleted/)).toBeVisible();
  });

  test("offline, the user is told until the remote delete completes on reconnection", async () => {
    const services = await openPrivacy(await createPhoneWithHistory());
    services.clinicBackend.seedLink();
    services.clinicBackend.failure = "offline";
    await submitDeletion();
    await restartApp(services);
    expect(await screen.findByText(/data on the server is queued/)).toBeVisible();

    services.clinicBackend.failure = null;
    act(() => services.connectivity.setOnline(true));
    await flushUpdates();

    expect(services.clinicBackend.uid).toBeNull();
    expect(screen.queryByText(/data on the server is queued/)).toBeNull();
  });
});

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

  test("it warns about check-ins that are later than the file", async () => {
    await reviewOverHistory();

    expect(screen.getByText(/This phone has check-ins up to Jan 9, 2027/)).toBeVisible();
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

describe("storage that cannot be opened", () => {
  test("Try again opens the app once the profile can be read", async () => {
    const { services } = await renderApp();
    const { items } = services.keyValueStore;
    const storedProfile = items.get(getDocumentKey("profile"))!;
    items.set(getDocumentKey("profile"), "{");
    await restartApp(services);

    items.set(getDocumentKey("profile"), storedProfile);
    await pressButton("Try again");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeVisible();
  });

  test("setting up the profile again keeps the other records", async () => {
    const services = await createPhoneWithHistory();
    services.keyValueStore.items.set(getDocumentKey("profile"), "{");
    services.dialogs.queueAnswers("Continue");
    await startApp(services);

    await pressButton(/^Set up the profile again/);
    await pressRole("radio", /Crohn’s disease/);
    await pressButton("Continue");
    await pressButton("Get started");

    expect(await readStoredData(services)).toMatchObject({
      profile: { condition: "crohns" },
      checkIns: [{ date: "2026-03-04" }, { date: "2027-01-09" }],
    });
  });

  test("data from a newer version asks for an update and stays untouched", async () => {
    const services = await createPhoneWithHistory();
    const expectedItems = new Map(services.keyValueStore.items.set(SCHEMA_VERSION_KEY, "2"));

    await startApp(services);

    expect(screen.getByText("Ebbline needs an update")).toBeVisible();
    expect(services.keyValueStore.items).toEqual(expectedItems);
  });

  test("Delete All Data leads to onboarding", async () => {
    const services = await createPhoneWithHistory();
    services.keyValueStore.items.set(SCHEMA_VERSION_KEY, "{");
    await startApp(services);

    await submitDeletion();

    expect(await screen.findByText(ONBOARDING_HEADLINE)).toBeVisible();
  });
});
