import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { useColors } from "./theme/ThemeContext";

/** A line whose waves ebb away. `assets/` has the same mark for the launcher and the splash. */
const WAVE_PATH = "M15 56C20 56 21 24 29 24S36 76 45 76 51 42 59 42 64 60 71 60 78 53 85 53";

export function Logo({ size = 56 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={colors.accentFill} />
      <Path
        d={WAVE_PATH}
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
