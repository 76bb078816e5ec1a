import type { ReactElement } from "react";
import { View } from "react-native";
import { Line, Path } from "react-native-svg";

import type { Tone } from "../theme/colors";
import { useColors } from "../theme/ThemeContext";
import { ChartAxes, type AxisLabel } from "./ChartAxes";
import { ChartBands, type ChartBand } from "./ChartBands";
import { ChartCanvas, ChartFrame, type Readout } from "./ChartFrame";
import { buildLineGeometry, buildMarkerPath, type LinePoint, type XRange } from "./lineGeometry";
import { LineSeries } from "./LineSeries";
import { useChartLayout } from "./useChartLayout";
import { useChartSelection } from "./useChartSelection";
import { buildValueAxis, type ValueAxisOptions } from "./valueAxis";

/** The axes and the text of a full chart. */
export type LineChartLabels = {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  unitLabel: string;
  xLabels: readonly AxisLabel[];
  formatTick: (value: number) => string;
  /** Called for the touched point only. */
  describePoint: (index: number) => Readout;
};

export type LineChartProps = {
  /** In ascending order of `x`, which need not be evenly spaced. */
  points: readonly LinePoint[];
  /** The default runs from the first point to the last. */
  xRange?: XRange;
  axisOptions?: ValueAxisOptions;
  bands?: readonly ChartBand[];
  /** The `x` of each event to mark under the plot, such as a dose. */
  markers?: readonly number[];
  /** The points that get a dot in the critical color. */
  alertIndexes?: readonly number[];
  /** Draws dots without a line, for values with nothing between them, such as yes and no. */
  isScatter?: boolean;
  tone?: Tone;
  plotHeight?: number;
  /** Without labels the chart is a sparkline: no axes, no touch, and hidden from screen readers. */
  labels?: LineChartLabels;
};

const DEFAULT_PLOT_HEIGHT = 132;
const SPARKLINE_PLOT_HEIGHT = 32;
/** Keeps the dots of the first and last point inside the plot. */
const POINT_INSET = 6;

export function LineChart({
  points,
  xRange = { start: points[0]?.x ?? 0, end: points.at(-1)?.x ?? 0 },
  axisOptions,
  bands = [],
  markers = [],
  alertIndexes = [],
  isScatter = false,
  tone = "accent",
  labels,
  plotHeight = labels ? DEFAULT_PLOT_HEIGHT : SPARKLINE_PLOT_HEIGHT,
}: LineChartProps): ReactElement {
  const colors = useColors();
  const values = points.map(({ value }) => value);
  const axis = buildValueAxis(values, axisOptions);
  const tickLabels = labels ? axis.ticks.map((tick) => labels.formatTick(tick)) : null;
  const layout = useChartLayout({ plotHeight, tickLabels });
  const { left, top, width, height } = layout.plot;
  const plot = { left: left + POINT_INSET, top, width: width - 2 * POINT_INSET, height };
  const geometry = buildLineGeometry({ points, xRange, axis, plot });
  const { scaleX, scaleY } = geometry;
  const xCoordinates = labels ? points.map(({ x }) => scaleX(x)) : [];
  const { selection, onTouch } = useChartSelection(xCoordinates, labels?.describePoint);
  const series = { geometry, color: colors.tones[tone].text, isScatter, alertIndexes };

  if (!labels) {
    return (
      <View aria-hidden onLayout={layout.onLayout} style={{ pointerEvents: "none" }}>
        <ChartCanvas layout={layout}>
          <ChartBands layout={layout} bands={bands} geometry={geometry} />
          <LineSeries {...series} isCompact />
        </ChartCanvas>
      </View>
    );
  }

  return (
    <ChartFrame
      layout={layout}
      summary={labels.summary}
      unitLabel={labels.unitLabel}
      selection={selection}
      onTouch={onTouch}
    >
      <ChartBands layout={layout} bands={bands} geometry={geometry} />
      <ChartAxes
        layout={layout}
        ticks={axis.ticks.map((tick) => ({ y: scaleY(tick), text: labels.formatTick(tick) }))}
        xLabels={labels.xLabels.map(({ x, text }) => ({ x: scaleX(x), text }))}
        hasGridLines={bands.length < 2}
      />
      <Path
        d={buildMarkerPath(markers.map(scaleX), top + height + 3)}
        fill={colors.tones.biologic.fill}
      />
      {selection && (
        <Line x1={selection.x} x2={selection.x} y1={0} y2={top + height} stroke={colors.outline} />
      )}
      <LineSeries {...series} isCompact={false} highlightedIndex={selection?.index} />
    </ChartFrame>
  );
}
