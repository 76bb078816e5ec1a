import type { ReactElement } from "react";
import { Platform } from "react-native";

import { DevPanel } from "./panel/DevPanel";
import { DialogOverlay } from "./preview/DialogOverlay";
import { NotificationOverlay } from "./preview/NotificationOverlay";
import { PrintOverlay } from "./preview/PrintOverlay";

/** react-native-web ignores `thumbColor` while a switch is on. */
const SWITCH_THUMB_STYLE = `div:has(+ input[role="switch"]) { background-color: white !important }`;

export function DevOverlay(): ReactElement {
  return (
    <>
      <DevPanel />
      {Platform.OS === "web" && (
        <>
          <style>{SWITCH_THUMB_STYLE}</style>
          <NotificationOverlay />
          <PrintOverlay />
          <DialogOverlay />
        </>
      )}
    </>
  );
}
