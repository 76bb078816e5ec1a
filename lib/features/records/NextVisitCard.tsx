import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { findLastVisit, findNextAppointment } from "@/lib/domain/appointments/appointmentTimeline";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { ListRow } from "@/lib/ui/ListRow";
import { Text } from "@/lib/ui/Text";

import { describeAppointment, describeCountdown } from "../appointments/describeAppointment";
import { useReportQuotaDescription } from "../billing/useReportQuota";
import { useDocument, useIsDocumentUnreadable, useToday } from "../shell/storeHooks";
import { useTimeFormatter } from "../shell/useTimeFormatter";

type Props = {
  onOpenAppointment: (appointmentId: string) => void;
  onAddAppointment: () => void;
  onCreateReport: () => void;
};

export function NextVisitCard({
  onOpenAppointment,
  onAddAppointment,
  onCreateReport,
}: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const appointments = useDocument("appointments");
  const areAppointmentsReadable = !useIsDocumentUnreadable("appointments");
  const quotaDescription = useReportQuotaDescription();
  const next = findNextAppointment(appointments, today);
  const captionParts = [
    findLastVisit(appointments, today, next) && t("records.sinceLastVisit"),
    quotaDescription,
  ];

  return (
    <Card isHero>
      {areAppointmentsReadable && (
        <View style={styles.row}>
          {next ? (
            <ListRow
              icon="calendar"
              title={`${next.clinicianRole} ${describeCountdown(next.date, today, t)}`}
              subtitle={describeAppointment(next, today, formatTime, t)}
              onPress={() => onOpenAppointment(next.id)}
            />
          ) : (
            <ListRow
              icon="calendar"
              title={t("records.addNextVisit")}
              subtitle={t("records.addNextVisitHint")}
              onPress={onAddAppointment}
            />
          )}
        </View>
      )}
      <Button icon="document-text" label={t("records.createReport")} onPress={onCreateReport} />
      <Text variant="caption" color="secondary" isCentered>
        {captionParts.filter(Boolean).join(" · ")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -12 } });
