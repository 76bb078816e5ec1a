import type { AppServices } from "@/lib/ports/AppServices";

import { createExpoBackupFiles } from "./backup/createExpoBackupFiles";
import { createUnavailableBilling } from "./billing/createUnavailableBilling";
import { createAndroidDialogs } from "./device/createAndroidDialogs";
import { createAndroidSystemUi } from "./device/createAndroidSystemUi";
import { createExpoAppLifecycle } from "./device/createExpoAppLifecycle";
import { createExpoDeviceInfo } from "./device/createExpoDeviceInfo";
import { createExpoHaptics } from "./device/createExpoHaptics";
import { createExpoLinks } from "./device/createExpoLinks";
import { createExpoScreenWakeLock } from "./device/createExpoScreenWakeLock";
import { createNetInfoConnectivity } from "./device/createNetInfoConnectivity";
import { createSystemClock } from "./device/createSystemClock";
import { createUuidGenerator } from "./device/createUuidGenerator";
import { createFirebaseClinicBackend } from "./firebase/createFirebaseClinicBackend";
import { createHealthConnect } from "./healthConnect/createHealthConnect";
import { createExpoMediaPicker } from "./media/createExpoMediaPicker";
import { createFileMediaStore } from "./media/createFileMediaStore";
import { createExpoNotifications } from "./notifications/createExpoNotifications";
import { createExpoPdfPrinter } from "./print/createExpoPdfPrinter";
import { createSentryCrashReporter } from "./sentry/createSentryCrashReporter";
import { createExpoFileSharing } from "./sharing/createExpoFileSharing";
import { createAsyncKeyValueStore } from "./storage/createAsyncKeyValueStore";

export function createDeviceServices(): AppServices {
  return {
    // First, so that it reports an error in any service that follows.
    crashReporter: createSentryCrashReporter(),
    backupFiles: createExpoBackupFiles(),
    billing: createUnavailableBilling(),
    clinicBackend: createFirebaseClinicBackend(),
    clock: createSystemClock(),
    connectivity: createNetInfoConnectivity(),
    deviceInfo: createExpoDeviceInfo(),
    dialogs: createAndroidDialogs(),
    fileSharing: createExpoFileSharing(),
    haptics: createExpoHaptics(),
    healthData: createHealthConnect(),
    idGenerator: createUuidGenerator(),
    keyValueStore: createAsyncKeyValueStore(),
    lifecycle: createExpoAppLifecycle(),
    links: createExpoLinks(),
    mediaPicker: createExpoMediaPicker(),
    mediaStore: createFileMediaStore(),
    notifications: createExpoNotifications(),
    pdfPrinter: createExpoPdfPrinter(),
    screenWakeLock: createExpoScreenWakeLock(),
    systemUi: createAndroidSystemUi(),
  };
}
