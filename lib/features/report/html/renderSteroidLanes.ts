import type { Medication } from "@/lib/contracts/medication";
import { listCourses, overlapsRange, type Course } from "@/lib/domain/report/medicationHistory";
import { hasSection, type ReportSource } from "@/lib/domain/report/ReportSource";
import { formatDoseAmount } from "@/lib/features/medications/describeSchedule";
import { getEarlierDate, getLaterDate, type DateRange, type LocalDate } from "@/lib/time/localDate";
import type { PlotArea } from "@/lib/ui/charts/plotArea";

import { renderPath, renderText } from "./chartParts";
import { isolateText, type HtmlContent } from "./html";
import { estimateWidth } from "./pageLayout";

/** One scheduled course of a steroid, clipped to the range. */
export type SteroidSpan = DateRange & { label: string };

export const STEROID_LANE_HEIGHT = 17;
const BAR_HEIGHT = 14;
const MIN_BAR_WIDTH = 2;
const LABEL_GAP = 5;
const LABEL_FONT_SIZE = 10;
/** Courses that overlap beyond this many share the last lane. */
const MAX_LANE_COUNT = 3;

function buildSpans(medication: Medication, course: Course, range: DateRange): SteroidSpan[] {
  const phases = course.phases.filter(
    (phase) => phase.scheduleType !== "asNeeded" && overlapsRange(phase, range),
  );
  const [first] = phases;
  const last = phases.at(-1);
  if (!first || !last) return [];
  const amounts = new Set([formatDoseAmount(first), formatDoseAmount(last)]);
  return [
    {
      startDate: getLaterDate(first.startDate, range.startDate),
      endDate: getEarlierDate(last.endDate ?? range.endDate, range.endDate),
      label: `${isolateText(medication.name)} ${[...amounts].join(" → ")}`,
    },
  ];
}

/** The steroid courses in the range, packed into lanes in which they do not overlap. */
export function listSteroidLanes(source: ReportSource): SteroidSpan[][] {
  if (!hasSection(source, "medications")) return [];
  const spans = source.medications
    .filter((medication) => medication.class === "steroid")
    .flatMap((medication) =>
      listCourses(medication).flatMap((course) => buildSpans(medication, course, source.range)),
    )
    .sort((first, second) => Date.parse(first.startDate) - Date.parse(second.startDate));

  const lanes: SteroidSpan[][] = [];
  for (const span of spans) {
    const freeLane = lanes.find((lane) => lane.every(({ endDate }) => endDate < span.startDate));
    const lane = freeLane ?? lanes[MAX_LANE_COUNT - 1];
    if (lane) lane.push(span);
    else lanes.push([span]);
  }
  return lanes;
}

/** A label goes inside its bar, or else beside it. Without room for either, the legend serves. */
export function renderSteroidLane(
  spans: readonly SteroidSpan[],
  top: number,
  plot: PlotArea,
  getX: (date: LocalDate) => number,
): HtmlContent {
  const y = top + BAR_HEIGHT - 3.5;
  let usedRight = plot.left;
  return spans.map(({ startDate, endDate, label }, index) => {
    const left = getX(startDate);
    const right = Math.max(getX(endDate), left + MIN_BAR_WIDTH);
    const nextSpan = spans[index + 1];
    const nextLeft = nextSpan ? getX(nextSpan.startDate) : plot.left + plot.width;
    const labelWidth = estimateWidth(label, LABEL_FONT_SIZE) + LABEL_GAP;
    const roomBefore = left - usedRight;
    const bar = renderPath("steroid", `M${left} ${top}H${right}v${BAR_HEIGHT}H${left}z`);

    usedRight = right;
    if (labelWidth <= right - left) return [bar, renderText(label, { x: left + LABEL_GAP, y })];
    if (labelWidth <= roomBefore)
      return [bar, renderText(label, { x: left - LABEL_GAP, y }, "end")];
    if (labelWidth > nextLeft - right) return bar;
    usedRight += labelWidth;
    return [bar, renderText(label, { x: right + LABEL_GAP, y })];
  });
}
