import type { ReactElement } from "react";
import { View } from "react-native";

import { Z_SCORE_THRESHOLD } from "@/lib/domain/health/compareWithBaseline";
import type { Tone } from "@/lib/ui/theme/colors";
import { RADII } from "@/lib/ui/theme/metrics";
import { createStyles, useColors } from "@/lib/ui/theme/ThemeContext";

/** The z-score at each end of the track. A larger one is drawn at the end. */
const MAX_Z_SCORE = 4.5;
const MARKER_SIZE = 18;

function toPercent(zScore: number): `${number}%` {
  const clampedZScore = Math.min(Math.max(zScore, -MAX_Z_SCORE), MAX_Z_SCORE);
  return `${50 + (50 * clampedZScore) / MAX_Z_SCORE}%`;
}

/** The recent mean as a marker, on a track whose middle is the usual range. Decorative. */
export function UsualRangeGauge({ zScore, tone }: { zScore: number; tone: Tone }): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track} />
      <View style={styles.usualRange} />
      <View style={[styles.marker, { left: toPercent(zScore), backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  gauge: { height: MARKER_SIZE, marginHorizontal: MARKER_SIZE / 2, justifyContent: "center" },
  track: {
    height: 6,
    marginHorizontal: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
  usualRange: {
    position: "absolute",
    left: toPercent(-Z_SCORE_THRESHOLD),
    right: toPercent(-Z_SCORE_THRESHOLD),
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.accent.fill,
    opacity: 0.35,
  },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
