import { ResultCode, startActivityAsync } from "expo-intent-launcher";
import * as ExpoNotifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import type { Reminder } from "@/lib/contracts/reminder";

import { createExpoNotifications } from "../createExpoNotifications";

jest.mock("expo-constants", () => ({ expoConfig: { android: { package: "app.ebbline" } } }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: "android.settings.REQUEST_SCHEDULE_EXACT_ALARM" },
  ResultCode: { Success: -1, Canceled: 0 },
  startActivityAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const sdk = ExpoNotifications as unknown as Record<keyof typeof ExpoNotifications, jest.Mock>;
const BODY_ACTION_ID = "expo.modules.notifications.actions.DEFAULT";
const LABELS = {
  channels: { doses: "Doses", checkIns: "Check-in", appointments: "Appointments" },
  actions: { taken: "Taken", skipped: "Skip", snoozed: "Snooze" },
};
const REMINDER: Reminder = {
  id: "dose_2027-01-11_08:00_daily",
  triggerAt: "2027-01-11T07:00:00.000Z",
  title: "Time for your dose",
  body: "Due at 08:00",
  target: {
    kind: "dose",
    date: "2027-01-11",
    time: "08:00",
    medicationIds: ["a"],
    isSnoozed: false,
  },
};

/** The request that the adapter gives the SDK for `reminder`. */
async function captureRequest(reminder = REMINDER) {
  await createExpoNotifications().schedule(reminder);
  return sdk.scheduleNotificationAsync.mock.lastCall[0];
}

async function buildResponse(actionIdentifier: string) {
  return { actionIdentifier, notification: { date: 0, request: await captureRequest() } };
}

function startHandling() {
  const notifications = createExpoNotifications();
  const handleAction = jest.fn();
  notifications.setActionHandler(handleAction);
  const emitResponse = sdk.addNotificationResponseReceivedListener.mock.lastCall[0];
  const [taskName, runTask] = (TaskManager.defineTask as jest.Mock).mock.lastCall;
  return { notifications, handleAction, emitResponse, taskName, runTask };
}

afterEach(() => jest.resetAllMocks());

describe("scheduling", () => {
  test("a reminder has a date trigger on a channel that exists", async () => {
    await createExpoNotifications().configure(LABELS);
    const { trigger } = await captureRequest();
    expect(trigger).toMatchObject({ type: "date", date: Date.parse(REMINDER.triggerAt) });
    expect(sdk.setNotificationChannelAsync).toHaveBeenCalledWith(
      trigger.channelId,
      expect.objectContaining({ importance: ExpoNotifications.AndroidImportance.HIGH }),
    );
  });

  test("a dose reminder has three buttons that do not open the app", async () => {
    await createExpoNotifications().configure(LABELS);
    const { content } = await captureRequest();
    const options = { opensAppToForeground: false };
    expect(sdk.setNotificationCategoryAsync).toHaveBeenCalledWith(content.categoryIdentifier, [
      { identifier: "taken", buttonTitle: "Taken", options },
      { identifier: "skipped", buttonTitle: "Skip", options },
      { identifier: "snoozed", buttonTitle: "Snooze", options },
    ]);
  });

  test("a check-in reminder has no buttons", async () => {
    const { content } = await captureRequest({ ...REMINDER, target: { kind: "checkIn" } });
    expect(content).not.toHaveProperty("categoryIdentifier");
  });

  test("a scheduled reminder is listed as it was given", async () => {
    sdk.getAllScheduledNotificationsAsync.mockResolvedValue([await captureRequest()]);
    expect(await createExpoNotifications().listScheduled()).toEqual([REMINDER]);
  });

  test("Android's group summary is not listed as displayed", async () => {
    const summary = { identifier: "summary", content: { title: null, body: null } };
    sdk.getPresentedNotificationsAsync.mockResolvedValue([
      { request: summary },
      { request: await captureRequest() },
    ]);
    expect(await createExpoNotifications().listDisplayed()).toEqual([REMINDER]);
  });

  test("a silent display has no trigger type and no sound", async () => {
    await createExpoNotifications().display(REMINDER, { isSilent: true });
    const [{ trigger, content }] = sdk.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ channelId: "doses-v1" });
    expect(content.sound).toBe(false);
  });

  test("a reminder is shown while the app is in the foreground", async () => {
    createExpoNotifications();
    const [{ handleNotification }] = sdk.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  test("clearAll removes requests, displayed reminders and the last response", async () => {
    await createExpoNotifications().clearAll();
    expect(sdk.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(sdk.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(sdk.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe("responses", () => {
  test("an action reaches the handler through the listener", async () => {
    const { handleAction, emitResponse } = startHandling();
    emitResponse(await buildResponse("skipped"));
    expect(handleAction).toHaveBeenCalledWith({ reminder: REMINDER, action: "skipped" });
  });

  test("the registered task is the defined one", async () => {
    const { notifications, taskName } = startHandling();
    await notifications.configure(LABELS);
    expect(sdk.registerTaskAsync).toHaveBeenCalledWith(taskName);
  });

  test("the task reads its data from dataString, and settles after the handler", async () => {
    const { identifier, content } = await captureRequest();
    const { data, ...text } = content;
    const request = { identifier, content: { ...text, dataString: JSON.stringify(data) } };
    const { handleAction, runTask } = startHandling();
    const handledResponses: unknown[] = [];
    handleAction.mockImplementation(async (response) => {
      await new Promise((resolve) => setImmediate(resolve));
      handledResponses.push(response);
    });
    await runTask({ data: { actionIdentifier: "taken", notification: { request } } });
    expect(handledResponses).toEqual([{ reminder: REMINDER, action: "taken" }]);
  });

  test("the response that started the app is handled, then cleared", async () => {
    sdk.getLastNotificationResponse.mockReturnValue(await buildResponse("taken"));
    const { handleAction } = startHandling();
    expect(handleAction).toHaveBeenCalledTimes(1);
    expect(sdk.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("a tap on the body before the first screen reaches only the first listener", async () => {
    sdk.getLastNotificationResponse.mockReturnValue(await buildResponse(BODY_ACTION_ID));
    const { notifications, handleAction } = startHandling();
    const listener = jest.fn();
    notifications.addOpenListener(listener)();
    notifications.addOpenListener(listener);
    expect(listener.mock.calls).toEqual([[REMINDER.target]]);
    expect(handleAction).not.toHaveBeenCalled();
  });
});

describe("access", () => {
  test.each([
    ["before the first prompt", "denied", false, true, "requestable"],
    ["after two refusals", "denied", false, false, "blocked"],
    ["with the permission but the main switch off", "denied", true, true, "blocked"],
    ["with the permission", "granted", true, true, "granted"],
  ])("%s", async (_name, status, granted, canAskAgain, expectedAccess) => {
    sdk.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
    expect(await createExpoNotifications().getAccess("doses")).toBe(expectedAccess);
  });

  test("a channel whose importance is none is blocked", async () => {
    sdk.getPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
    const importance = ExpoNotifications.AndroidImportance.NONE;
    sdk.getNotificationChannelAsync.mockResolvedValue({ importance });
    expect(await createExpoNotifications().getAccess("doses")).toBe("channelBlocked");
  });

  test.each([
    [30, "absent"],
    [31, "allowed"],
    [33, "allowed"],
    [34, "denied"],
  ])("on API level %i exact alarms start as %s", (apiLevel, expectedDefault) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    expect(createExpoNotifications().getExactAlarmDefault()).toBe(expectedDefault);
  });

  test.each([
    [ResultCode.Success, true],
    [ResultCode.Canceled, false],
  ])("the exact alarm setting's result code %i means %s", async (resultCode, isAllowed) => {
    jest.mocked(startActivityAsync).mockResolvedValue({ resultCode });
    expect(await createExpoNotifications().openExactAlarmSettings()).toBe(isAllowed);
    expect(startActivityAsync).toHaveBeenCalledWith(
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      { data: "package:app.ebbline" },
    );
  });
});
