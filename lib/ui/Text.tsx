import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { getForegroundColor, type ForegroundColor } from "./theme/foregroundColor";
import { useColors } from "./theme/ThemeContext";
import { TYPOGRAPHY, type TextVariant } from "./theme/typography";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
  "aria-live"?: "polite" | "assertive";
};

export function Text({
  variant = "body",
  color = "primary",
  isCentered = false,
  "aria-live": liveRegion,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      style={[
        TYPOGRAPHY[variant],
        { color: getForegroundColor(colors, color) },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
