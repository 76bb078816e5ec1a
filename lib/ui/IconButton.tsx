import type { ReactElement } from "react";

import { Icon, type IconName } from "./Icon";
import type { ForegroundColor } from "./theme/foregroundColor";
import { MIN_TARGET_SIZE, RADII } from "./theme/metrics";
import { createStyles } from "./theme/ThemeContext";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "plain" | "circle" | "control" | "primary";
  color?: ForegroundColor;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = "primary",
  isDisabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  plain: {},
  circle: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  control: { borderRadius: RADII.control, backgroundColor: colors.control },
  primary: { borderRadius: RADII.pill, backgroundColor: colors.accentFill },
  disabled: { opacity: 0.35 },
}));
