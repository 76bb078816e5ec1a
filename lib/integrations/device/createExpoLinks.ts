import * as Linking from "expo-linking";

import type { Links } from "@/lib/ports/Links";

export function createExpoLinks(): Links {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
    getInitialUrl: () => Linking.getInitialURL(),
    addUrlListener(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
