import type { ReactElement } from "react";

import { hasSection, type ReportSection } from "@/lib/domain/report/ReportSource";
import { useToday } from "@/lib/features/shell/storeHooks";
import { formatDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListCard } from "@/lib/ui/ListCard";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { SwitchRow } from "@/lib/ui/SwitchRow";

import type { ReportOptions } from "./useReportOptions";

export function ReportSectionList({ options }: { options: ReportOptions }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { appointment } = options;

  function getHint(section: ReportSection): string {
    if (section !== "questions" || !appointment) return t(`report.sections.${section}.hint`);
    return `${appointment.clinicianRole} · ${formatDate(appointment.date, today)}`;
  }

  return (
    <>
      <SectionHeader title={t("report.builder.sectionsTitle")} />
      <ListCard>
        {options.availableSections.map((section) => (
          <SwitchRow
            key={section}
            title={t(`report.sections.${section}.title`)}
            subtitle={getHint(section)}
            value={hasSection(options.request, section)}
            onChange={(isIncluded) => options.setSectionIncluded(section, isIncluded)}
          />
        ))}
      </ListCard>
    </>
  );
}
