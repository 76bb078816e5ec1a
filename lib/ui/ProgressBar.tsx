import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "./theme/colors";
import { RADII } from "./theme/metrics";
import { createStyles, useColors } from "./theme/ThemeContext";

type Props = { fraction: number; label: string; tone?: Tone };

export function ProgressBar({ fraction, label, tone = "accent" }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors().tones[tone].fill;
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.control },
  bar: { height: 6, borderRadius: RADII.pill },
}));
