import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ScoredDay } from "@/lib/features/scores/buildScoredDays";
import { describeScoredDay } from "@/lib/features/scores/describeScoredDay";
import { ScoreDot } from "@/lib/features/scores/ScoreDot";
import { useToday } from "@/lib/features/shell/storeHooks";
import { formatWeekday } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Text } from "@/lib/ui/Text";
import { Touchable } from "@/lib/ui/Touchable";

type Props = { week: ScoredDay[]; onOpenDay: (day: ScoredDay) => void };

export function WeekStrip({ week, onOpenDay }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  return (
    <View style={styles.strip}>
      {week.map((day) => (
        <Touchable
          key={day.date}
          aria-label={describeScoredDay(day, today, t)}
          onPress={() => onOpenDay(day)}
          style={styles.day}
        >
          <Text
            variant={day.date === today ? "labelStrong" : "label"}
            color={day.date === today ? "primary" : "secondary"}
          >
            {formatWeekday(day.date).charAt(0)}
          </Text>
          <ScoreDot day={day} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The strip reaches into the card's padding, which makes each of the seven targets wider.
  strip: { flexDirection: "row", marginHorizontal: -8 },
  day: { flex: 1, gap: 4, alignItems: "center" },
});
