import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Modal } from "react-native";

import { hydrateStorage } from "@/lib/data/storage/loadStorage";

import { CHECK_IN_AT_20 } from "../reminderHelpers";
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  startApp,
} from "../renderApp";
import { createSeededServices } from "../startStore";

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await flushUpdates();
}

async function launchFromLink(url: string) {
  const services = await createSeededServices({});
  services.links.initialUrl = url;
  return startApp(services);
}

async function editProfile() {
  const app = await renderApp();
  await pressButton("Settings");
  await pressButton(/^Profile/);
  await enterText("Your name", "Test Patient");
  return app;
}

describe("hardware Back", () => {
  test("closes a pushed screen", async () => {
    await renderApp();
    await pressButton("Settings");
    await pressHardwareBack();
    expect(screen.queryByRole("heading", { name: "Settings" })).toBeNull();
  });

  test("leads from another tab to Home", async () => {
    await renderApp();
    await openTab("Meds");
    await pressHardwareBack();
    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("leaves the app from Home", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockReturnValue();
    await renderApp();
    await pressHardwareBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test("leads from a linked screen into the app", async () => {
    await launchFromLink("ebbline://restroom-card");
    await pressHardwareBack();
    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("closes a sheet", async () => {
    await renderApp();
    await pressButton(/^Wellness/);
    // Android sends Back to the dialog of the modal, not to `BackHandler`.
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  });

  test("keeps edits when the discard question is canceled", async () => {
    await editProfile();
    await pressHardwareBack();
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Test Patient");
  });

  test("leaves an edited form after consent", async () => {
    const { services } = await editProfile();
    services.dialogs.queueAnswers("Discard");
    await pressHardwareBack();
    expect(screen.queryByLabelText("Your name")).toBeNull();
  });
});

test("the launch link does not open again when storage is reloaded", async () => {
  const { store } = await launchFromLink("ebbline://restroom-card");
  await pressHardwareBack();
  await act(() => store.dispatch(hydrateStorage()));
  await flushUpdates();
  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
});

describe("on a later day, before the foreground event", () => {
  test("a link opens its screen with the new date", async () => {
    const { services, store } = await renderApp();
    services.clock.setLocalTime("2027-01-11", "09:00");
    act(() => services.links.deliverUrl("ebbline://check-in/watch"));
    await flushUpdates();
    expect(store.getState().clock.today).toBe("2027-01-11");
  });

  test("a check-in reminder opens the form for the new date", async () => {
    const { services, store } = await renderApp({ reminderSettings: CHECK_IN_AT_20 });
    services.clock.setLocalTime("2027-01-11", "20:00");
    act(() => services.notifications.pressBody(services.notifications.getLatestNotification()));
    await pressButton("Save");
    expect(store.getState().storage.collections.checkIns["2027-01"]).toMatchObject([
      { date: "2027-01-11" },
    ]);
  });
});

test("the chosen theme also applies to system dialogs", async () => {
  const { services } = await renderApp();
  await pressButton("Settings");
  await pressRole("radio", "Appearance: Light");
  expect(services.systemUi.theme).toBe("light");
});
