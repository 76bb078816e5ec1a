import { act, screen } from "@testing-library/react-native";

import type { StorageSeed } from "@/dev/samples/seedStorage";
import type { FakeServices } from "@/test/createFakeServices";
import type { FakeNotifications } from "@/test/FakeNotifications";
import { buildBiologic, buildDailyPhase, buildMedication } from "@/test/medicationBuilders";
import {
  CHECK_IN_AT_20,
  pressLatestAction,
  readJanuaryDoseEvents,
  REMINDED_APPOINTMENT,
  startReminders,
} from "@/test/reminderHelpers";
import {
  enterForeground,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  startApp,
} from "@/test/renderApp";
import { createSeededServices } from "@/test/startStore";

/** Taps the body of the reminder that is displayed at that time, while the app is closed. */
async function launchFromReminder(seed: StorageSeed, date: string, time: string) {
  const { services, clock, notifications } = await startReminders(seed);
  clock.setLocalTime(date, time);
  notifications.pressBody(notifications.getLatestNotification());
  await startApp(services);
  return services;
}

async function pressLatestBody(services: FakeServices) {
  await enterForeground(services);
  act(() => services.notifications.pressBody(services.notifications.getLatestNotification()));
  await flushUpdates();
}

async function openMeds(phoneState: Partial<FakeNotifications>, medications = [buildMedication()]) {
  const services = await createSeededServices({ medications });
  Object.assign(services.notifications, phoneState);
  await startApp(services);
  await openTab("Meds");
  return services;
}

test("a dose recorded with the app closed is taken when the app opens hours later", async () => {
  const { services, clock } = await startReminders({ medications: [buildMedication()] });
  clock.setLocalTime("2027-01-11", "08:05");
  await pressLatestAction(services, "taken");
  clock.setLocalTime("2027-01-11", "21:00");
  await startApp(services);
  await openTab("Meds");
  expect(screen.getByText("100 mg · Taken at 08:05")).toBeOnTheScreen();
});

test("acceptance 4: Taken on the 08:00 reminder stores a taken dose and updates adherence", async () => {
  const medication = buildMedication({ phases: [buildDailyPhase({ startDate: "2027-01-11" })] });
  const services = await openMeds({}, [medication]);
  expect(screen.getByText("No scheduled dose has been due yet")).toBeOnTheScreen();

  services.clock.setLocalTime("2027-01-11", "08:00");
  await act(() => pressLatestAction(services, "taken"));
  await enterForeground(services);

  expect(await readJanuaryDoseEvents(services)).toMatchObject([
    { date: "2027-01-11", time: "08:00", status: "taken" },
  ]);
  expect(screen.getByText("100% in 30 days · 100% in 90 days")).toBeOnTheScreen();
});

describe("tapping a reminder", () => {
  test("opens the day of its dose, also after midnight and with the app closed", async () => {
    await launchFromReminder({ medications: [buildBiologic()] }, "2027-01-19", "00:20");
    expect(screen.getByRole("heading", { name: "Doses" })).toBeOnTheScreen();
    expect(screen.getByText("Yesterday")).toBeOnTheScreen();
  });

  test("opens the Check-in tab with the app closed", async () => {
    await launchFromReminder({ reminderSettings: CHECK_IN_AT_20 }, "2027-01-10", "20:00");
    expect(screen.getByRole("tab", { name: "Check-in" })).toBeSelected();
  });

  test("opens the Check-in tab from another screen", async () => {
    const { services } = await renderApp({ reminderSettings: CHECK_IN_AT_20 });
    await pressButton("Settings");
    services.clock.setLocalTime("2027-01-10", "20:00");
    await pressLatestBody(services);
    expect(screen.getByRole("tab", { name: "Check-in" })).toBeSelected();
  });

  test("leaves watch mode open", async () => {
    const { services } = await renderApp({ reminderSettings: CHECK_IN_AT_20 });
    await pressButton("Check in");
    await pressButton("Watch mode");
    services.clock.setLocalTime("2027-01-10", "20:00");
    await pressLatestBody(services);
    expect(screen.getByRole("heading", { name: "Watch mode" })).toBeOnTheScreen();
  });

  test("opens the appointment", async () => {
    await launchFromReminder({ appointments: [REMINDED_APPOINTMENT] }, "2027-01-19", "18:00");
    expect(screen.getByText("Can the dose be lowered?")).toBeOnTheScreen();
  });
});

describe("the notice on Meds", () => {
  test("links to Android's settings while notifications are blocked", async () => {
    const { notifications } = await openMeds({ permission: "blocked" });
    await pressButton("Open Android settings");
    expect(notifications.settingsOpenCount).toBe(1);
  });

  test("leaves once its prompt is accepted", async () => {
    await openMeds({ permission: "requestable" });
    await pressButton("Allow reminders");
    expect(screen.queryByText("Reminders are off")).toBeNull();
  });

  test("is absent while no dose is scheduled", async () => {
    await openMeds({ permission: "blocked" }, []);
    expect(screen.queryByText("Reminders are off")).toBeNull();
  });

  test("offers exact alarms on Android 14 until the offer is answered", async () => {
    const services = await openMeds({ exactAlarmDefault: "denied" });
    await pressButton("Not now");
    await restartApp(services);
    await openTab("Meds");
    expect(screen.queryByText("Get reminders on time")).toBeNull();
  });
});
