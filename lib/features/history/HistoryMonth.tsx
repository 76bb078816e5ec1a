import type { ReactElement } from "react";

import { getScoreBand } from "@/lib/domain/scoring/scoreBands";
import { describeLevel } from "@/lib/features/checkIn/answerLevels";
import type { ScoredDay } from "@/lib/features/scores/buildScoredDays";
import { ScoreDot } from "@/lib/features/scores/ScoreDot";
import { useScoredDays } from "@/lib/features/scores/useScoredDays";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { formatMonth, formatWeekdayDate } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { getMonthRange, type LocalDate, type MonthKey } from "@/lib/time/localDate";
import { Column } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

/** About the height of a loaded month, so that the list does not mount every month at once. */
const LOADING_HEIGHT = 1200;

function describeStatus({ checkIn, warningSigns }: ScoredDay, t: Translate): string {
  if (warningSigns.length > 0) return t("checkIn.warning.label");
  return t(checkIn ? `common.bands.${getScoreBand(checkIn)}` : "checkIn.day.notLogged");
}

function describeAnswers({ checkIn, stoolEntries }: ScoredDay, t: Translate): string {
  if (!checkIn) return t("checkIn.hints.stoolsLogged", { count: stoolEntries.length });
  return t("checkIn.history.summary", {
    count: checkIn.stools,
    pain: describeLevel("pain", checkIn.pain, t).toLowerCase(),
    energy: checkIn.energy,
  });
}

type Props = { month: MonthKey; onOpenDay: (date: LocalDate) => void };

/** One month of the history. It loads its own partition when it scrolls into view. */
export function HistoryMonth({ month, onOpenDay }: Props): ReactElement {
  const t = useTranslate();
  const { status, days } = useScoredDays(getMonthRange(month));
  const rows = days
    .filter(({ checkIn, stoolEntries }) => checkIn || stoolEntries.length > 0)
    .reverse()
    .map((day) => (
      <ListRow
        key={day.date}
        leading={<ScoreDot day={day} />}
        title={`${formatWeekdayDate(day.date, day.date)} · ${describeStatus(day, t)}`}
        subtitle={describeAnswers(day, t)}
        onPress={() => onOpenDay(day.date)}
      />
    ));

  return (
    <Column style={status === "loading" && { height: LOADING_HEIGHT }}>
      <SectionHeader title={formatMonth(month)} />
      {status === "ready" ? <ListCard>{rows}</ListCard> : <RangePlaceholder status={status} />}
    </Column>
  );
}
