import type { PlotArea, Position } from "./plotArea";

type Size = { width: number; height: number };

const INSET = 6;
const COLUMN_COUNT = 16;
/** The least distance between a label and the center of the line. */
const CLEARANCE = 2;

/** True when the bounding box of a point or a line segment is within `CLEARANCE` of `box`. */
function hasCollision(box: PlotArea, positions: readonly (Position | null)[]): boolean {
  return positions.some((start, index) => {
    if (!start) return false;
    const end = positions[index + 1] ?? start;
    return (
      end.x >= box.left - CLEARANCE &&
      start.x <= box.left + box.width + CLEARANCE &&
      Math.max(start.y, end.y) >= box.top - CLEARANCE &&
      Math.min(start.y, end.y) <= box.top + box.height + CLEARANCE
    );
  });
}

/** The leftmost box along the top or bottom of `area` that is clear of the line, or null. */
export function chooseLabelBox(
  size: Size,
  area: PlotArea,
  positions: readonly (Position | null)[],
): PlotArea | null {
  const freeHeight = area.height - size.height;
  const padding = Math.min(freeHeight / 2, INSET / 2);
  const columnWidth = (area.width - size.width - 2 * INSET) / (COLUMN_COUNT - 1);
  const boxes = Array.from({ length: COLUMN_COUNT }, (_, column) =>
    [padding, freeHeight - padding].map((offset) => ({
      ...size,
      left: area.left + INSET + column * columnWidth,
      top: area.top + offset,
    })),
  ).flat();
  return boxes.find((box) => !hasCollision(box, positions)) ?? null;
}
