import type { Links } from "@/lib/ports/Links";

import { createObservable } from "../createObservable";

/** The last URL that the app asked another app to open. The preview shows it and stays put. */
export const openedUrl = createObservable<string | null>(null);

/** `?link=restroom-card` in the address bar starts the app as `ebbline://restroom-card` does. */
export function createPreviewLinks(): Links {
  let path = new URLSearchParams(window.location.search).get("link");
  return {
    openUrl: async (url) => openedUrl.setValue(url),
    openAppSettings: async () => openedUrl.setValue("Android settings for Ebbline"),
    async consumeInitialUrl() {
      const url = path && `ebbline://${path}`;
      path = null;
      return url;
    },
    addUrlListener: () => () => undefined,
  };
}
