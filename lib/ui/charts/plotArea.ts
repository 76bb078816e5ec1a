import type { ValueAxis } from "./valueAxis";

/** The rectangle that holds the data, in SVG units. Axis labels lie outside it. */
export type PlotArea = { left: number; top: number; width: number; height: number };

export type Position = { x: number; y: number };

/** One decimal is finer than a pixel, and keeps the path of a long series short. */
export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** Returns the y coordinate of a value. A value outside `axis` maps to the edge of `plot`. */
export function createValueScale(axis: ValueAxis, plot: PlotArea): (value: number) => number {
  return (value) => {
    const fraction = Math.min(Math.max((value - axis.min) / (axis.max - axis.min), 0), 1);
    return roundCoordinate(plot.top + plot.height * (1 - fraction));
  };
}

/** The index of the coordinate that is closest to `target`, or -1 for no coordinates. */
export function findNearestIndex(coordinates: readonly number[], target: number): number {
  const distances = coordinates.map((coordinate) => Math.abs(coordinate - target));
  return distances.indexOf(Math.min(...distances));
}
