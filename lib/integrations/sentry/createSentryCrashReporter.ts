import { captureException, init } from "@sentry/react-native";
import Constants from "expo-constants";

import type { CrashReporter } from "@/lib/ports/CrashReporter";

import { rebuildEvent } from "./rebuildEvent";

/** Starts Sentry only with a `dsn`. */
export function createSentryCrashReporter(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): CrashReporter {
  if (!dsn) return { isEnabled: () => false, reportError: () => undefined };

  const { version, android } = Constants.expoConfig ?? {};
  const dist = String(android?.versionCode ?? 1);
  init({
    dsn,
    // The names that Sentry's Gradle task gives the source map.
    release: `${android?.package}@${version}+${dist}`,
    dist,
    // The native SDK sends its own events, which bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: rebuildEvent,
  });
  return { isEnabled: () => true, reportError: (error) => void captureException(error) };
}
