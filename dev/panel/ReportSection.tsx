import type { ReactElement } from "react";
import { Platform } from "react-native";

import { isMailAppMissing, isViewerMissing } from "../preview/createPreviewFileSharing";
import { printerMode } from "../preview/createPreviewPdfPrinter";
import { PanelSection, SettingChoice, SettingSwitch } from "./PanelControls";

export function ReportSection(): ReactElement | null {
  if (Platform.OS !== "web") return null;
  return (
    <PanelSection title="PDF and sharing">
      <SettingChoice label="Printer" setting={printerMode} values={["works", "slow", "fails"]} />
      <SettingSwitch title="No PDF viewer" setting={isViewerMissing} />
      <SettingSwitch title="No mail app" setting={isMailAppMissing} />
    </PanelSection>
  );
}
