import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/lib/ui/Icon";
import { Column } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { CARD_PADDING, MIN_TARGET_SIZE, RADII } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import type { MetricDay } from "./listMetricDays";

type Props = {
  day: MetricDay;
  isFirst: boolean;
  isLast: boolean;
  onPress: (() => void) | undefined;
};

/** One row of a virtualized list. Together the rows look like a card. */
export function MetricDayRow({ day, isFirst, isLast, onPress }: Props): ReactElement {
  const styles = useStyles();
  const style = [styles.row, isFirst && styles.first, isLast && styles.last];
  const content = (
    <>
      <Column gap={0} isFlexible>
        <Text>{day.dateLabel}</Text>
        {day.events !== "" && (
          <Text variant="caption" color="secondary">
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
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: MIN_TARGET_SIZE + 4,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  value: { maxWidth: "55%", textAlign: "right" },
}));
