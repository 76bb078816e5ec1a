import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { GradientBackground } from "./GradientBackground";
import { CARD_PADDING, GAP, RADII } from "./theme/metrics";
import { createStyles, useColors } from "./theme/ThemeContext";
import { Touchable } from "./Touchable";

type Props = {
  children: ReactNode;
  /** The one leading card of a screen. */
  isHero?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: (() => void) | undefined;
  accessibilityLabel?: string | undefined;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  isHero = false,
  onPress,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const content = (
    <>
      {isHero && (
        <GradientBackground startColor={colors.heroGradientStart} endColor={colors.surface} />
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: GAP,
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
}));
