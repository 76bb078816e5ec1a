import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { useColors } from "../theme/ThemeContext";
import type { LineGeometry } from "./lineGeometry";

type Props = {
  geometry: LineGeometry;
  color: string;
  isCompact: boolean;
  isScatter: boolean;
  alertIndexes: readonly number[];
  /** The point with the large dot. The default is the last one that has a value. */
  highlightedIndex?: number | undefined;
};

/** Up to this many points, each one gets a dot. */
const MAX_DOTTED_POINT_COUNT = 14;

export function LineSeries({
  geometry,
  color,
  isCompact,
  isScatter,
  alertIndexes,
  highlightedIndex,
}: Props): ReactElement {
  const colors = useColors();
  const { linePath, positions, isolatedPositions } = geometry;
  const dotsEveryPoint = isScatter || (!isCompact && positions.length <= MAX_DOTTED_POINT_COUNT);
  const dots = dotsEveryPoint ? positions : isolatedPositions;
  const dotRadius = isCompact ? 1.5 : 2.5;
  const alertColor = colors.tones.critical.fill;
  const largeDotIndex = highlightedIndex ?? positions.findLastIndex(Boolean);
  const largeDot = positions[largeDotIndex];
  return (
    <G>
      {!isScatter && (
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={isCompact ? 1.5 : 2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {dots.map(
        (dot, index) =>
          dot && <Circle key={index} cx={dot.x} cy={dot.y} r={dotRadius} fill={color} />,
      )}
      {largeDot && (
        <Circle
          cx={largeDot.x}
          cy={largeDot.y}
          r={2 * dotRadius}
          fill={alertIndexes.includes(largeDotIndex) ? alertColor : color}
          stroke={colors.surface}
          strokeWidth={isCompact ? 1 : 2}
        />
      )}
      {alertIndexes.map((index) => {
        const dot = positions[index];
        return dot && <Circle key={index} cx={dot.x} cy={dot.y} r={4} fill={alertColor} />;
      })}
    </G>
  );
}
