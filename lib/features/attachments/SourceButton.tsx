import type { ReactElement } from "react";

import { Icon, type IconName } from "@/lib/ui/Icon";
import { Text } from "@/lib/ui/Text";
import { RADII } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

type Props = { icon: IconName; label: string; isDisabled: boolean; onPress: () => void };

/** One of the side-by-side ways to add an attachment. */
export function SourceButton({ icon, label, isDisabled, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={22} color={isDisabled ? "secondary" : "accent"} />
      <Text variant="captionStrong" color={isDisabled ? "secondary" : "primary"} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexGrow: 1,
    minWidth: 80,
    gap: 4,
    padding: 12,
    alignItems: "center",
    borderRadius: RADII.control,
    backgroundColor: colors.control,
  },
}));
