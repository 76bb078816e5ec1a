import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";

import {
  CELL_PADDING,
  CONTENT_WIDTH,
  estimateHeight,
  HALF_WIDTH,
  HEADING_HEIGHT,
  LINE_HEIGHT,
} from "./pageLayout";
import type { Column } from "./renderTable";

/** Printed in this order. A cell is data, not markup, so that its height can be estimated. */
export type SummaryCell = { strong?: string; text?: string; muted?: string };

export type SummaryList = {
  title: string;
  emptyText?: string;
  columns: Column[];
  rows: SummaryCell[][];
  /** The rows that get space on page one before the others do. They keep their print order. */
  priorityRows?: SummaryCell[][];
};

/** The lists of page one. A list is absent when its section is not selected. */
export type SummaryLists<List = SummaryList> = {
  treatment: List | undefined;
  /** Stands beside `warnings`. */
  labs: List | undefined;
  warnings: List;
  questions: List | undefined;
};

/** `visibleRows` are on page one, and the other rows start on page 2. */
export type FittedList = SummaryList & { visibleRows: SummaryCell[][] };

const ROW_SPACING = 2 * CELL_PADDING.vertical + 1;
/** Every list gets up to each of these row counts before any list gets more. */
const ROW_COUNT_STEPS = [1, 2, 3, 6, Infinity];

function estimateRowHeight(row: SummaryCell[], columns: Column[], width: number): number {
  const cellHeights = row.map(({ strong, text, muted }, index) => {
    const cellWidth = (width * (columns[index]?.share ?? 0)) / 100 - CELL_PADDING.right;
    return estimateHeight([strong, text, muted].join(" ").trim(), cellWidth);
  });
  return Math.max(...cellHeights) + ROW_SPACING;
}

function estimateListHeight(list: FittedList | undefined, width = CONTENT_WIDTH): number {
  if (!list) return 0;
  const { columns, rows, visibleRows } = list;
  const hasHeader = visibleRows.length > 0 && columns.some(({ label }) => label !== undefined);
  const hasClosingLine = rows.length === 0 || visibleRows.length < rows.length;
  const singleLineCount = Number(hasHeader) + Number(hasClosingLine);
  const rowHeights = visibleRows.map((row) => estimateRowHeight(row, columns, width));
  return HEADING_HEIGHT + singleLineCount * (LINE_HEIGHT + ROW_SPACING) + calculateSum(rowHeights);
}

function estimateTotalHeight(lists: SummaryLists<FittedList>): number {
  const { treatment, labs, warnings, questions } = lists;
  const width = labs ? HALF_WIDTH : CONTENT_WIDTH;
  return (
    estimateListHeight(treatment) +
    Math.max(estimateListHeight(labs, width), estimateListHeight(warnings, width)) +
    estimateListHeight(questions)
  );
}

/** The order in which lists get space. Warning signs are last because they have no upper bound. */
function listByPriority(lists: SummaryLists<FittedList>): FittedList[] {
  const { treatment, questions, labs, warnings } = lists;
  return [treatment, questions, labs, warnings].filter((list) => list !== undefined);
}

/** The `rowCount` rows with the highest priority, in print order. */
function selectRows({ rows, priorityRows = [] }: SummaryList, rowCount: number): SummaryCell[][] {
  const selectedRows = new Set([...new Set([...priorityRows, ...rows])].slice(0, rowCount));
  return rows.filter((row) => selectedRows.has(row));
}

/** Decides which rows of each list fit into `maxHeight`. */
export function fitLists(lists: SummaryLists, maxHeight: number): SummaryLists<FittedList> {
  const hideRows = (list: SummaryList): FittedList => ({ ...list, visibleRows: [] });
  const fittedLists = {
    treatment: lists.treatment && hideRows(lists.treatment),
    labs: lists.labs && hideRows(lists.labs),
    warnings: hideRows(lists.warnings),
    questions: lists.questions && hideRows(lists.questions),
  };
  for (const maxRowCount of ROW_COUNT_STEPS) {
    for (const list of listByPriority(fittedLists)) {
      while (list.visibleRows.length < Math.min(maxRowCount, list.rows.length)) {
        const fittingRows = list.visibleRows;
        list.visibleRows = selectRows(list, fittingRows.length + 1);
        if (estimateTotalHeight(fittedLists) <= maxHeight) continue;
        list.visibleRows = fittingRows;
        break;
      }
    }
  }
  return fittedLists;
}

/** The rows that are not on page one, as lists of their own. */
export function listRemainders(lists: SummaryLists<FittedList>): FittedList[] {
  return listByPriority(lists)
    .map((list) => {
      const rows = list.rows.filter((row) => !list.visibleRows.includes(row));
      return { ...list, rows, visibleRows: rows };
    })
    .filter(({ rows }) => rows.length > 0);
}

export function estimateStackedHeight(lists: readonly FittedList[]): number {
  return calculateSum(lists.map((list) => estimateListHeight(list)));
}
