import { html, type Html } from "./html";
import { renderHeading, renderMuted, renderName, renderTable } from "./renderTable";
import type { FittedList, SummaryCell } from "./SummaryList";

function renderCell({ strong, text, muted }: SummaryCell): Html {
  return html`${strong && renderName(strong)} ${text} ${muted && renderMuted(muted)}`;
}

/** The visible rows, and beneath them what `describeHiddenRows` says about the others. */
export function renderSummaryList(
  { title, emptyText, columns, rows, visibleRows }: FittedList,
  describeHiddenRows?: (rowCount: number) => string,
): Html {
  const hiddenCount = rows.length - visibleRows.length;
  const closingLine = hiddenCount > 0 ? describeHiddenRows?.(hiddenCount) : undefined;
  const remark = rows.length === 0 ? emptyText : closingLine;
  const cells = visibleRows.map((row) => row.map(renderCell));
  return html`<section>
    ${renderHeading(title)} ${cells.length > 0 && renderTable(columns, cells)}
    ${remark && html`<p class="more muted">${remark}</p>`}
  </section>`;
}
