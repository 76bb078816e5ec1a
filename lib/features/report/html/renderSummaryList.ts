import { html, type Html } from "./html";
import { renderHeading, renderMuted, renderName, renderTable } from "./renderTable";
import type { FittedList, SummaryCell } from "./SummaryList";

function renderCell({ strong, text, muted }: SummaryCell): Html {
  return html`${strong && renderName(strong)} ${text} ${muted && renderMuted(muted)}`;
}

/** The visible rows, and beneath them what `describeHiddenRows` says about the others. */
export function renderSummaryList(
  { title, emptyText, columns, rows, visibleCount }: FittedList,
  describeHiddenRows?: (rowCount: number) => string,
): Html {
  const hiddenCount = rows.length - visibleCount;
  const closingLine = hiddenCount > 0 ? describeHiddenRows?.(hiddenCount) : undefined;
  const remark = rows.length === 0 ? emptyText : closingLine;
  const visibleRows = rows.slice(0, visibleCount).map((row) => row.map(renderCell));
  return html`<section>
    ${renderHeading(title)} ${visibleCount > 0 && renderTable(columns, visibleRows)}
    ${remark && html`<p class="more muted">${remark}</p>`}
  </section>`;
}
