import type { ReactElement } from "react";

import { hasSection } from "@/lib/domain/report/ReportSource";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListCard } from "@/lib/ui/ListCard";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { SwitchRow } from "@/lib/ui/SwitchRow";

import type { ReportOptions } from "./useReportOptions";

export function ReportSectionList({ options }: { options: ReportOptions }): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SectionHeader title={t("report.builder.sectionsTitle")} />
      <ListCard>
        {options.availableSections.map((section) => (
          <SwitchRow
            key={section}
            title={t(`report.sections.${section}.title`)}
            subtitle={t(`report.sections.${section}.hint`)}
            value={hasSection(options.request, section)}
            onChange={(isIncluded) => options.setSectionIncluded(section, isIncluded)}
          />
        ))}
      </ListCard>
    </>
  );
}
