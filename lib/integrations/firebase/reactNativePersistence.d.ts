import type { Persistence, ReactNativeAsyncStorage } from "firebase/auth";

// The `react-native` build of the package exports it, but the package's default types do not.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
