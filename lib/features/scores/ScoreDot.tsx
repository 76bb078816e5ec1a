import type { ReactElement } from "react";
import { View } from "react-native";

import { getScoreBand } from "@/lib/domain/scoring/scoreBands";
import { Text } from "@/lib/ui/Text";
import { RADII } from "@/lib/ui/theme/metrics";
import { createStyles, useColors } from "@/lib/ui/theme/ThemeContext";

import type { ScoredDay } from "./buildScoredDays";
import { getBandTone } from "./getBandTone";

/** A day's score in the color of its band, ringed for a warning sign, and dashed without a score. */
export function ScoreDot({ day: { checkIn, warningSigns } }: { day: ScoredDay }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const hasWarningSigns = warningSigns.length > 0;
  if (!checkIn)
    return <View style={[styles.dot, styles.empty, hasWarningSigns && styles.warning]} />;

  const tone = getBandTone(getScoreBand(checkIn), hasWarningSigns);
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: colors.tones[tone].tint },
        hasWarningSigns && styles.warning,
      ]}
    >
      <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.3}>
        {checkIn.score}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dot: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  empty: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
  warning: { borderWidth: 1.5, borderColor: colors.tones.critical.text },
}));
