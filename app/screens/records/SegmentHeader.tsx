import type { ReactElement } from "react";

import { useStackNavigation } from "@/app/navigation/Stack";
import { LabTrendsCard } from "@/lib/features/labs/LabTrendsCard";
import type { RecordSection, RecordSegment } from "@/lib/features/records/buildRecordSections";
import { useIsDocumentUnreadable } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";
import { SectionHeader } from "@/lib/ui/SectionHeader";

const SEGMENTS = {
  labReports: { icon: "flask", editorRoute: "LabReportEditor", addKey: "records.labs.add" },
  appointments: {
    icon: "calendar",
    editorRoute: "AppointmentEditor",
    addKey: "records.appointments.add",
  },
} as const;

type Props = { segment: RecordSegment; sections: RecordSection[] };

/** What stands between the segmented control and the rows: the actions, or an empty state. */
export function SegmentHeader({ segment, sections }: Props): ReactElement | null {
  const t = useTranslate();
  const navigation = useStackNavigation();
  if (useIsDocumentUnreadable(segment)) return null;

  const emptyText = {
    title: t(`records.empty.${segment}.title`),
    message: t(`records.empty.${segment}.message`),
  };
  if (segment === "reports") {
    if (sections.length > 0) return null;
    return (
      <Card>
        <EmptyState icon="document-text" {...emptyText} />
      </Card>
    );
  }

  const { icon, editorRoute, addKey } = SEGMENTS[segment];
  const openEditor = (): void => navigation.navigate(editorRoute);
  if (sections.length === 0) {
    return (
      <Card>
        <EmptyState icon={icon} {...emptyText}>
          <Button variant="secondary" icon="add" label={t(addKey)} onPress={openEditor} />
        </EmptyState>
      </Card>
    );
  }

  const addButton = (
    <Button
      variant="text"
      icon="add"
      label={t("common.add")}
      accessibilityLabel={t(addKey)}
      onPress={openEditor}
    />
  );
  if (segment === "appointments") {
    const hasUpcoming = sections.some(({ key }) => key === "upcoming");
    const title = t(`records.appointments.${hasUpcoming ? "upcoming" : "noUpcoming"}`);
    return <SectionHeader title={title} trailing={addButton} />;
  }
  return (
    <>
      <SectionHeader
        title={t("records.labs.listTitle")}
        trailing={
          <Row gap={0}>
            <IconButton
              icon="search"
              color="accent"
              label={t("records.labs.search")}
              onPress={() => navigation.navigate("LabSearch")}
            />
            {addButton}
          </Row>
        }
      />
      <LabTrendsCard />
    </>
  );
}
