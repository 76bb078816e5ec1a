import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { getForegroundColor, type ForegroundColor } from "./theme/foregroundColor";
import { useColors } from "./theme/ThemeContext";
import { TYPOGRAPHY, type TextVariant } from "./theme/typography";

type Props = TextProps & { variant?: TextVariant; color?: ForegroundColor; isCentered?: boolean };

export function Text({
  variant = "body",
  color = "primary",
  isCentered = false,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: getForegroundColor(colors, color) },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
