import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

import { TYPOGRAPHY } from "../theme/typography";
import type { PlotArea } from "./plotArea";

export type ChartLayout = {
  width: number;
  height: number;
  fontSize: number;
  plot: PlotArea;
  onLayout: (event: LayoutChangeEvent) => void;
};

type ChartLayoutOptions = {
  plotHeight: number;
  /** Null for a sparkline, which has no axes. */
  tickLabels: readonly string[] | null;
};

/** Until the first layout, the SVG stretches this width to fit. */
const INITIAL_WIDTH = 320;
const MAX_FONT_SCALE = 1.4;
const CHARACTER_WIDTH_EM = 0.62;
const SPARKLINE_INSET = 4;
const PLOT_TOP = 8;
export const TICK_LABEL_GAP = 8;
/** The space between the plot and the x-axis labels, which holds the markers. */
export const MARKER_ROW_HEIGHT = 14;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_EM;
}

/** Measures the chart's width, and leaves room around the plot for its axis labels. */
export function useChartLayout({ plotHeight, tickLabels }: ChartLayoutOptions): ChartLayout {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const { fontScale } = useWindowDimensions();
  const fontSize = TYPOGRAPHY.label.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden tab reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  };

  if (!tickLabels) {
    const plot = { left: 0, top: SPARKLINE_INSET, width, height: plotHeight };
    return { width, height: plotHeight + 2 * SPARKLINE_INSET, fontSize, plot, onLayout };
  }
  const labelWidth = Math.max(...tickLabels.map((label) => estimateTextWidth(label, fontSize)));
  const left = Math.ceil(labelWidth) + TICK_LABEL_GAP;
  const plot = { left, top: PLOT_TOP, width: width - left, height: plotHeight };
  const height = PLOT_TOP + plotHeight + MARKER_ROW_HEIGHT + Math.ceil(fontSize * 1.3);
  return { width, height, fontSize, plot, onLayout };
}
