import type { CheckIn, StoolEntry } from "@/lib/contracts/checkIn";
import type { HealthSample, WearableLink } from "@/lib/contracts/health";
import type { BaselineComparison } from "@/lib/domain/health/compareWithBaseline";
import {
  countDaysUntilComparable,
  MAX_DAYS_UNTIL_COMPARABLE,
} from "@/lib/domain/health/countDaysUntilComparable";
import { filterGrantedSamples } from "@/lib/domain/health/filterGrantedSamples";
import {
  analyzeFlareRisk,
  FLARE_METRICS,
  type FlareMetric,
  type FlareRiskAnalysis,
  type RiskLevel,
} from "@/lib/domain/insights/assessFlareRisk";
import type { ScoreTrend } from "@/lib/domain/insights/assessScoreTrend";
import { findWarningDay, type WarningDay } from "@/lib/domain/scoring/findWarningDay";
import { getBandTone } from "@/lib/features/scores/getBandTone";
import type { Translate } from "@/lib/i18n/translate";
import type { LocalDate } from "@/lib/time/localDate";
import type { Tone } from "@/lib/ui/theme/colors";

import {
  describeAdverseChanges,
  describeNoChange,
  describeScore,
  describeTypicalMetrics,
  describeWarningSign,
  type Finding,
} from "./describeFindings";

/** What the pill says. The last two replace a level that would reassure beside symptoms. */
export type FlareRiskStatus = RiskLevel | "mildScore" | "warningSign";

export type MetricModel = BaselineComparison & {
  remainingDayCount: number;
  /** From 0 without a sample to 1 with a z-score. */
  progress: number;
};

export type FlareRiskModel = {
  status: FlareRiskStatus;
  /** The tone of the icon, which follows the score band while there is not enough data. */
  tone: Tone;
  findings: Finding[];
  /** The progress of the most complete metric, while data is arriving and none has a z-score. */
  progress: number | null;
  scoreTrend: ScoreTrend | null;
  warningDay: WarningDay | null;
  isLinked: boolean;
  /** The granted metrics only. */
  metrics: MetricModel[];
  deniedMetrics: FlareMetric[];
};

/** The records cover the comparison window that ends on `date`, and `getRecentEntryRange`. */
export type FlareRiskRecords = {
  date: LocalDate;
  checkIns: readonly CheckIn[];
  stoolEntries: readonly StoolEntry[];
  healthSamples: readonly HealthSample[];
  wearableLink: WearableLink | null;
};

export const STATUS_TONES: Record<FlareRiskStatus, Tone> = {
  insufficientData: "neutral",
  low: "positive",
  watch: "caution",
  mildScore: "caution",
  elevated: "critical",
  warningSign: "critical",
};

function getStatus(analysis: FlareRiskAnalysis, hasWarningSigns: boolean): FlareRiskStatus {
  const { riskLevel, scoreTrend } = analysis;
  if (hasWarningSigns && riskLevel !== "elevated") return "warningSign";
  return riskLevel === "low" && scoreTrend?.band === "mild" ? "mildScore" : riskLevel;
}

function getTone(status: FlareRiskStatus, scoreTrend: ScoreTrend | null): Tone {
  const followsBand =
    status === "insufficientData" && scoreTrend && scoreTrend.band !== "remission";
  return followsBand ? getBandTone(scoreTrend.band) : STATUS_TONES[status];
}

type ModelFacts = Omit<FlareRiskModel, "findings">;

function describeMissingData(facts: ModelFacts, t: Translate): string {
  if (!facts.isLinked) {
    return t(`flareRisk.findings.${facts.scoreTrend ? "notLinked" : "notLinkedOrCheckedIn"}`);
  }
  if (facts.metrics.length === 0) return t("flareRisk.findings.notGranted");
  if (facts.progress === null) return t("flareRisk.findings.noSamples");
  const count = Math.min(...facts.metrics.map((metric) => metric.remainingDayCount));
  return t("flareRisk.findings.collecting", { count });
}

function listFindings(facts: ModelFacts, analysis: FlareRiskAnalysis, t: Translate): Finding[] {
  const { status, scoreTrend } = facts;
  const findings = status === "warningSign" ? [describeWarningSign(t)] : [];
  if (scoreTrend && (scoreTrend.band !== "remission" || status === "insufficientData")) {
    findings.push(describeScore(scoreTrend, t));
  }
  findings.push(...describeAdverseChanges(analysis, t));

  if (status === "insufficientData") findings.push({ text: describeMissingData(facts, t) });
  if (status === "low") findings.push(describeNoChange(analysis, t));
  if (status === "watch") findings.push(...describeTypicalMetrics(analysis, t));
  if ((status === "low" || status === "watch") && !scoreTrend) {
    findings.push({ text: t("flareRisk.findings.noCheckIn") });
  }
  return findings;
}

export function buildFlareRiskModel(records: FlareRiskRecords, t: Translate): FlareRiskModel {
  const { date, checkIns, wearableLink } = records;
  const healthSamples = filterGrantedSamples(records.healthSamples, wearableLink);
  const analysis = analyzeFlareRisk({ date, checkIns, healthSamples });
  const { scoreTrend } = analysis;
  const warningDay = findWarningDay(date, checkIns, records.stoolEntries);
  const status = getStatus(analysis, warningDay !== null);

  const grantedMetrics = wearableLink?.grantedMetrics ?? [];
  const metrics = analysis.comparisons
    .filter(({ metric }) => grantedMetrics.includes(metric))
    .map((comparison) => {
      const remainingDayCount = countDaysUntilComparable(healthSamples, comparison.metric, date);
      const progress = 1 - remainingDayCount / MAX_DAYS_UNTIL_COMPARABLE;
      return { ...comparison, remainingDayCount, progress };
    });
  const bestProgress = Math.max(0, ...metrics.map(({ progress }) => progress));

  const facts: ModelFacts = {
    status,
    tone: getTone(status, scoreTrend),
    progress: status === "insufficientData" && bestProgress > 0 ? bestProgress : null,
    scoreTrend,
    warningDay,
    isLinked: wearableLink !== null,
    metrics,
    deniedMetrics: FLARE_METRICS.filter((metric) => !grantedMetrics.includes(metric)),
  };
  return { ...facts, findings: listFindings(facts, analysis, t) };
}
