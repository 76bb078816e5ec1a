import { useStackNavigation } from "@/app/navigation/Stack";
import type { DoseNavigation } from "@/lib/features/doses/DoseListCard";

export function useDoseNavigation(): DoseNavigation {
  const navigation = useStackNavigation();
  return {
    onOpenDose: ({ medicationId, date, time }) =>
      navigation.navigate("DoseEditor", { medicationId, date, time }),
    onAddDose: (medicationId, date) => navigation.navigate("AddDose", { medicationId, date }),
  };
}
