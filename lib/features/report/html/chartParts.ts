import { formatFullDate, formatMonthDay } from "@/lib/i18n/format";
import { addDays, countDays, type DateRange } from "@/lib/time/localDate";
import type { BarRectangle } from "@/lib/ui/charts/barGeometry";
import type { LineGeometry } from "@/lib/ui/charts/lineGeometry";
import type { PlotArea, Position } from "@/lib/ui/charts/plotArea";

import { html, type Html, type HtmlContent } from "./html";

export type TextAnchor = "start" | "middle" | "end";

const TICK_LABEL_GAP = 6;
/** Moves a baseline down so that the text is centered on a coordinate. */
export const TEXT_CENTER_OFFSET = 3.5;
const YEAR_DAY_COUNT = 365;

export function renderSvg(width: number, height: number, content: HtmlContent): Html {
  return html`<svg viewBox="0 0 ${width} ${height}" height="${height}">${content}</svg>`;
}

export function renderText(text: string, { x, y }: Position, anchor: TextAnchor = "start"): Html {
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

export function renderPath(className: string, path: string): Html {
  return html`<path class="${className}" d="${path}" />`;
}

/** A horizontal line across `plot`, labeled on its left. The bottom line is the darker axis. */
export function renderTick(label: string, y: number, plot: PlotArea): HtmlContent {
  return [
    renderPath(y === plot.top + plot.height ? "axis" : "grid", `M${plot.left} ${y}h${plot.width}`),
    renderText(label, { x: plot.left - TICK_LABEL_GAP, y: y + TEXT_CENTER_OFFSET }, "end"),
  ];
}

/** Up to `labelCount` dates at equal steps, from the first day of `range` to the last. */
export function renderDateLabels(
  range: DateRange,
  labelCount: number,
  getPosition: (dayIndex: number) => Position,
): Html[] {
  const lastIndex = countDays(range) - 1;
  const stepCount = Math.min(labelCount - 1, lastIndex);
  const formatDate = lastIndex >= YEAR_DAY_COUNT - 1 ? formatFullDate : formatMonthDay;
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const dayIndex = step === 0 ? 0 : Math.round((lastIndex * step) / stepCount);
    const edgeAnchor = step === 0 ? "start" : "end";
    const isCentered = stepCount === 0 || (step > 0 && step < stepCount);
    const text = formatDate(addDays(range.startDate, dayIndex));
    return renderText(text, getPosition(dayIndex), isCentered ? "middle" : edgeAnchor);
  });
}

/** A line with a dot for each point between two gaps, or for every point if `hasDots`. */
export function renderLine(
  geometry: LineGeometry,
  { isFaint = false, hasDots = false } = {},
): HtmlContent {
  const className = isFaint ? "line faint" : "line";
  const dots = hasDots ? geometry.positions : geometry.isolatedPositions;
  return [
    renderPath(className, geometry.linePath),
    renderPath(
      `${className} dots`,
      dots.map((dot) => (dot ? `M${dot.x} ${dot.y}h0` : "")).join(""),
    ),
  ];
}

export function renderBars(rectangles: readonly (BarRectangle | null)[], isFaint = false): Html {
  const subpaths = rectangles.map((bar) =>
    bar ? `M${bar.x} ${bar.y}h${bar.width}v${bar.height}h${-bar.width}z` : "",
  );
  return renderPath(isFaint ? "bars faint" : "bars", subpaths.join(""));
}
