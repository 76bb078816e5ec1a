import { useState, type ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { SwipeListView, type SwipeRow } from "react-native-swipe-list-view";

import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Icon, type IconName } from "@/lib/ui/Icon";
import { Text } from "@/lib/ui/Text";
import { RADII } from "@/lib/ui/theme/metrics";
import { createStyles, useColors } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import { MedicationCard } from "./MedicationCard";
import { useMedicationActions } from "./useMedicationActions";

const ACTION_WIDTH = 72;
const ACTION_GAP = 8;
const SWIPE_THRESHOLD = 10;

type SwipeActionProps = {
  icon: IconName;
  label: string;
  tone: "accent" | "critical";
  onPress: () => void;
};

function SwipeAction({ icon, label, tone, onPress }: SwipeActionProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

type Props = {
  states: MedicationState[];
  header: ReactElement;
  footer: ReactElement | null;
  contentStyle: StyleProp<ViewStyle>;
  onOpen: (medicationId: string) => void;
  onEdit: (medicationId: string) => void;
};

/** The swipe actions are hidden from screen readers. A medication's own screen has them too. */
export function MedicationList({
  states,
  header,
  footer,
  contentStyle,
  onOpen,
  onEdit,
}: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { onDelete } = useMedicationActions();
  const [isSwiping, setIsSwiping] = useState(false);

  function pressCard(medicationId: string, row: SwipeRow<MedicationState> | undefined): void {
    if (isSwiping) return;
    if (row?.isOpen) row.closeRow();
    else onOpen(medicationId);
  }

  return (
    <SwipeListView
      data={states}
      keyExtractor={({ medication }) => medication.id}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={contentStyle}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      restDisplacementThreshold={1}
      restSpeedThreshold={10}
      directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
      rightOpenValue={-2 * (ACTION_WIDTH + ACTION_GAP)}
      swipeGestureBegan={() => setIsSwiping(true)}
      onRowDidOpen={() => setIsSwiping(false)}
      onRowDidClose={() => setIsSwiping(false)}
      renderItem={({ item }, rows) => (
        <View style={styles.row}>
          <MedicationCard
            state={item}
            onPress={() => pressCard(item.medication.id, rows[item.medication.id])}
          />
        </View>
      )}
      renderHiddenItem={({ item }, rows) => {
        const { id } = item.medication;
        const closeRowThen = (runAction: () => void) => (): void => {
          rows[id]?.closeRow();
          runAction();
        };
        return (
          <View aria-hidden style={styles.actions}>
            <SwipeAction
              icon="create-outline"
              label={t("common.edit")}
              tone="accent"
              onPress={closeRowThen(() => onEdit(id))}
            />
            <SwipeAction
              icon="trash-outline"
              label={t("common.delete")}
              tone="critical"
              onPress={closeRowThen(() => onDelete(item))}
            />
          </View>
        );
      }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // Opaque, so that the actions do not show through a pressed card.
  row: { borderRadius: RADII.card, backgroundColor: colors.background },
  actions: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: ACTION_GAP,
    padding: 1,
  },
  action: {
    width: ACTION_WIDTH,
    gap: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
  },
}));
