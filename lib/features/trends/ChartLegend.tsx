import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import type { Tone } from "@/lib/ui/theme/colors";
import { useColors } from "@/lib/ui/theme/ThemeContext";

const SHAPE_PATHS = {
  triangle: "M5 1l4 8h-8z",
  circle: "M1 5a4 4 0 1 0 8 0a4 4 0 1 0-8 0",
  square: "M3 0h4q3 0 3 3v4q0 3-3 3h-4q-3 0-3-3v-4q0-3 3-3",
};

export type LegendEntry = { shape: keyof typeof SHAPE_PATHS; tone: Tone; label: string };

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactElement | null {
  const colors = useColors();
  if (entries.length === 0) return null;
  return (
    <View style={styles.legend}>
      {entries.map(({ shape, tone, label }) => (
        <Row key={label} gap={6} style={styles.shrinking}>
          <Svg width={10} height={10}>
            <Path d={SHAPE_PATHS[shape]} fill={colors.tones[tone].fill} />
          </Svg>
          <Text variant="label" color="secondary" style={styles.shrinking}>
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
  shrinking: { flexShrink: 1 },
});
