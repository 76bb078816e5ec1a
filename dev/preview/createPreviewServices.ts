import { createExpoDeviceInfo } from "@/lib/integrations/device/createExpoDeviceInfo";
import { createNetInfoConnectivity } from "@/lib/integrations/device/createNetInfoConnectivity";
import { createSystemClock } from "@/lib/integrations/device/createSystemClock";
import { createUuidGenerator } from "@/lib/integrations/device/createUuidGenerator";
import { createUnavailableBilling } from "@/lib/integrations/billing/createUnavailableBilling";
import { createFirebaseClinicBackend } from "@/lib/integrations/firebase/createFirebaseClinicBackend";
import type { AppLifecycle } from "@/lib/ports/AppLifecycle";
import type { AppServices } from "@/lib/ports/AppServices";

import { createPreviewBackupFiles } from "./createPreviewBackupFiles";
import { createPreviewCrashReporter } from "./createPreviewCrashReporter";
import { createPreviewDialogs } from "./createPreviewDialogs";
import { createPreviewFileSharing } from "./createPreviewFileSharing";
import { createPreviewHealthData } from "./createPreviewHealthData";
import { createPreviewKeyValueStore } from "./createPreviewKeyValueStore";
import { createPreviewLinks } from "./createPreviewLinks";
import { createPreviewMediaPicker } from "./createPreviewMediaPicker";
import { createPreviewMediaStore } from "./createPreviewMediaStore";
import { createPreviewNotifications } from "./createPreviewNotifications";
import { createPreviewPdfPrinter } from "./createPreviewPdfPrinter";
import { createPreviewScreenWakeLock } from "./createPreviewScreenWakeLock";

/** A browser tab has no splash screen and no background tasks. */
const previewLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    window.addEventListener("focus", listener);
    return () => window.removeEventListener("focus", listener);
  },
  definePeriodicTask: () => undefined,
  schedulePeriodicTask: async () => undefined,
  hideSplashScreen: () => undefined,
};

/** The real integrations that work in a browser, and a stand-in for each one that does not. */
export function createPreviewServices(): AppServices {
  return {
    backupFiles: createPreviewBackupFiles(),
    billing: createUnavailableBilling(),
    clinicBackend: createFirebaseClinicBackend(),
    clock: createSystemClock(),
    connectivity: createNetInfoConnectivity(),
    crashReporter: createPreviewCrashReporter(),
    deviceInfo: createExpoDeviceInfo(),
    dialogs: createPreviewDialogs(),
    fileSharing: createPreviewFileSharing(),
    haptics: { playSuccess: () => undefined },
    healthData: createPreviewHealthData(),
    idGenerator: createUuidGenerator(),
    keyValueStore: createPreviewKeyValueStore(),
    lifecycle: previewLifecycle,
    links: createPreviewLinks(),
    mediaPicker: createPreviewMediaPicker(),
    mediaStore: createPreviewMediaStore(),
    notifications: createPreviewNotifications(),
    pdfPrinter: createPreviewPdfPrinter(),
    screenWakeLock: createPreviewScreenWakeLock(),
    systemUi: { setTheme: () => undefined, getMessageTimeoutMs: async (timeoutMs) => timeoutMs },
  };
}
