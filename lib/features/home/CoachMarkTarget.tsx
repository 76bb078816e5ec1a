import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { CARD_PADDING, MIN_TARGET_SIZE, RADII } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import { COACH_MARK_IDS, type CoachMarkId, type CoachMarks } from "./useCoachMarks";

function CoachMark({
  id,
  markSeen,
}: { id: CoachMarkId } & Pick<CoachMarks, "markSeen">): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const step = COACH_MARK_IDS.indexOf(id) + 1;
  const isLast = step === COACH_MARK_IDS.length;
  return (
    <Column gap={4} aria-live="polite" style={styles.bubble}>
      <View style={styles.pointer} />
      <Text variant="heading" color="onAccent" role="heading">
        {t(`home.coach.${id}.title`)}
      </Text>
      <Text color="onAccent">{t(`home.coach.${id}.text`)}</Text>
      <Row gap={4} justify="flex-end" isWrapping style={styles.buttons}>
        <Text variant="caption" color="onAccent" style={styles.progress}>
          {t("home.coach.progress", { step, count: COACH_MARK_IDS.length })}
        </Text>
        {!isLast && (
          <Touchable onPress={() => markSeen(COACH_MARK_IDS)} style={styles.button}>
            <Text variant="bodyStrong" color="onAccent">
              {t("home.coach.skip")}
            </Text>
          </Touchable>
        )}
        <Touchable onPress={() => markSeen([id])} style={[styles.button, styles.nextButton]}>
          <Text variant="bodyStrong" style={styles.nextLabel}>
            {t(isLast ? "common.done" : "home.coach.next")}
          </Text>
        </Touchable>
      </Row>
    </Column>
  );
}

type Props = {
  id: CoachMarkId;
  coachMarks: CoachMarks;
  /** Receives the card's offset in the scroll view when its coach mark appears. */
  onShow: (offset: number) => void;
  children: ReactNode;
};

/** A card of Home. It has its coach mark beneath it, or is dimmed while another card has one. */
export function CoachMarkTarget({ id, coachMarks, onShow, children }: Props): ReactElement {
  const styles = useStyles();
  const { activeId, markSeen } = coachMarks;
  const isActive = id === activeId;
  return (
    <Column
      gap={14}
      onLayout={({ nativeEvent }) => isActive && onShow(nativeEvent.layout.y)}
      style={activeId !== undefined && !isActive && styles.dimmed}
    >
      {children}
      {isActive && <CoachMark id={id} markSeen={markSeen} />}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  dimmed: { opacity: 0.35 },
  bubble: {
    marginHorizontal: 12,
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.accentFill,
  },
  pointer: {
    position: "absolute",
    top: -7,
    left: 44,
    width: 16,
    height: 16,
    borderRadius: 2,
    transform: [{ rotate: "45deg" }],
    backgroundColor: colors.accentFill,
  },
  buttons: { marginTop: 6 },
  progress: { flexGrow: 1 },
  button: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 18,
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  nextButton: { backgroundColor: colors.onAccent },
  nextLabel: { color: colors.accentFill },
}));
