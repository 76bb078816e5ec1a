import type { ReactElement } from "react";
import { G, Line, Text as SvgText } from "react-native-svg";

import { useColors } from "../theme/ThemeContext";
import { FONTS } from "../theme/typography";
import {
  estimateTextWidth,
  MARKER_ROW_HEIGHT,
  TICK_LABEL_GAP,
  type ChartLayout,
} from "./useChartLayout";

/** `x` is in the units of the chart's data: a point's `x`, or a bar's index. */
export type AxisLabel = { x: number; text: string };

type Props = {
  layout: ChartLayout;
  ticks: readonly { y: number; text: string }[];
  /** With `x` as an SVG coordinate. */
  xLabels: readonly AxisLabel[];
  hasGridLines: boolean;
};

export function ChartAxes({ layout, ticks, xLabels, hasGridLines }: Props): ReactElement {
  const colors = useColors();
  const { plot, fontSize } = layout;
  const right = plot.left + plot.width;
  const font = { fontFamily: FONTS.regular, fontSize, fill: colors.secondaryText };

  /** A label is centered on `x`, unless that would move it past an edge of the plot. */
  function alignLabel({ x, text }: AxisLabel): {
    x: number;
    textAnchor: "start" | "middle" | "end";
  } {
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    if (x - halfWidth < plot.left) return { x: plot.left, textAnchor: "start" };
    if (x + halfWidth > right) return { x: right, textAnchor: "end" };
    return { x, textAnchor: "middle" };
  }

  return (
    <G>
      {ticks.map(({ y, text }) => (
        <G key={y}>
          {hasGridLines && <Line x1={plot.left} x2={right} y1={y} y2={y} stroke={colors.border} />}
          <SvgText {...font} x={plot.left - TICK_LABEL_GAP} y={y + fontSize / 3} textAnchor="end">
            {text}
          </SvgText>
        </G>
      ))}
      {xLabels.map((label) => (
        <SvgText
          key={label.x}
          {...font}
          {...alignLabel(label)}
          y={plot.top + plot.height + MARKER_ROW_HEIGHT + fontSize}
        >
          {label.text}
        </SvgText>
      ))}
    </G>
  );
}
