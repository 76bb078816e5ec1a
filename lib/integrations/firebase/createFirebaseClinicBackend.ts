import type { ClinicBackend } from "@/lib/ports/ClinicBackend";

import { createNetInfoConnectivity } from "../device/createNetInfoConnectivity";
import { createAsyncKeyValueStore } from "../storage/createAsyncKeyValueStore";
import { createClinicBackend } from "./createClinicBackend";

export function createFirebaseClinicBackend(): ClinicBackend {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return createClinicBackend({
    loadClient:
      apiKey && projectId
        ? async () => {
            // The dynamic import keeps the evaluation of the SDK off the startup path.
            const { createDeviceFirebaseClient } = await import("./createDeviceFirebaseClient");
            return createDeviceFirebaseClient({ apiKey, projectId });
          }
        : null,
    connectivity: createNetInfoConnectivity(),
    keyValueStore: createAsyncKeyValueStore(),
  });
}
