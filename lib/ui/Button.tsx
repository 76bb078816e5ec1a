import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { getForegroundColor, type ForegroundColor } from "./theme/foregroundColor";
import { MIN_TARGET_SIZE, RADII } from "./theme/metrics";
import { createStyles, useColors } from "./theme/ThemeContext";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "text" | "destructive";

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName | undefined;
  /** For a label that is ambiguous on its own, such as "Taken" in a list. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Grows to share a `Row` with its siblings. */
  isFlexible?: boolean;
};

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: "onAccent",
  secondary: "primary",
  text: "accent",
  destructive: "critical",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isPending = false,
  isFlexible = false,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      {isPending && <ActivityIndicator size="small" color={getForegroundColor(colors, color)} />}
      {icon && !isPending && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: 8 },
  destructive: { backgroundColor: colors.tones.critical.tint },
  flexible: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
