import type { ReactElement } from "react";

import { getScoreBand } from "@/lib/domain/scoring/scoreBands";
import { describeLevel } from "@/lib/features/checkIn/answerLevels";
import { ScoreDot } from "@/lib/features/scores/ScoreDot";
import { useScoredDays } from "@/lib/features/scores/useScoredDays";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { formatMonth, formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { getMonthRange, type LocalDate, type MonthKey } from "@/lib/time/localDate";
import { Column } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

/** About the height of a loaded month, so that the list does not mount every month at once. */
const LOADING_HEIGHT = 1200;

type Props = { month: MonthKey; onOpenDay: (date: LocalDate) => void };

/** One month of the history. It loads its own partition when it scrolls into view. */
export function HistoryMonth({ month, onOpenDay }: Props): ReactElement {
  const t = useTranslate();
  const { status, days } = useScoredDays(getMonthRange(month));
  const rows = [...days].reverse().map((day) => {
    const { date, checkIn, warningSigns } = day;
    if (!checkIn) return null;
    const statusText = t(
      warningSigns.length > 0 ? "checkIn.warning.label" : `common.bands.${getScoreBand(checkIn)}`,
    );
    return (
      <ListRow
        key={date}
        leading={<ScoreDot day={day} />}
        title={`${formatWeekdayDate(date, date)} · ${statusText}`}
        subtitle={t("checkIn.history.summary", {
          count: checkIn.stools,
          pain: describeLevel("pain", checkIn.pain, t).toLowerCase(),
          energy: checkIn.energy,
        })}
        onPress={() => onOpenDay(date)}
      />
    );
  });

  return (
    <Column style={status === "loading" && { height: LOADING_HEIGHT }}>
      <SectionHeader title={formatMonth(month)} />
      {status === "ready" ? <ListCard>{rows}</ListCard> : <RangePlaceholder status={status} />}
    </Column>
  );
}
