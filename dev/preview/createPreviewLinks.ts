import type { Links } from "@/lib/ports/Links";

import { createObservable } from "../createObservable";

/** The last URL that the app asked another app to open. The preview shows it and stays put. */
export const openedUrl = createObservable<string | null>(null);

/** In a browser, React Navigation reads the address bar: `/restroom-card` opens that screen. */
export function createPreviewLinks(): Links {
  return {
    openUrl: async (url) => openedUrl.setValue(url),
    openAppSettings: async () => openedUrl.setValue("Android settings for Ebbline"),
    consumeInitialUrl: async () => null,
    addUrlListener: () => () => undefined,
  };
}
