import * as BackgroundTask from "expo-background-task";
import * as SplashScreen from "expo-splash-screen";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";

import type { AppLifecycle } from "@/lib/ports/AppLifecycle";

const PERIODIC_TASK_NAME = "ebbline-periodic";
const PERIODIC_INTERVAL_MINUTES = 6 * 60;

export function createExpoAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },

    definePeriodicTask(runTask) {
      TaskManager.defineTask(PERIODIC_TASK_NAME, () =>
        runTask().then(
          () => BackgroundTask.BackgroundTaskResult.Success,
          () => BackgroundTask.BackgroundTaskResult.Failed,
        ),
      );
    },

    schedulePeriodicTask: () =>
      BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, {
        minimumInterval: PERIODIC_INTERVAL_MINUTES,
      }),

    hideSplashScreen: () => SplashScreen.hide(),
  };
}
