import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

type Props = { startColor: string; endColor: string };

/**
 * Fills its parent, from the top left corner toward the bottom. It must be the first child: on
 * Android, a negative `zIndex` would put it behind the parent's own background.
 */
export function GradientBackground({ startColor, endColor }: Props): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.background} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.35" y2="0.9">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: "absolute", inset: 0, pointerEvents: "none" },
});
