import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { PeriodHeader } from "@/lib/features/doses/PeriodHeader";
import { useDoses } from "@/lib/features/doses/useDoses";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useServices } from "@/lib/features/shell/useServices";
import { formatMonth, formatWeekday, formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { addMonths, getMonthKey, getMonthRange, type LocalDate } from "@/lib/time/localDate";
import { Card } from "@/lib/ui/Card";
import { Icon, type IconName } from "@/lib/ui/Icon";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import type { Tone } from "@/lib/ui/theme/colors";
import { MIN_TARGET_SIZE, RADII } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import { buildCalendarModel, type CalendarDay, type DayState } from "./buildCalendarModel";

const MARK_SIZE = 18;
const TODAY_WIDTH = 32;
const LEGEND_STATES = ["taken", "partial", "skipped", "missed", "pending"] as const;

/** Each state has its own shape, so that the calendar does not depend on color. */
const MARKS: Record<Exclude<DayState, "empty">, { name: IconName; color: Tone }> = {
  taken: { name: "checkmark-circle", color: "positive" },
  partial: { name: "contrast", color: "caution" },
  skipped: { name: "remove", color: "neutral" },
  missed: { name: "close", color: "critical" },
  pending: { name: "ellipse-outline", color: "neutral" },
};

type Props = { medicationId: string | undefined; onOpenDay: (date: LocalDate) => void };

function DayCell({ day, onPress }: { day: CalendarDay; onPress: () => void }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const styles = useStyles();
  const { date, state, isInMonth } = day;
  if (!isInMonth) return <View style={styles.cell} />;
  return (
    <Touchable
      aria-label={`${formatWeekdayDate(date, today)}: ${t(`medications.adherence.dayStates.${state}`)}`}
      onPress={onPress}
      style={styles.cell}
    >
      {date === today && <View style={styles.today} />}
      <Text
        variant={date === today ? "captionStrong" : "caption"}
        color={date > today ? "secondary" : "primary"}
        maxFontSizeMultiplier={1.5}
      >
        {Number(date.slice(8))}
      </Text>
      <View style={styles.mark}>
        {state !== "empty" && <Icon {...MARKS[state]} size={MARK_SIZE} />}
      </View>
    </Touchable>
  );
}

export function AdherenceCalendar({ medicationId, onOpenDay }: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(getMonthKey(today));
  const { status, doses } = useDoses(getMonthRange(month), medicationId);
  const firstWeekdayIndex = useServices().deviceInfo.getFirstWeekdayIndex();
  const weeks = buildCalendarModel(month, doses, { today, firstWeekdayIndex });

  return (
    <Card style={styles.card}>
      <PeriodHeader
        title={formatMonth(month)}
        previousLabel={t("medications.adherence.previousMonth")}
        nextLabel={t("medications.adherence.nextMonth")}
        onMove={(offset) => setMonth(addMonths(month, offset))}
      />
      {status === "ready" ? (
        <Column gap={2} style={styles.grid}>
          <Row gap={0} aria-hidden>
            {weeks[0]?.map(({ date }) => (
              <Text key={date} variant="label" color="secondary" isCentered style={styles.weekday}>
                {formatWeekday(date).charAt(0)}
              </Text>
            ))}
          </Row>
          {weeks.map((days) => (
            <Row key={days[0]?.date} gap={0}>
              {days.map((day) => (
                <DayCell key={day.date} day={day} onPress={() => onOpenDay(day.date)} />
              ))}
            </Row>
          ))}
        </Column>
      ) : (
        <RangePlaceholder status={status} />
      )}
      <Row isWrapping justify="center" style={styles.legend}>
        {LEGEND_STATES.map((state) => (
          <Row key={state} gap={4}>
            <Icon {...MARKS[state]} size={14} />
            <Text variant="caption" color="secondary">
              {t(`medications.adherence.dayStates.${state}`)}
            </Text>
          </Row>
        ))}
      </Row>
      <Text variant="caption" color="secondary" isCentered>
        {t("medications.adherence.calendarHint")}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingHorizontal: 4, paddingTop: 4, gap: 8 },
  // A 360 dp screen leaves the card 318 dp, and seven 48 dp targets need 336.
  grid: { marginHorizontal: -9 },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  today: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: TODAY_WIDTH,
    borderRadius: RADII.control,
    backgroundColor: colors.tones.accent.tint,
  },
  mark: { height: MARK_SIZE + 2 },
  legend: { paddingHorizontal: 24 },
}));
