import type { HealthMetric } from "@/lib/contracts/health";
import type { SeriesKind } from "@/lib/domain/health/comparableSeries";
import type { UsualRange } from "@/lib/domain/health/compareWithBaseline";
import { formatNumber, MISSING_VALUE } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import type { IconName } from "@/lib/ui/Icon";

/** The order in which lists show the metrics. The four that flare risk uses come first. */
export const METRIC_DISPLAY_ORDER: readonly HealthMetric[] = [
  "rhr",
  "hrv",
  "sleepMin",
  "temp",
  "hr",
  "spo2",
  "steps",
  "exerciseMin",
  "activeKcal",
];

export const METRIC_ICONS: Record<SeriesKind, IconName> = {
  rhr: "heart",
  hrv: "pulse",
  sleepMin: "moon",
  temp: "thermometer",
  skinTemp: "thermometer",
  hr: "fitness",
  spo2: "water",
  steps: "footsteps",
  exerciseMin: "bicycle",
  activeKcal: "flame",
};

const MINUTES_PER_HOUR = 60;

export function getMetricName(kind: SeriesKind, t: Translate): string {
  return t(`wearables.metrics.${kind}.name`);
}

/** Empty for steps, and for sleep, whose formatted number includes its unit. */
export function getMetricUnit(kind: SeriesKind, t: Translate): string {
  return kind === "sleepMin" || kind === "steps" ? "" : t(`wearables.metrics.${kind}.unit`);
}

function formatDuration(totalMinutes: number, t: Translate): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const minutes = roundedMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return t("wearables.duration.minutes", { minutes });
  if (minutes === 0) return t("wearables.duration.hours", { hours });
  return t("wearables.duration.hoursAndMinutes", {
    hours,
    minutes: String(minutes).padStart(2, "0"),
  });
}

function formatSignedNumber(value: number): string {
  const magnitude = Math.abs(value).toFixed(1);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? "+" : "−"}${magnitude}`;
}

/** `67`, `7 h 10`, `36.6` or, for skin temperature, `+0.3`. */
export function formatMetricNumber(kind: SeriesKind, value: number | null, t: Translate): string {
  if (value === null) return MISSING_VALUE;
  if (kind === "sleepMin") return formatDuration(value, t);
  if (kind === "skinTemp") return formatSignedNumber(value);
  if (kind === "temp") return value.toFixed(1);
  return formatNumber(value, kind === "spo2" ? 1 : 0);
}

/** `67 bpm`, `7 h 10`, `97.2%` or `8,600`. */
export function formatMetricValue(kind: SeriesKind, value: number | null, t: Translate): string {
  const number = formatMetricNumber(kind, value, t);
  const unit = getMetricUnit(kind, t);
  if (value === null || unit === "") return number;
  return kind === "spo2" ? `${number}${unit}` : `${number} ${unit}`;
}

/** The size of a change, without its sign: `6 bpm`, `45 min` or `0.3 °C`. */
export function formatMetricDifference(kind: SeriesKind, difference: number, t: Translate): string {
  return formatMetricValue(kind === "skinTemp" ? "temp" : kind, Math.abs(difference), t);
}

/** `58 to 62 bpm` */
export function formatUsualRange(kind: SeriesKind, range: UsualRange, t: Translate): string {
  return t("wearables.valueRange", {
    min: formatMetricNumber(kind, range.min, t),
    max: formatMetricValue(kind, range.max, t),
  });
}
