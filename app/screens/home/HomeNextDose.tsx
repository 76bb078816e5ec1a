import type { ReactElement } from "react";

import { useStackNavigation } from "@/app/navigation/Stack";
import { useDoseNavigation } from "@/app/screens/medications/useDoseNavigation";
import { NextDoseCard } from "@/lib/features/doses/NextDoseCard";

export function HomeNextDose(): ReactElement {
  const navigation = useStackNavigation();
  const { onOpenDose } = useDoseNavigation();
  return (
    <NextDoseCard
      onAddMedication={() => navigation.navigate("MedicationEditor")}
      onOpenMeds={() => navigation.navigate("Tabs", { screen: "Meds" })}
      onOpenDose={onOpenDose}
    />
  );
}
