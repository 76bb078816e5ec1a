import { act, screen } from "@testing-library/react-native";

import { getDocumentKey, SCHEMA_VERSION_KEY } from "@/lib/data/storage/registry";

import { createPhoneWithHistory, readHistory, readStoredData } from "../backupBuilders";
import { buildProfile } from "../checkInBuilders";
import { buildClinicLink } from "../clinicBuilders";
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

const ONBOARDING_HEADLINE = /^Know .* pattern/;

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

  describe("after the credential of a link was lost", () => {
    async function deleteWithoutCredential() {
      const services = await openPrivacy(
        await createPhoneWithHistory({ clinicLink: buildClinicLink() }),
      );
      await submitDeletion();
      return services;
    }

    test("it does not claim that all data is deleted", async () => {
      await deleteWithoutCredential();

      expect(screen.queryByText("All data deleted")).toBeNull();
    });

    test("the code to give the clinic is shown until it is dismissed, also after a restart", async () => {
      await restartApp(await deleteWithoutCredential());
      expect(await screen.findByText(/remove the link with code RIVER234/)).toBeVisible();

      await pressButton("I’ve noted the code");

      expect(screen.queryByText(/RIVER234/)).toBeNull();
    });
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
