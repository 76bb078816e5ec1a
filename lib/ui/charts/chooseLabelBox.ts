import type { PlotArea, Position } from "./plotArea";

type Size = { width: number; height: number };

const INSET = 6;
const COLUMN_COUNT = 8;

/** The points and line segments whose bounding box overlaps `box`. */
function countCollisions(box: PlotArea, positions: readonly (Position | null)[]): number {
  return positions.filter((start, index) => {
    if (!start) return false;
    const end = positions[index + 1] ?? start;
    return (
      end.x >= box.left &&
      start.x <= box.left + box.width &&
      Math.max(start.y, end.y) >= box.top &&
      Math.min(start.y, end.y) <= box.top + box.height
    );
  }).length;
}

/** The leftmost box along the top or bottom of `area` that the line crosses least. */
export function chooseLabelBox(
  size: Size,
  area: PlotArea,
  positions: readonly (Position | null)[],
): PlotArea {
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
  const collisionCounts = boxes.map((box) => countCollisions(box, positions));
  return boxes[collisionCounts.indexOf(Math.min(...collisionCounts))] ?? area;
}
