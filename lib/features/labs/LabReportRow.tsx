import type { ReactElement } from "react";

import type { LabReport } from "@/lib/contracts/records";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { IconName } from "@/lib/ui/Icon";
import { ListRow } from "@/lib/ui/ListRow";
import type { Tone } from "@/lib/ui/theme/colors";

import { useToday } from "../shell/storeHooks";
import { countAttachments, describeLabReport } from "./describeLabReport";

function chooseIcon(labReport: LabReport): { icon: IconName; tone: Tone } {
  if (countAttachments(labReport, "pdf") > 0) return { icon: "document", tone: "biologic" };
  if (countAttachments(labReport, "image") > 0) return { icon: "image", tone: "positive" };
  return { icon: "flask", tone: "accent" };
}

type Props = { labReport: LabReport; onPress: () => void };

export function LabReportRow({ labReport, onPress }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  return (
    <ListRow
      {...chooseIcon(labReport)}
      title={labReport.title}
      subtitle={describeLabReport(labReport, today, t)}
      onPress={onPress}
    />
  );
}
