import { useMemo, useState, type ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routeTypes";
import { TabFrame, useTabListStyle } from "@/app/navigation/TabScreen";
import { AppointmentRow } from "@/lib/features/appointments/AppointmentRow";
import { LabReportRow } from "@/lib/features/labs/LabReportRow";
import {
  buildRecordSections,
  RECORD_SEGMENTS,
  type RecordItem,
  type RecordSegment,
} from "@/lib/features/records/buildRecordSections";
import { NextVisitCard } from "@/lib/features/records/NextVisitCard";
import { PastReportRow } from "@/lib/features/report/PastReportRow";
import { usePastReports } from "@/lib/features/report/usePastReports";
import { useDocument, useToday } from "@/lib/features/shell/storeHooks";
import { UnreadableDataNotice } from "@/lib/features/shell/UnreadableDataNotice";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column } from "@/lib/ui/Layout";
import { ListCardItem } from "@/lib/ui/ListCardItem";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";
import { GAP } from "@/lib/ui/theme/metrics";

import { SegmentHeader } from "./SegmentHeader";

export function RecordsScreen({ navigation }: TabScreenProps<"Records">): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const listStyle = useTabListStyle();
  const labReports = useDocument("labReports");
  const appointments = useDocument("appointments");
  const reports = usePastReports();
  const [segment, setSegment] = useState<RecordSegment>("labReports");
  const sections = useMemo(
    () => buildRecordSections(segment, { labReports, appointments, reports }, today, t),
    [segment, labReports, appointments, reports, today, t],
  );

  const openAppointment = (appointmentId: string): void =>
    navigation.navigate("AppointmentDetail", { appointmentId });

  function renderRow(item: RecordItem): ReactElement {
    if ("rangeStart" in item) return <PastReportRow report={item} />;
    if ("clinicianRole" in item) {
      return <AppointmentRow appointment={item} onPress={() => openAppointment(item.id)} />;
    }
    const openLabReport = (): void =>
      navigation.navigate("LabReportDetail", { labReportId: item.id });
    return <LabReportRow labReport={item} onPress={openLabReport} />;
  }

  const header = (
    <Column style={styles.header}>
      <UnreadableDataNotice />
      <NextVisitCard
        onOpenAppointment={openAppointment}
        onAddAppointment={() => navigation.navigate("AppointmentEditor")}
        onCreateReport={() => navigation.navigate("ReportBuilder")}
      />
      <SegmentedControl
        label={t("records.show")}
        options={RECORD_SEGMENTS.map((value) => ({ value, label: t(`records.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      <SegmentHeader segment={segment} sections={sections} />
    </Column>
  );

  return (
    <TabFrame title={t("common.tabs.Records")} subtitle={t("records.subtitle")}>
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        contentContainerStyle={[listStyle, styles.list]}
        ListHeaderComponent={header}
        renderSectionHeader={({ section: { title } }) =>
          title === undefined ? null : (
            <View style={styles.sectionHeader}>
              <SectionHeader title={title} />
            </View>
          )
        }
        renderItem={({ item, index, section }) => (
          <ListCardItem index={index} itemCount={section.data.length}>
            {renderRow(item)}
          </ListCardItem>
        )}
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { paddingBottom: GAP },
  sectionHeader: { paddingVertical: GAP },
});
