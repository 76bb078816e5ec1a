import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { MIN_TARGET_SIZE, RADII } from "./theme/metrics";
import { createStyles } from "./theme/ThemeContext";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress: () => void;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onAccent" : "primary";
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: "100%",
    paddingVertical: 5,
    justifyContent: "center",
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
