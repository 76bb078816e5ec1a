import type { ReactElement } from "react";

import { TabScreen } from "@/app/navigation/TabScreen";
import { useTranslate } from "@/lib/i18n/useTranslate";

export function RecordsScreen(): ReactElement {
  const t = useTranslate();
  return (
    <TabScreen title={t("common.tabs.Records")} subtitle="">
      {null}
    </TabScreen>
  );
}
