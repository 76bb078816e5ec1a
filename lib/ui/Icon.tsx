import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { getForegroundColor, type ForegroundColor } from "./theme/foregroundColor";
import { useColors } from "./theme/ThemeContext";

export type IconName = keyof typeof Ionicons.glyphMap;
export const ICON_FONT_SOURCE = Ionicons.font;

type Props = { name: IconName; size?: number; color?: ForegroundColor };

/** Decorative: the text or the control beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 20, color = "primary" }: Props): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={getForegroundColor(colors, color)} aria-hidden />;
}
