import { getScoreBand } from "@/lib/domain/scoring/scoreBands";
import { formatRelativeDate } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import type { LocalDate } from "@/lib/time/localDate";

import type { ScoredDay } from "./buildScoredDays";

/** `Yesterday: HBI 3, remission range`. A warning sign takes the place of the band. */
export function describeScoredDay(
  { date, checkIn, warningSigns }: ScoredDay,
  today: LocalDate,
  t: Translate,
): string {
  const day = formatRelativeDate(date, today, t);
  if (!checkIn) {
    return t(warningSigns.length > 0 ? "home.warningWithoutCheckIn" : "home.dayWithoutCheckIn", {
      day,
    });
  }
  const { scoreType, score } = checkIn;
  if (warningSigns.length > 0) return t("home.warningSummary", { day, scoreType, score });
  const band = t(`common.bands.${getScoreBand(checkIn)}`).toLowerCase();
  return t("home.scoreSummary", { day, scoreType, score, band });
}
