import type { ReactElement } from "react";

import { TabScreen } from "@/app/navigation/TabScreen";
import { useToday } from "@/lib/features/shell/storeHooks";
import { formatMonthDay, formatWeekday } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { HomeFlareRisk } from "./HomeFlareRisk";
import { HomeNextDose } from "./HomeNextDose";
import { HomeTip } from "./HomeTip";

export function HomeScreen(): ReactElement {
  const t = useTranslate();
  const today = useToday();
  return (
    <TabScreen
      title={t("common.today")}
      subtitle={`${formatWeekday(today)}, ${formatMonthDay(today)}`}
    >
      <HomeFlareRisk />
      <HomeNextDose />
      <HomeTip />
    </TabScreen>
  );
}
