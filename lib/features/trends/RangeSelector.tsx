import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";

import { TREND_DAY_COUNTS, type TrendDayCount } from "./TrendMetric";

type Props = { dayCount: TrendDayCount; onChange: (dayCount: TrendDayCount) => void };

export function RangeSelector({ dayCount, onChange }: Props): ReactElement {
  const t = useTranslate();
  return (
    <SegmentedControl
      label={t("trends.range")}
      options={TREND_DAY_COUNTS.map((value) => ({ value, label: t(`trends.ranges.${value}`) }))}
      value={dayCount}
      onChange={onChange}
    />
  );
}
