import { act, screen } from "@testing-library/react-native";

import type { StorageSeed } from "@/dev/samples/seedStorage";
import { HEALTH_METRICS } from "@/lib/contracts/health";
import { getPartitionKey } from "@/lib/data/storage/registry";
import type { HealthAvailability } from "@/lib/ports/HealthData";

import { buildCheckIn, buildProfile } from "../checkInBuilders";
import { buildShiftedSeries, buildWearableLink } from "../healthBuilders";
import { enterForeground, pressButton, pressRole, renderApp, startApp } from "../renderApp";
import { createSeededServices } from "../startStore";

const DISCLAIMER = "For information only. Not a diagnosis.";
const LINKED_SEED: StorageSeed = {
  wearableLink: buildWearableLink(),
  healthSamples: buildShiftedSeries("rhr", 60, 66),
};

async function openSetup(seed: StorageSeed = {}, availability: HealthAvailability = "available") {
  const services = await createSeededServices(seed);
  services.healthData.availability = availability;
  const app = await startApp(services);
  await pressButton("Settings");
  await pressButton(/^Watch data/);
  return { ...app, healthData: services.healthData };
}

describe("wearable setup", () => {
  test("linking imports the readings and shows granted and denied metrics", async () => {
    const { healthData } = await openSetup();
    healthData.readings = buildShiftedSeries("rhr", 60);
    healthData.denyMetrics("hrv");

    await pressButton("Link Health Connect");

    expect(await screen.findByText("60 bpm · Today")).toBeOnTheScreen();
    expect(screen.getByText("Last read: Today, 09:30")).toBeOnTheScreen();
    expect(screen.getAllByText("Allowed")).toHaveLength(8);
    expect(screen.getAllByText("Denied")).toHaveLength(1);
  });

  test("denying every metric makes no link and offers Health Connect's settings", async () => {
    const { healthData, store, services } = await openSetup();
    healthData.denyMetrics(...HEALTH_METRICS);
    services.dialogs.queueAnswers("Open Health Connect");

    await pressButton("Link Health Connect");

    expect(store.getState().storage.documents.wearableLink).toBeNull();
    expect(healthData.settingsOpenCount).toBe(1);
  });

  test("without Health Connect, the install link opens its store page", async () => {
    const { services } = await openSetup({}, "notInstalled");
    await pressButton("Get Health Connect");
    expect(services.links.openedUrls).toEqual([
      expect.stringContaining("market://details?id=com.google.android.apps.healthdata"),
    ]);
  });

  test("returning from the installation offers the link", async () => {
    const { services } = await openSetup({}, "notInstalled");
    services.healthData.availability = "available";
    await enterForeground(services);
    expect(screen.getByRole("button", { name: "Link Health Connect" })).toBeEnabled();
  });

  test("an unsupported phone says so", async () => {
    await openSetup({}, "unsupported");
    expect(screen.getByText("This phone can’t use Health Connect")).toBeOnTheScreen();
  });

  test("access that is revoked later is shown on the next app open", async () => {
    const { services } = await openSetup(LINKED_SEED);
    services.healthData.denyMetrics(...HEALTH_METRICS);
    await enterForeground(services);
    expect(await screen.findByText("Access was turned off")).toBeOnTheScreen();
  });

  test("a failed read is shown", async () => {
    const { healthData } = await openSetup(LINKED_SEED);
    healthData.beforeRead = () => Promise.reject(new Error("SERVICE_UNAVAILABLE"));
    await pressButton("Read now");
    expect(await screen.findByText(/didn’t return everything/)).toBeOnTheScreen();
  });

  test("Unlink removes the link once it is confirmed", async () => {
    const { services } = await openSetup(LINKED_SEED);
    services.dialogs.queueAnswers("Keep data");
    await pressButton("Unlink");
    expect(screen.getByRole("button", { name: "Link Health Connect" })).toBeOnTheScreen();
  });

  test("deleting watch data on Unlink needs a second confirmation", async () => {
    const { services } = await openSetup(LINKED_SEED);
    services.dialogs.queueAnswers("Delete data");
    await pressButton("Unlink");
    expect(screen.getByText("66 bpm · Today")).toBeOnTheScreen();
  });

  test("a link that brings no readings points to the watch's own app", async () => {
    await openSetup();
    await pressButton("Link Health Connect");
    expect(await screen.findByText("No readings have arrived")).toBeOnTheScreen();
  });

  test("a caregiver cannot link their own watch", async () => {
    await openSetup({ profile: buildProfile({ role: "caregiver" }) });
    await pressRole("radio", /My own/);
    expect(screen.getByRole("button", { name: "Link Health Connect" })).toBeDisabled();
  });

  test("a caregiver can link the watch of the person they care for", async () => {
    await openSetup({ profile: buildProfile({ role: "caregiver" }) });
    await pressRole("radio", /The person I care for/);
    await pressButton("Link Health Connect");
    expect(await screen.findByText("Linked · 9 of 9 allowed")).toBeOnTheScreen();
  });
});

describe("flare risk", () => {
  test("Home shows the card and its disclaimer with no data at all", async () => {
    await renderApp();
    expect(screen.getByRole("button", { name: /Flare risk/ })).toHaveTextContent(
      new RegExp(`Not enough data.*${DISCLAIMER}`),
    );
  });

  test("the detail screen shows a metric against its usual range", async () => {
    await renderApp({ ...LINKED_SEED, checkIns: [buildCheckIn()] });
    await pressButton(/Resting heart rate is 6 bpm above your usual/);
    expect(screen.getByText("66 bpm")).toBeOnTheScreen();
    expect(screen.getByText("Usual: 59 to 62 bpm")).toBeOnTheScreen();
  });

  test("the detail screen names a warning sign in place of a low level", async () => {
    await renderApp({
      wearableLink: buildWearableLink(),
      healthSamples: buildShiftedSeries("rhr", 60),
      checkIns: [buildCheckIn({ pain: 3 })],
    });
    await pressButton(/Flare risk/);
    expect(screen.getByRole("heading", { name: "Warning sign" })).toBeOnTheScreen();
    expect(screen.getByText("Contact your care team today")).toBeOnTheScreen();
  });

  test("the six-hourly task imports readings that update the card", async () => {
    const { services } = await renderApp({ wearableLink: buildWearableLink() });
    services.healthData.availability = "available";
    services.healthData.readings = buildShiftedSeries("rhr", 60, 66);
    await act(() => services.lifecycle.runPeriodicTask());
    expect(screen.getByRole("button", { name: /Flare risk/ })).toHaveTextContent(/6 bpm above/);
  });

  test("an unreadable month shows no level", async () => {
    const services = await createSeededServices(LINKED_SEED);
    services.keyValueStore.items.set(getPartitionKey("healthSamples", "2026-12"), "{");
    await startApp(services);
    expect(screen.getByRole("button", { name: /Flare risk/ })).toHaveTextContent(/can’t be read/);
  });
});
