import type { ReactElement } from "react";

import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

import { isInUse, type MedicationActions } from "./useMedicationActions";

type Props = MedicationActions & { state: MedicationState; canPause: boolean };

export function ManageCard({ state, canPause, onPause, onStop, onDelete }: Props): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SectionHeader title={t("medications.detail.manage")} />
      <ListCard>
        {canPause && (
          <ListRow
            icon="pause"
            tone="neutral"
            title={t("medications.detail.pause")}
            subtitle={t("medications.detail.pauseHint")}
            onPress={() => onPause(state)}
          />
        )}
        {isInUse(state) && (
          <ListRow
            icon="stop"
            tone="neutral"
            title={t("medications.detail.stop")}
            subtitle={t("medications.detail.stopHint")}
            onPress={() => onStop(state)}
          />
        )}
        <ListRow
          icon="trash"
          tone="critical"
          title={t("common.delete")}
          subtitle={t("medications.detail.deleteHint")}
          onPress={() => onDelete(state)}
        />
      </ListCard>
    </>
  );
}
