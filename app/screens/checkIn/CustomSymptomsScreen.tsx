import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { SymptomList } from "@/lib/features/customSymptoms/SymptomList";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";

export function CustomSymptomsScreen({
  navigation,
}: StackScreenProps<"CustomSymptoms">): ReactElement {
  const t = useTranslate();
  return (
    <StackScreen
      title={t("checkIn.symptoms.title")}
      footer={
        <Button
          icon="add"
          label={t("checkIn.symptoms.add")}
          onPress={() => navigation.navigate("SymptomEditor", {})}
        />
      }
    >
      <SymptomList onEdit={(symptomId) => navigation.navigate("SymptomEditor", { symptomId })} />
    </StackScreen>
  );
}
