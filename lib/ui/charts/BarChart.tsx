import type { ReactElement } from "react";
import { Line, Rect } from "react-native-svg";

import type { Tone } from "../theme/colors";
import { useColors } from "../theme/ThemeContext";
import { buildBarGeometry } from "./barGeometry";
import { ChartAxes, type AxisLabel } from "./ChartAxes";
import { ChartFrame, type Readout } from "./ChartFrame";
import { useChartLayout } from "./useChartLayout";
import { useChartSelection } from "./useChartSelection";
import { buildValueAxis } from "./valueAxis";

/** A null `value` leaves its slot empty. */
export type Bar = { value: number | null; tone: Tone };

export type BarChartLabels = {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  unitLabel: string;
  /** With the index of a bar as `x`. */
  xLabels: readonly AxisLabel[];
  formatTick: (value: number) => string;
  /** Called for the touched bar only. */
  describeBar: (index: number) => Readout;
};

type Props = { bars: readonly Bar[]; labels: BarChartLabels; plotHeight?: number };

const MAX_CORNER_RADIUS = 4;
const UNSELECTED_OPACITY = 0.45;

export function BarChart({ bars, labels, plotHeight = 104 }: Props): ReactElement {
  const colors = useColors();
  const values = bars.map(({ value }) => value);
  const axis = buildValueAxis(values, { includedValues: [0] });
  const tickLabels = axis.ticks.map((tick) => labels.formatTick(tick));
  const layout = useChartLayout({ plotHeight, tickLabels });
  const { plot } = layout;
  const { rectangles, centers, scaleY } = buildBarGeometry({ values, axis, plot });
  const { selection, onTouch } = useChartSelection(centers, labels.describeBar);

  return (
    <ChartFrame
      layout={layout}
      summary={labels.summary}
      unitLabel={labels.unitLabel}
      selection={selection}
      onTouch={onTouch}
    >
      <ChartAxes
        layout={layout}
        ticks={axis.ticks.map((tick) => ({ y: scaleY(tick), text: labels.formatTick(tick) }))}
        xLabels={labels.xLabels.map(({ x, text }) => ({ x: centers[x] ?? plot.left, text }))}
        hasGridLines
      />
      {selection && (
        <Line
          x1={selection.x}
          x2={selection.x}
          y1={0}
          y2={plot.top + plot.height}
          stroke={colors.outline}
        />
      )}
      {bars.map(({ tone }, index) => {
        const rectangle = rectangles[index];
        if (!rectangle) return null;
        return (
          <Rect
            key={index}
            {...rectangle}
            rx={Math.min(rectangle.width / 3, MAX_CORNER_RADIUS)}
            fill={colors.tones[tone].fill}
            fillOpacity={selection && index !== selection.index ? UNSELECTED_OPACITY : 1}
          />
        );
      })}
    </ChartFrame>
  );
}
