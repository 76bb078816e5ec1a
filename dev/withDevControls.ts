import type { AppLifecycle } from "@/lib/ports/AppLifecycle";
import type { AppServices } from "@/lib/ports/AppServices";
import type { KeyValueStore } from "@/lib/ports/KeyValueStore";

import { createDevBilling } from "./createDevBilling";
import { createDevClinicServices } from "./createDevClinicServices";
import { devClock } from "./devClock";
import { foregroundEventCount, isStorageFailing } from "./devSettings";

function withWriteFailures(store: KeyValueStore): KeyValueStore {
  const failWrite = (): Promise<void> =>
    Promise.reject(new Error("Write failed: isStorageFailing=true"));
  return {
    ...store,
    multiSet: (entries) => (isStorageFailing.getValue() ? failWrite() : store.multiSet(entries)),
    multiRemove: (keys) => (isStorageFailing.getValue() ? failWrite() : store.multiRemove(keys)),
  };
}

function withSimulatedForeground(lifecycle: AppLifecycle): AppLifecycle {
  return {
    ...lifecycle,
    addForegroundListener(listener) {
      const removers = [
        lifecycle.addForegroundListener(listener),
        foregroundEventCount.subscribe(listener),
      ];
      return () => removers.forEach((removeListener) => removeListener());
    },
  };
}

/** Puts the dev panel in control of `services`, on a phone and in the preview. */
export function withDevControls(services: AppServices): AppServices {
  return {
    ...services,
    ...createDevClinicServices(services),
    billing: createDevBilling(devClock),
    clock: devClock,
    keyValueStore: withWriteFailures(services.keyValueStore),
    lifecycle: withSimulatedForeground(services.lifecycle),
  };
}
