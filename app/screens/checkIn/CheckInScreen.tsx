import type { ReactElement } from "react";

import { TabScreen } from "@/app/navigation/TabScreen";
import { useTranslate } from "@/lib/i18n/useTranslate";

export function CheckInScreen(): ReactElement {
  const t = useTranslate();
  return (
    <TabScreen title={t("common.tabs.CheckIn")} subtitle="">
      {null}
    </TabScreen>
  );
}
