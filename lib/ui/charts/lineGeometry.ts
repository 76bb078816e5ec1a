import { createValueScale, roundCoordinate, type PlotArea, type Position } from "./plotArea";
import type { ValueAxis } from "./valueAxis";

/** `x` is any ascending measure, such as a day index. A null `value` breaks the line. */
export type LinePoint = { x: number; value: number | null };

export type XRange = { start: number; end: number };

export type LineGeometry = {
  /** The `d` attribute of the line, with one subpath for each run of two or more values. */
  linePath: string;
  /** The position of each point, by index, and null where its value is null. */
  positions: (Position | null)[];
  /** The points with a gap on both sides. `linePath` omits them, so each needs a dot. */
  isolatedPositions: Position[];
  scaleX: (x: number) => number;
  scaleY: (value: number) => number;
};

type LineGeometryInput = {
  points: readonly LinePoint[];
  /** The x values at the left and right edge of `plot`. An empty range maps to the center. */
  xRange: XRange;
  axis: ValueAxis;
  plot: PlotArea;
};

function splitAtGaps(positions: readonly (Position | null)[]): Position[][] {
  const runs: Position[][] = [];
  positions.forEach((position, index) => {
    if (!position) return;
    if (positions[index - 1]) runs.at(-1)?.push(position);
    else runs.push([position]);
  });
  return runs;
}

/** Turns one value a day into points whose `x` is the day index. */
export function toIndexedPoints(values: readonly (number | null)[]): LinePoint[] {
  return values.map((value, x) => ({ x, value }));
}

export function buildLineGeometry({ points, xRange, axis, plot }: LineGeometryInput): LineGeometry {
  const xSpan = xRange.end - xRange.start;
  const scaleX = (x: number): number =>
    roundCoordinate(plot.left + plot.width * (xSpan === 0 ? 0.5 : (x - xRange.start) / xSpan));
  const scaleY = createValueScale(axis, plot);

  const positions = points.map(({ x, value }) =>
    value === null ? null : { x: scaleX(x), y: scaleY(value) },
  );
  const runs = splitAtGaps(positions);
  const linePath = runs
    .filter((run) => run.length > 1)
    .map((run) => `M${run.map(({ x, y }) => `${x} ${y}`).join("L")}`)
    .join("");
  const isolatedPositions = runs.filter((run) => run.length === 1).flat();
  return { linePath, positions, isolatedPositions, scaleX, scaleY };
}

/** The `d` attribute of upward triangles with their tips at `xCoordinates` and `top`. */
export function buildMarkerPath(xCoordinates: readonly number[], top: number, size = 8): string {
  return xCoordinates.map((x) => `M${x} ${top}l${size / 2} ${size}h${-size}z`).join("");
}
