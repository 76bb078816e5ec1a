import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { CARD_PADDING, RADII } from "./theme/metrics";
import { createStyles } from "./theme/ThemeContext";
import { Touchable } from "./Touchable";

type Props = {
  role: "radio" | "checkbox";
  title: string;
  subtitle?: string | undefined;
  isSelected: boolean;
  onPress: () => void;
  /** Draws the row as a card of its own, outlined while selected. */
  isCard?: boolean;
};

const ICONS = {
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
} as const;

export function ChoiceRow({
  role,
  title,
  subtitle,
  isSelected,
  onPress,
  isCard = false,
}: Props): ReactElement {
  const styles = useStyles();
  const icon = (
    <Icon
      name={ICONS[role][isSelected ? "selected" : "unselected"]}
      size={24}
      color={isSelected ? "accent" : "secondary"}
    />
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={isCard && [styles.card, isSelected && styles.selectedCard]}
    >
      <ListRow title={title} subtitle={subtitle} trailing={icon} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 2,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.tones.accent.text },
}));
