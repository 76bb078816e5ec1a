import type { ScoreBand } from "@/lib/domain/scoring/scoreBands";
import type { Tone } from "@/lib/ui/theme/colors";

const BAND_TONES: Record<ScoreBand, Tone> = {
  remission: "positive",
  mild: "caution",
  moderate: "critical",
  severe: "critical",
  active: "critical",
};

/** A day with a warning sign never gets a reassuring color, whatever its score. */
export function getBandTone(band: ScoreBand, hasWarningSigns = false): Tone {
  return hasWarningSigns ? "critical" : BAND_TONES[band];
}
