import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { FlareRiskFactors } from "@/lib/features/flareRisk/FlareRiskFactors";
import { FlareRiskMethod } from "@/lib/features/flareRisk/FlareRiskMethod";
import { FlareRiskSummary } from "@/lib/features/flareRisk/FlareRiskSummary";
import { useFlareRisk } from "@/lib/features/flareRisk/useFlareRisk";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { WarningNotice } from "@/lib/features/warningSigns/WarningNotice";
import { useTranslate } from "@/lib/i18n/useTranslate";

export function FlareRiskScreen({ navigation }: StackScreenProps<"FlareRisk">): ReactElement {
  const t = useTranslate();
  const result = useFlareRisk();
  return (
    <StackScreen title={t("flareRisk.title")}>
      {result.status === "ready" ? (
        <>
          <FlareRiskSummary model={result.model} />
          {result.model.warningDay && (
            <WarningNotice
              {...result.model.warningDay}
              onAddNumber={() => navigation.navigate("Profile")}
            />
          )}
          <FlareRiskFactors
            model={result.model}
            onCheckIn={() => navigation.popTo("Tabs", { screen: "CheckIn" })}
            onOpenWearableSetup={() => navigation.navigate("WearableSetup")}
          />
        </>
      ) : (
        <RangePlaceholder status={result.status} />
      )}
      <FlareRiskMethod />
    </StackScreen>
  );
}
