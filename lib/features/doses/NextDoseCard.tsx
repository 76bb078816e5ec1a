import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { getDoseKey, type Dose } from "@/lib/domain/doses/Dose";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useIsDocumentUnreadable } from "@/lib/features/shell/storeHooks";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { Column } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";

import { ActionRow } from "./ActionRow";
import { buildNextDoseModel, type NextDoseModel } from "./buildNextDoseModel";
import { RescheduleQuestions } from "./RescheduleQuestions";
import { useDoseActions } from "./useDoseActions";
import { useMedicationStates } from "./useMedicationStates";
import { useTextContext } from "./useTextContext";

type Navigation = { onOpenMeds: () => void; onOpenDose: (dose: Dose) => void };

function NextDoseRow({
  model,
  onOpenMeds,
  onOpenDose,
}: Navigation & { model: NextDoseModel }): ReactElement {
  const { t, formatTime } = useTextContext();
  const { medication, dose, title, lines, warning, canTake } = model;
  const openDose = (): void => onOpenDose(dose);
  const { takeDose } = useDoseActions(medication, dose, openDose);
  const label = t("medications.dose.taken");
  const labelValues = { action: label, name: medication.name, time: formatTime(dose.time) };
  const isOverdue = dose.status === "missed";
  return (
    <ActionRow
      icon={isOverdue ? "alert" : "medical"}
      tone={isOverdue ? "caution" : "accent"}
      title={title}
      lines={lines}
      warning={warning}
      onPress={isOverdue ? openDose : onOpenMeds}
    >
      {canTake && (
        <Button
          variant="secondary"
          label={label}
          accessibilityLabel={t("medications.dose.actionLabel", labelValues)}
          onPress={takeDose}
        />
      )}
    </ActionRow>
  );
}

export function NextDoseCard({
  onAddMedication,
  ...navigation
}: Navigation & { onAddMedication: () => void }): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const { status, states } = useMedicationStates();
  const isUnreadable = useIsDocumentUnreadable("medications");

  if (states.length === 0) {
    return (
      <ListCard>
        {isUnreadable ? (
          <ListRow icon="alert" tone="caution" title={t("medications.list.unreadable")} />
        ) : (
          <ListRow
            icon="medical"
            title={t("medications.list.emptyTitle")}
            subtitle={t("medications.home.emptyMessage")}
            onPress={onAddMedication}
          />
        )}
      </ListCard>
    );
  }
  if (status !== "ready") {
    return (
      <Card>
        <RangePlaceholder status={status} />
      </Card>
    );
  }

  const models = buildNextDoseModel(states, context);
  return (
    <ListCard>
      {models.map((model) => (
        <NextDoseRow key={getDoseKey(model.dose)} model={model} {...navigation} />
      ))}
      {models.length === 0 && (
        <ListRow
          icon="medical"
          title={t("medications.home.nothingScheduled")}
          subtitle={t("medications.home.openMeds")}
          onPress={navigation.onOpenMeds}
        />
      )}
      {states.some(({ proposal }) => proposal) && (
        <Column style={styles.questions}>
          <RescheduleQuestions states={states} />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ questions: { paddingVertical: 12 } });
