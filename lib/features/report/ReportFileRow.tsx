import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import type { IconName } from "@/lib/ui/Icon";
import { ListRow } from "@/lib/ui/ListRow";

import type { ReportFileAction } from "./useReportFileAction";

const ICONS: Record<ReportFileAction, IconName> = {
  open: "eye",
  share: "share-social",
  email: "mail",
  save: "download",
};

type Props = { action: ReportFileAction; onPress: (action: ReportFileAction) => void };

export function ReportFileRow({ action, onPress }: Props): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      icon={ICONS[action]}
      title={t(`report.actions.${action}`)}
      subtitle={t(`report.actionHints.${action}`)}
      onPress={() => onPress(action)}
    />
  );
}
