import { screen } from "@testing-library/react-native";

import type { StorageSeed } from "@/dev/samples/seedStorage";
import { getDocumentKey } from "@/lib/data/storage/registry";
import { MINUTE_MS } from "@/lib/time/localDate";
import type { FakeServices } from "@/test/createFakeServices";
import type { FakeNotifications } from "@/test/FakeNotifications";
import { buildMedication } from "@/test/medicationBuilders";
import { CHECK_IN_AT_20, listScheduledTimes } from "@/test/reminderHelpers";
import { enterForeground, pressButton, pressRole, startApp } from "@/test/renderApp";
import { createSeededServices } from "@/test/startStore";

async function showSettings(services: FakeServices) {
  await startApp(services);
  await pressButton("Settings");
  await pressButton(/^Reminders/);
}

async function openSettings(seed: StorageSeed = {}, phoneState: Partial<FakeNotifications> = {}) {
  const services = await createSeededServices(seed);
  Object.assign(services.notifications, phoneState);
  await showSettings(services);
  return services;
}

test("the check-in reminder can be turned on and given a time", async () => {
  const services = await openSettings();
  await pressRole("switch", /^Daily check-in reminder/);
  services.dialogs.queueAnswers("21:15");
  await pressButton(/^Check-in time/);
  expect(screen.getByText("Today at 21:15")).toBeOnTheScreen();
  expect((await listScheduledTimes(services))[0]).toBe("2027-01-10 21:15");
});

test("turning the check-in reminder off cancels it", async () => {
  const services = await openSettings({ reminderSettings: CHECK_IN_AT_20 });
  await pressRole("switch", /^Daily check-in reminder/);
  expect(screen.getByText("Nothing is scheduled")).toBeOnTheScreen();
  expect(await listScheduledTimes(services)).toEqual([]);
});

test("permission is first asked for when a reminder is turned on", async () => {
  const { notifications } = await openSettings({}, { permission: "requestable" });
  expect(notifications.promptCount).toBe(0);
  await pressRole("switch", /^Daily check-in reminder/);
  expect(notifications.promptCount).toBe(1);
});

test("the notice leaves once notifications are allowed in Android's settings", async () => {
  const services = await openSettings({}, { permission: "blocked" });
  expect(screen.getByText("Reminders are off")).toBeOnTheScreen();
  services.notifications.permission = "granted";
  await enterForeground(services);
  expect(screen.getByText("Reminders are on")).toBeOnTheScreen();
});

test("a blocked channel that is in use is named", async () => {
  await openSettings({ reminderSettings: CHECK_IN_AT_20 }, { blockedChannels: ["checkIns"] });
  expect(screen.getByText("The check-in reminder is off")).toBeOnTheScreen();
});

test("turning names on shows how the reminders will read", async () => {
  await openSettings({ medications: [buildMedication()] });
  await pressRole("switch", /^Show names/);
  expect(screen.getByText("Azathioprine 100 mg · Due Mon, Jan 11 at 08:00")).toBeOnTheScreen();
});

test("the test reminder arrives even if the app reconciles first", async () => {
  const services = await openSettings();
  await pressButton("Send a test reminder");
  await enterForeground(services);
  services.clock.advance(MINUTE_MS);
  expect(await services.notifications.listDisplayed()).toMatchObject([
    { title: "Reminders are working" },
  ]);
});

test("allowing exact alarms schedules the reminders again", async () => {
  const { notifications } = await openSettings({ medications: [buildMedication()] });
  const changeCount = notifications.changeLog.length;
  await pressButton(/^Exact timing/);
  expect(screen.getByText("Exact timing is on.")).toBeOnTheScreen();
  expect(notifications.changeLog.slice(changeCount)).toEqual(
    (await notifications.listScheduled()).map(({ id }) => `schedule ${id}`),
  );
});

test("exact timing is not offered before Android 12", async () => {
  await openSettings({}, { exactAlarmDefault: "absent" });
  expect(screen.getByText("Sound and vibration")).toBeOnTheScreen();
  expect(screen.queryByText("Exact timing")).toBeNull();
});

test("unreadable settings are not shown as switched off", async () => {
  const services = await createSeededServices();
  services.keyValueStore.items.set(getDocumentKey("reminderSettings"), "{");
  await showSettings(services);
  expect(screen.getByText("Some saved data can’t be read")).toBeOnTheScreen();
  expect(screen.queryByRole("switch")).toBeNull();
});
