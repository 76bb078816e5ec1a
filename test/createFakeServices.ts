import { randomUUID } from "node:crypto";

import { FakeBilling } from "@/dev/FakeBilling";

import { FakeAppLifecycle } from "./FakeAppLifecycle";
import { FakeBackupFiles } from "./FakeBackupFiles";
import { FakeClinicBackend } from "./FakeClinicBackend";
import { FakeClock } from "./FakeClock";
import { FakeConnectivity } from "./FakeConnectivity";
import { FakeCrashReporter } from "./FakeCrashReporter";
import { FakeDialogs } from "./FakeDialogs";
import { FakeFileSharing } from "./FakeFileSharing";
import { FakeHealthData } from "./FakeHealthData";
import { FakeKeyValueStore } from "./FakeKeyValueStore";
import { FakeLinks } from "./FakeLinks";
import { FakeMediaPicker } from "./FakeMediaPicker";
import { FakeMediaStore } from "./FakeMediaStore";
import { FakeNotifications } from "./FakeNotifications";
import { FakePdfPrinter } from "./FakePdfPrinter";
import { FakeScreenWakeLock } from "./FakeScreenWakeLock";
import { FakeSystemUi } from "./FakeSystemUi";

/** One phone. Start a second store or app on the same services to simulate a restart. */
export function createFakeServices() {
  const clock = new FakeClock();
  const mediaStore = new FakeMediaStore();
  return {
    backupFiles: new FakeBackupFiles(mediaStore),
    billing: new FakeBilling(clock),
    clinicBackend: new FakeClinicBackend(),
    clock,
    connectivity: new FakeConnectivity(),
    crashReporter: new FakeCrashReporter(),
    deviceInfo: {
      getLocale: () => ({ languageTag: "en-US", regionCode: "US", uses24HourClock: true }),
      getFirstWeekdayIndex: () => 0,
      getAppVersion: () => "1.0.0",
    },
    dialogs: new FakeDialogs(),
    fileSharing: new FakeFileSharing(),
    haptics: { playSuccess: () => undefined },
    healthData: new FakeHealthData(),
    idGenerator: { createId: () => randomUUID() },
    keyValueStore: new FakeKeyValueStore(),
    lifecycle: new FakeAppLifecycle(),
    links: new FakeLinks(),
    mediaPicker: new FakeMediaPicker(),
    mediaStore,
    notifications: new FakeNotifications(clock),
    pdfPrinter: new FakePdfPrinter(mediaStore),
    screenWakeLock: new FakeScreenWakeLock(),
    systemUi: new FakeSystemUi(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
