import AsyncStorage from "@react-native-async-storage/async-storage";
import type { FirebaseOptions } from "firebase/app";
import { getReactNativePersistence } from "firebase/auth";

import { FirebaseClient } from "./FirebaseClient";

/** The default persistence is memory, which would give each launch a new anonymous user. */
export function createDeviceFirebaseClient(options: FirebaseOptions): FirebaseClient {
  return new FirebaseClient(options, getReactNativePersistence(AsyncStorage));
}
