import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { AdherenceCalendar } from "@/lib/features/adherence/AdherenceCalendar";
import { AdherenceFigures } from "@/lib/features/adherence/AdherenceFigures";
import {
  buildAdherenceModel,
  LONG_PERIOD_DAY_COUNT,
} from "@/lib/features/adherence/buildAdherenceModel";
import { useDoses } from "@/lib/features/doses/useDoses";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useDocument, useToday } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { getTrailingRange } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { Text } from "@/lib/ui/Text";

export function AdherenceScreen({
  navigation,
  route,
}: StackScreenProps<"Adherence">): ReactElement {
  const medicationId = route.params?.medicationId;
  const t = useTranslate();
  const today = useToday();
  const medications = useDocument("medications");
  const { status, doses } = useDoses(getTrailingRange(today, LONG_PERIOD_DAY_COUNT), medicationId);
  const model = buildAdherenceModel(medications, doses, today);
  const selected = medications.find(({ id }) => id === medicationId);
  const onlyMedication =
    model.medications.length === 1 ? model.medications[0]?.medication : undefined;

  return (
    <StackScreen title={t("medications.adherence.title")}>
      {status === "ready" ? (
        <AdherenceFigures
          isHero
          title={(selected ?? onlyMedication)?.name ?? t("medications.adherence.allMedicines")}
          {...model.total}
        />
      ) : (
        <RangePlaceholder status={status} />
      )}
      <AdherenceCalendar
        medicationId={medicationId}
        onOpenDay={(date) =>
          navigation.navigate("DoseDay", { date, ...(medicationId && { medicationId }) })
        }
      />
      {model.medications.length > 1 && (
        <>
          <SectionHeader title={t("medications.adherence.byMedicine")} />
          {model.medications.map(({ medication, ...periods }) => (
            <AdherenceFigures key={medication.id} title={medication.name} {...periods} />
          ))}
        </>
      )}
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t("medications.adherence.share")}
        onPress={() => navigation.navigate("ReportBuilder")}
      />
      <Text variant="caption" color="secondary" isCentered>
        {t("medications.adherence.explanation")}
      </Text>
    </StackScreen>
  );
}
