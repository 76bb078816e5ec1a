import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { createExpoAppLifecycle } from "../createExpoAppLifecycle";

jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task/build/BackgroundTask.types"),
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

function definePeriodicTask(task: () => Promise<void>) {
  const lifecycle = createExpoAppLifecycle();
  lifecycle.definePeriodicTask(task);
  const [taskName, runTask] = (defineTask as jest.Mock).mock.lastCall;
  return { lifecycle, taskName, runTask };
}

test("the defined task is registered with an interval of 360 minutes", async () => {
  const { lifecycle, taskName } = definePeriodicTask(async () => undefined);
  await lifecycle.schedulePeriodicTask();
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 360 });
});

test("a task that resolves reports success", async () => {
  const { runTask } = definePeriodicTask(async () => undefined);
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});

test("a task that rejects reports failure", async () => {
  const { runTask } = definePeriodicTask(() => Promise.reject(new Error("failed")));
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

test("only a return to the foreground reaches the listener", () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const listener = jest.fn();
  createExpoAppLifecycle().addForegroundListener(listener);
  const emitState = addEventListener.mock.lastCall?.[1];
  emitState?.("background");
  emitState?.("active");
  expect(listener).toHaveBeenCalledTimes(1);
});
