import { getScoreBand } from "@/lib/domain/scoring/scoreBands";
import { buildScoreSeries } from "@/lib/domain/trends/dailySeries";

import type { ReportModel } from "../buildReportModel";
import { describeMean } from "../describeFigures";

/** The check-ins from before a change of condition, which the chart leaves out. */
function describeOtherScoreType(model: ReportModel): string | null {
  const { source, checkIns, scoreType, t, formatDate } = model;
  const latest = checkIns.findLast((checkIn) => checkIn.scoreType !== scoreType);
  if (!latest) return null;
  return t("report.pdf.score.otherType", {
    scoreType: latest.scoreType,
    mean: describeMean(buildScoreSeries(source.range, checkIns, latest.scoreType), t),
    latest: latest.score,
    date: formatDate(latest.date),
  });
}

/** The lines beneath the score chart. */
export function listScoreCaptions(model: ReportModel): string[] {
  const { scoreType, scoreSeries, loggedDays, t, formatDate } = model;
  const { latest, min, max } = scoreSeries;
  if (!latest || min === null || max === null) return [t("report.pdf.score.empty")];

  const band = t(`common.bands.${getScoreBand({ scoreType, score: latest.value })}`).toLowerCase();
  const hasWarningSign = loggedDays.some(
    ({ date, warningSigns }) => date === latest.date && warningSigns.length > 0,
  );
  const summary = t("report.pdf.score.summary", {
    latest: latest.value,
    band: hasWarningSign ? t("report.pdf.score.bandWithWarning", { band }) : band,
    date: formatDate(latest.date),
    mean: describeMean(scoreSeries, t),
    min,
    max,
  });
  const otherScoreType = describeOtherScoreType(model);
  return otherScoreType
    ? [summary, otherScoreType]
    : [`${summary} · ${t("report.pdf.score.gaps")}`];
}
