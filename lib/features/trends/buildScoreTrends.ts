import type { CheckIn, ScoreType, StoolEntry } from "@/lib/contracts/checkIn";
import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { detectWarningSigns } from "@/lib/domain/scoring/detectWarningSigns";
import { getScoreBand, SCORE_BANDS } from "@/lib/domain/scoring/scoreBands";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { buildScoreSeries } from "@/lib/domain/trends/dailySeries";
import { listTakenBiologicDoses } from "@/lib/domain/trends/takenDoses";
import { getBandTone } from "@/lib/features/scores/getBandTone";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import type { ChartBand } from "@/lib/ui/charts/ChartBands";

import type { TrendContext, TrendMetric } from "./TrendMetric";

export type ScoreTrend = TrendMetric & { scoreType: ScoreType };

type ScoreRecords = {
  checkIns: readonly CheckIn[];
  stoolEntries: readonly StoolEntry[];
  medications: readonly Medication[];
  doseEvents: readonly DoseEvent[];
};

/** The axis always reaches into the third band, so that a calm month does not look dramatic. */
const MIN_AXIS_TOPS: Record<ScoreType, number> = { HBI: 10, SCCAI: 6 };

/** An edge lies halfway between two scores, so that no point is on one. */
function listChartBands(scoreType: ScoreType, t: Translate): ChartBand[] {
  return SCORE_BANDS[scoreType].map(({ band, minScore }, index, bands) => ({
    from: minScore - 0.5,
    to: (bands[index + 1]?.minScore ?? Infinity) - 0.5,
    tone: getBandTone(band),
    label: t(`common.bands.${band}`),
  }));
}

/** One trend for each index that has a check-in in the range, the most recently used first. */
export function buildScoreTrends(records: ScoreRecords, { range, t }: TrendContext): ScoreTrend[] {
  const doses = listTakenBiologicDoses(records.medications, records.doseEvents, range);
  const entriesByDate = groupBy(records.stoolEntries, ({ date }) => date);
  const hasWarningSigns = (checkIn: CheckIn): boolean =>
    detectWarningSigns(checkIn, entriesByDate.get(checkIn.date) ?? []).length > 0;
  const checkInsByType = groupBy([...records.checkIns].reverse(), ({ scoreType }) => scoreType);

  return [...checkInsByType].map(([scoreType, checkIns]) => ({
    key: scoreType,
    scoreType,
    title: t(`common.scoreNames.${scoreType}`),
    series: buildScoreSeries(range, checkIns, scoreType),
    unit: "",
    axisOptions: { includedValues: [0, MIN_AXIS_TOPS[scoreType]] },
    formatNumber,
    formatDayValue: (score) =>
      t("trends.scoreValue", {
        scoreType,
        score,
        band: t(`common.bands.${getScoreBand({ scoreType, score })}`).toLowerCase(),
      }),
    bands: listChartBands(scoreType, t),
    doses,
    warningDates: checkIns.filter(hasWarningSigns).map(({ date }) => date),
    getChartText: () => ({
      axisTitle: t("trends.axisTitles.score", { scoreType }),
      notes: [t("trends.notes.score")],
    }),
  }));
}
