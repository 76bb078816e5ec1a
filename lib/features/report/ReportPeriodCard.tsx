import type { ReactElement } from "react";

import { MAX_REPORT_YEAR_COUNT } from "@/lib/domain/report/reportRange";
import { DateField } from "@/lib/features/shell/DateField";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Chip } from "@/lib/ui/Chip";
import { ChipGroup } from "@/lib/ui/ChipGroup";
import { Text } from "@/lib/ui/Text";

import type { ReportOptions } from "./useReportOptions";

export function ReportPeriodCard({ options }: { options: ReportOptions }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { presets, preset, rangeProblem, selectPreset, setCustomRange } = options;
  const { range } = options.request;
  const error = rangeProblem
    ? t(`report.builder.rangeProblems.${rangeProblem}`, { count: MAX_REPORT_YEAR_COUNT })
    : undefined;
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t("report.builder.period")}
      </Text>
      <ChipGroup>
        {presets.map((candidate) => (
          <Chip
            key={candidate}
            role="radio"
            label={t(`report.builder.presets.${candidate}`)}
            isSelected={candidate === preset}
            onPress={() => selectPreset(candidate)}
          />
        ))}
      </ChipGroup>
      {preset === "custom" && (
        <>
          <DateField
            label={t("report.builder.startDate")}
            value={range.startDate}
            maxDate={today}
            error={error}
            onChange={(startDate) => setCustomRange({ ...range, startDate })}
          />
          <DateField
            label={t("report.builder.endDate")}
            value={range.endDate}
            maxDate={today}
            onChange={(endDate) => setCustomRange({ ...range, endDate })}
          />
        </>
      )}
    </Card>
  );
}
