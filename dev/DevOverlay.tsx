import type { ReactElement } from "react";
import { Platform } from "react-native";

import { DevPanel } from "./panel/DevPanel";
import { DialogOverlay } from "./preview/DialogOverlay";
import { NotificationOverlay } from "./preview/NotificationOverlay";
import { PrintOverlay } from "./preview/PrintOverlay";

/** react-native-web ignores `thumbColor` while a switch is on. */
const SWITCH_THUMB_STYLE = `div:has(+ input[role="switch"]) { background-color: white !important }`;

/** A `Text` in a row shrinks in a browser. On Android it does not, unless its style says so. */
const TEXT_SHRINK_STYLE = `:where([dir="auto"]:not(input, textarea)) { flex-shrink: 0; min-width: 0; max-width: 100% }`;

export function DevOverlay(): ReactElement {
  return (
    <>
      <DevPanel />
      {Platform.OS === "web" && (
        <>
          <style>{SWITCH_THUMB_STYLE}</style>
          <style>{TEXT_SHRINK_STYLE}</style>
          <NotificationOverlay />
          <PrintOverlay />
          <DialogOverlay />
        </>
      )}
    </>
  );
}
