import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { useMemo } from "react";

import { refreshClock } from "@/lib/data/clock/refreshClock";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useServices } from "@/lib/features/shell/useServices";

import type { StackParams } from "./routeTypes";

const SCREEN_PATHS = {
  WatchCheckIn: "check-in/watch",
  RestroomCard: "restroom-card",
  PrivacyPolicy: "privacy",
};

/** `firstRouteName` stays beneath a linked screen, so that Back leads into the app. */
export function useLinking(firstRouteName: keyof StackParams): LinkingOptions<StackParams> {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  return useMemo(
    () => ({
      prefixes: ["ebbline://"],
      getInitialURL: () => links.consumeInitialUrl(),
      subscribe: (openUrl) =>
        links.addUrlListener((url) => {
          // Android delivers a link before the foreground event, so `today` may be out of date.
          void dispatch(refreshClock());
          openUrl(url);
        }),
      // A link names a screen and passes it nothing, so that no other app can prefill a form.
      getStateFromPath: (path, options) => getStateFromPath(path.replace(/\?.*/, ""), options),
      config: { initialRouteName: firstRouteName, screens: SCREEN_PATHS },
    }),
    [dispatch, links, firstRouteName],
  );
}
