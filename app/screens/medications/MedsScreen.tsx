import type { ReactElement } from "react";

import type { TabScreenProps } from "@/app/navigation/routeTypes";
import { TabFrame, TabScreen, useTabListStyle } from "@/app/navigation/TabScreen";
import { AdherenceCard } from "@/lib/features/adherence/AdherenceCard";
import { useMedicationStates } from "@/lib/features/doses/useMedicationStates";
import { MedicationList } from "@/lib/features/medications/MedicationList";
import { PastMedications } from "@/lib/features/medications/PastMedications";
import { describeTodayProgress, TodaySection } from "@/lib/features/medications/TodaySection";
import { isInUse } from "@/lib/features/medications/useMedicationActions";
import { ReminderStatusNotice } from "@/lib/features/reminders/ReminderStatusNotice";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useIsDocumentUnreadable, useToday } from "@/lib/features/shell/storeHooks";
import { UnreadableDataNotice } from "@/lib/features/shell/UnreadableDataNotice";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { Column } from "@/lib/ui/Layout";
import { SectionHeader } from "@/lib/ui/SectionHeader";

import { useDoseNavigation } from "./useDoseNavigation";

export function MedsScreen({ navigation }: TabScreenProps<"Meds">): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const contentStyle = useTabListStyle();
  const doseNavigation = useDoseNavigation();
  const isUnreadable = useIsDocumentUnreadable("medications");
  const { status, states } = useMedicationStates();
  const title = t("common.tabs.Meds");
  const addMedication = (): void => navigation.navigate("MedicationEditor");
  const openMedication = (medicationId: string): void =>
    navigation.navigate("Medication", { medicationId });

  if (states.length === 0 || status !== "ready") {
    return (
      <TabScreen title={title} subtitle={formatWeekdayDate(today, today)}>
        <ReminderStatusNotice />
        {states.length > 0 && status !== "ready" && <RangePlaceholder status={status} />}
        {states.length === 0 && !isUnreadable && (
          <Card isHero>
            <EmptyState
              icon="medical"
              title={t("medications.list.emptyTitle")}
              message={t("medications.list.emptyMessage")}
            >
              <Button icon="add" label={t("medications.list.add")} onPress={addMedication} />
            </EmptyState>
          </Card>
        )}
      </TabScreen>
    );
  }

  const addButton = (
    <Button
      variant="text"
      icon="add"
      label={t("common.add")}
      accessibilityLabel={t("medications.list.add")}
      onPress={addMedication}
    />
  );
  return (
    <TabFrame title={title} subtitle={describeTodayProgress(states, today, t)}>
      <MedicationList
        states={states.filter(isInUse)}
        contentStyle={contentStyle}
        onOpen={openMedication}
        onEdit={(medicationId) => navigation.navigate("MedicationEditor", { medicationId })}
        header={
          <Column>
            <UnreadableDataNotice />
            <ReminderStatusNotice />
            <TodaySection states={states} {...doseNavigation} />
            <SectionHeader title={t("medications.list.title")} trailing={addButton} />
          </Column>
        }
        footer={
          <Column>
            <AdherenceCard onPress={() => navigation.navigate("Adherence")} />
            <PastMedications
              states={states.filter((state) => !isInUse(state))}
              onOpen={openMedication}
            />
          </Column>
        }
      />
    </TabFrame>
  );
}
