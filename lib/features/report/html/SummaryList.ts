import type { Translate } from "@/lib/i18n/translate";

import { html, type Html } from "./html";
import {
  CELL_PADDING,
  CONTENT_WIDTH,
  estimateHeight,
  HALF_WIDTH,
  HEADING_HEIGHT,
  LINE_HEIGHT,
} from "./pageLayout";
import { renderHeading, renderMuted, renderName, renderTable, type Column } from "./renderTable";

/** Printed in this order. A cell is data, not markup, so that its height can be estimated. */
export type SummaryCell = { strong?: string; text?: string; muted?: string };

export type SummaryList = {
  title: string;
  emptyText?: string;
  columns: Column[];
  rows: SummaryCell[][];
};

/** The first `visibleCount` rows are on page one, and the rest start on page 2. */
export type FittedList = SummaryList & { visibleCount: number };

const ROW_SPACING = 2 * CELL_PADDING.vertical + 1;

function estimateRowHeight(row: SummaryCell[], columns: Column[], width: number): number {
  const cellHeights = row.map(({ strong, text, muted }, index) => {
    const cellWidth = (width * (columns[index]?.share ?? 0)) / 100 - CELL_PADDING.right;
    return estimateHeight([strong, text, muted].join(" ").trim(), cellWidth);
  });
  return Math.max(...cellHeights) + ROW_SPACING;
}

function estimateListHeight(list: FittedList, width: number): number {
  const { columns, rows, visibleCount } = list;
  const singleLineHeight = LINE_HEIGHT + ROW_SPACING;
  const hasHeader = visibleCount > 0 && columns.some(({ label }) => label !== undefined);
  const hasClosingLine = rows.length === 0 || visibleCount < rows.length;
  return rows
    .slice(0, visibleCount)
    .reduce(
      (height, row) => height + estimateRowHeight(row, columns, width),
      HEADING_HEIGHT + (Number(hasHeader) + Number(hasClosingLine)) * singleLineHeight,
    );
}

/**
 * Gives each list one more row in turn, until `maxHeight` is used. Each element of `bands` holds
 * one list, or two that stand side by side.
 */
export function fitLists(bands: readonly SummaryList[][], maxHeight: number): FittedList[][] {
  const fittedBands = bands.map((band) => band.map((list) => ({ ...list, visibleCount: 0 })));
  const estimateBandHeight = (band: FittedList[]): number =>
    Math.max(
      0,
      ...band.map((list) => estimateListHeight(list, band.length > 1 ? HALF_WIDTH : CONTENT_WIDTH)),
    );

  function tryAddRow(list: FittedList): boolean {
    if (list.visibleCount === list.rows.length) return false;
    list.visibleCount += 1;
    const height = fittedBands.reduce((sum, band) => sum + estimateBandHeight(band), 0);
    if (height > maxHeight) list.visibleCount -= 1;
    return height <= maxHeight;
  }

  let growingLists = fittedBands.flat();
  while (growingLists.length > 0) growingLists = growingLists.filter(tryAddRow);
  return fittedBands;
}

function renderCell({ strong, text, muted }: SummaryCell): Html {
  return html`${strong && renderName(strong)} ${text && html`<bdi>${text}</bdi>`}
  ${muted && renderMuted(muted)}`;
}

function renderRows(columns: Column[], rows: SummaryCell[][]): Html {
  return renderTable(
    columns,
    rows.map((row) => row.map(renderCell)),
  );
}

export function renderVisibleRows(list: FittedList, t: Translate): Html {
  const { title, emptyText, columns, rows, visibleCount } = list;
  const count = rows.length - visibleCount;
  const closingLine = count > 0 ? t("report.pdf.more", { count }) : rows.length === 0 && emptyText;
  return html`<section>
    ${renderHeading(title)} ${visibleCount > 0 && renderRows(columns, rows.slice(0, visibleCount))}
    ${closingLine && html`<p class="more muted">${closingLine}</p>`}
  </section>`;
}

export function renderRemainingRows(list: FittedList, t: Translate): Html | null {
  const { title, columns, rows, visibleCount } = list;
  if (visibleCount === rows.length) return null;
  return html`<section>
    ${renderHeading(t("report.pdf.continued", { title }))}
    ${renderRows(columns, rows.slice(visibleCount))}
  </section>`;
}
