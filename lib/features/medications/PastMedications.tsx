import type { ReactElement } from "react";

import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

import { buildMedicationCardModel } from "./buildMedicationCardModel";

type Props = { states: MedicationState[]; onOpen: (medicationId: string) => void };

export function PastMedications({ states, onOpen }: Props): ReactElement | null {
  const context = useTextContext();
  if (states.length === 0) return null;
  return (
    <>
      <SectionHeader title={context.t("medications.list.pastTitle")} />
      <ListCard>
        {states.map((state) => {
          const { title, subtitle } = buildMedicationCardModel(state, context);
          const { id } = state.medication;
          return <ListRow key={id} title={title} subtitle={subtitle} onPress={() => onOpen(id)} />;
        })}
      </ListCard>
    </>
  );
}
