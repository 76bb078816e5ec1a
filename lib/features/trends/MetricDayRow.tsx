import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/lib/ui/Icon";
import { Column } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { MIN_TARGET_SIZE } from "@/lib/ui/theme/metrics";
import { Touchable } from "@/lib/ui/Touchable";

import type { MetricDay } from "./listMetricDays";

type Props = { day: MetricDay; onPress: (() => void) | undefined };

export function MetricDayRow({ day, onPress }: Props): ReactElement {
  const label = [day.dateLabel, day.value, day.events].filter(Boolean).join(", ");
  const content = (
    <>
      <Column gap={0} isFlexible>
        <Text>{day.dateLabel}</Text>
        {day.events !== "" && (
          <Text variant="caption" color={day.hasWarningSign ? "critical" : "secondary"}>
            {day.events}
          </Text>
        )}
      </Column>
      <Text variant="bodyStrong" style={styles.value}>
        {day.value}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 8,
  },
  value: { maxWidth: "55%", textAlign: "right" },
});
