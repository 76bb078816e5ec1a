import * as Linking from "expo-linking";

import type { Links } from "@/lib/ports/Links";

export function createExpoLinks(): Links {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),

    // `getInitialURL` misses a link that revives a killed process: Android recreates the activity
    // with its first intent, and React Native drops the new one while the bundle is loading.
    async consumeInitialUrl() {
      const url = Linking.getLinkingURL();
      Linking.clearInitialURL();
      return url;
    },

    addUrlListener(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) => {
        Linking.clearInitialURL();
        listener(url);
      });
      return () => subscription.remove();
    },
  };
}
