import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import type { Tone } from "./theme/colors";
import { RADII } from "./theme/metrics";
import { useColors } from "./theme/ThemeContext";

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors.tones[tone].tint }]}>
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADII.control, flexShrink: 1 },
});
