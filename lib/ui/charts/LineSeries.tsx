import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { useColors } from "../theme/ThemeContext";
import type { LineGeometry } from "./lineGeometry";

type Props = {
  geometry: LineGeometry;
  color: string;
  isCompact: boolean;
  /** The point with the large dot. The default is the last one that has a value. */
  highlightedIndex?: number | undefined;
};

/** Up to this many points, each one gets a dot. */
const MAX_DOTTED_POINT_COUNT = 14;

export function LineSeries({ geometry, color, isCompact, highlightedIndex }: Props): ReactElement {
  const colors = useColors();
  const { linePath, positions, isolatedPositions } = geometry;
  const dots =
    isCompact || positions.length > MAX_DOTTED_POINT_COUNT
      ? isolatedPositions
      : positions.filter((position) => position !== null);
  const highlighted = positions[highlightedIndex ?? positions.findLastIndex(Boolean)];
  return (
    <G>
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={isCompact ? 1.5 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dots.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={isCompact ? 1.5 : 2.75} fill={color} />
      ))}
      {highlighted && (
        <Circle
          cx={highlighted.x}
          cy={highlighted.y}
          r={isCompact ? 3.25 : 5}
          fill={color}
          stroke={colors.surface}
          strokeWidth={isCompact ? 1 : 2}
        />
      )}
    </G>
  );
}
