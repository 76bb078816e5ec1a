import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";

import type { Links } from "@/lib/ports/Links";

import type { StackParams } from "./routeTypes";

/** `firstRouteName` stays beneath a linked screen, so that Back leads into the app. */
export function createLinking(
  links: Links,
  firstRouteName: keyof StackParams,
): LinkingOptions<StackParams> {
  return {
    prefixes: ["ebbline://"],
    getInitialURL: () => links.getInitialUrl(),
    subscribe: (listener) => links.addUrlListener(listener),
    // A link names a screen and passes it nothing, so that no other app can prefill a form.
    getStateFromPath: (path, options) => getStateFromPath(path.replace(/\?.*/, ""), options),
    config: {
      initialRouteName: firstRouteName,
      screens: {
        WatchCheckIn: "check-in/watch",
        RestroomCard: "restroom-card",
        PrivacyPolicy: "privacy",
      },
    },
  };
}
