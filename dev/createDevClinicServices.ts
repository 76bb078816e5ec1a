import { browserLocalPersistence } from "firebase/auth";
import { Platform } from "react-native";

import firebaseConfig from "@/firebase.json";
import { createClinicBackend } from "@/lib/integrations/firebase/createClinicBackend";
import { createDeviceFirebaseClient } from "@/lib/integrations/firebase/createDeviceFirebaseClient";
import { FirebaseClient } from "@/lib/integrations/firebase/FirebaseClient";
import type { AppServices } from "@/lib/ports/AppServices";
import type { ClinicBackend } from "@/lib/ports/ClinicBackend";
import type { Connectivity } from "@/lib/ports/Connectivity";

import { createDevSetting } from "./createObservable";
import { isOffline } from "./devSettings";
import { connectEmulators } from "./firebase/connectEmulators";
import { DEV_PROJECT_ID } from "./firebase/demoClinic";

export const isFirebaseConfigured = createDevSetting("isFirebaseConfigured", true);

function withOfflineSwitch(connectivity: Connectivity): Connectivity {
  const isOnline = async (): Promise<boolean> => !isOffline.getValue() && connectivity.isOnline();
  return {
    isOnline,
    addChangeListener(listener) {
      const reportState = (): void => void isOnline().then(listener);
      const removers = [
        connectivity.addChangeListener(reportState),
        isOffline.subscribe(reportState),
      ];
      return () => removers.forEach((removeListener) => removeListener());
    },
  };
}

/** A phone reaches the emulators' ports through `adb reverse`. */
async function loadEmulatorClient(): Promise<FirebaseClient> {
  const options = { apiKey: "emulator", projectId: DEV_PROJECT_ID };
  const client =
    Platform.OS === "web"
      ? new FirebaseClient(options, browserLocalPersistence)
      : createDeviceFirebaseClient(options);
  return connectEmulators(client, firebaseConfig.emulators);
}

/** The Firebase emulators in place of the project, and the dev panel's offline switch. */
export function createDevClinicServices(
  services: AppServices,
): Pick<AppServices, "clinicBackend" | "connectivity"> {
  const connectivity = withOfflineSwitch(services.connectivity);
  const dependencies = { connectivity, keyValueStore: services.keyValueStore };
  const emulated = createClinicBackend({ ...dependencies, loadClient: loadEmulatorClient });
  const unconfigured = createClinicBackend({ ...dependencies, loadClient: null });
  const clinicBackend = new Proxy(emulated, {
    get: (_target, methodName: keyof ClinicBackend) =>
      (isFirebaseConfigured.getValue() ? emulated : unconfigured)[methodName],
  });
  return { clinicBackend, connectivity };
}
