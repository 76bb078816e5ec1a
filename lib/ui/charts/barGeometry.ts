import { createValueScale, roundCoordinate, type PlotArea } from "./plotArea";
import type { ValueAxis } from "./valueAxis";

export type BarRectangle = { x: number; y: number; width: number; height: number };

export type BarGeometry = {
  /** The rectangle of each value, by index, and null where the value is null. */
  rectangles: (BarRectangle | null)[];
  /** The x coordinate of the center of each slot, with or without a bar. */
  centers: number[];
  slotWidth: number;
  scaleY: (value: number) => number;
};

type BarGeometryInput = {
  values: readonly (number | null)[];
  /** Must start at 0. */
  axis: ValueAxis;
  plot: PlotArea;
};

const BAR_WIDTH_FRACTION = 0.72;
const MAX_BAR_WIDTH = 32;
/** A value of 0 keeps this height, so that it differs from a missing value. */
const MIN_BAR_HEIGHT = 2;

export function buildBarGeometry({ values, axis, plot }: BarGeometryInput): BarGeometry {
  const scaleY = createValueScale(axis, plot);
  const slotWidth = plot.width / values.length;
  const width = roundCoordinate(Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH));
  const bottom = plot.top + plot.height;
  const getCenter = (index: number): number =>
    roundCoordinate(plot.left + slotWidth * (index + 0.5));

  const rectangles = values.map((value, index) => {
    if (value === null) return null;
    const y = Math.min(scaleY(value), bottom - MIN_BAR_HEIGHT);
    const x = roundCoordinate(getCenter(index) - width / 2);
    return { x, y, width, height: roundCoordinate(bottom - y) };
  });
  return { rectangles, centers: values.map((_, index) => getCenter(index)), slotWidth, scaleY };
}
