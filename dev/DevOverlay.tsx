import type { ReactElement } from "react";
import { Platform } from "react-native";

import { DevPanel } from "./panel/DevPanel";
import { DialogOverlay } from "./preview/DialogOverlay";
import { NotificationOverlay } from "./preview/NotificationOverlay";
import { PrintOverlay } from "./preview/PrintOverlay";

export function DevOverlay(): ReactElement {
  return (
    <>
      <DevPanel />
      {Platform.OS === "web" && (
        <>
          <NotificationOverlay />
          <PrintOverlay />
          <DialogOverlay />
        </>
      )}
    </>
  );
}
