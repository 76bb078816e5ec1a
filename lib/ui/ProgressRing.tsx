import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "./Text";
import type { Tone } from "./theme/colors";
import { useColors } from "./theme/ThemeContext";

type Props = {
  /** From 0 to 100, drawn in the middle. Null draws a dash. */
  percent: number | null;
  size?: number;
  tone?: Tone;
};

/** Decorative: its parent says the value to a screen reader. */
export function ProgressRing({ percent, size = 44, tone = "accent" }: Props): ReactElement {
  const colors = useColors();
  const strokeWidth = size / 11;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors.tones.neutral.tint} />
        {percent !== null && percent > 0 && (
          <Circle
            {...circle}
            stroke={colors.tones[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
          />
        )}
      </Svg>
      <Text
        variant="value"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {percent ?? "—"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
