import type { ReactElement, ReactNode } from "react";

import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { getDoseKey, type Dose } from "@/lib/domain/doses/Dose";
import { findPhaseOnDate } from "@/lib/domain/doses/findPhase";
import { useToday } from "@/lib/features/shell/storeHooks";
import type { LocalDate } from "@/lib/time/localDate";
import { ListCard } from "@/lib/ui/ListCard";

import { AsNeededRow } from "./AsNeededRow";
import { DoseRow } from "./DoseRow";

export type DoseNavigation = {
  onOpenDose: (dose: Dose) => void;
  onAddDose: (medicationId: string, date: LocalDate) => void;
};

type Props = DoseNavigation & {
  date: LocalDate;
  states: readonly MedicationState[];
  entries: readonly { state: MedicationState; dose: Dose }[];
  /** Shown when the day has neither a dose nor an as-needed medication. */
  emptyContent: ReactNode;
};

/** The doses of one day, then a row for each medication that is taken as needed. */
export function DoseListCard({
  date,
  states,
  entries,
  emptyContent,
  onOpenDose,
  onAddDose,
}: Props): ReactElement {
  const today = useToday();
  const firstPendingDose = entries.find(({ dose }) => dose.status === "pending")?.dose;
  const doseRows = entries.map(({ state, dose }) => (
    <DoseRow
      key={getDoseKey(dose)}
      state={state}
      dose={dose}
      listDate={date}
      isPrimary={dose.scheduledAt === firstPendingDose?.scheduledAt}
      onOpen={onOpenDose}
    />
  ));
  const asNeededRows = states.flatMap(({ medication }) => {
    const phase = findPhaseOnDate(medication, date);
    if (phase?.scheduleType !== "asNeeded" || date > today) return [];
    const onOpen = (): void => onAddDose(medication.id, date);
    return (
      <AsNeededRow
        key={medication.id}
        medication={medication}
        phase={phase}
        date={date}
        onOpen={onOpen}
      />
    );
  });
  const rows = [...doseRows, ...asNeededRows];
  return <ListCard>{rows.length > 0 ? rows : emptyContent}</ListCard>;
}
